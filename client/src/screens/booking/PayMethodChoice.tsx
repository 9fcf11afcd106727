import type { PayMethod } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { RadioMark } from '../../components/RadioMark';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { PAY_METHOD_ICONS } from '../../constants/icons';

interface PayMethodChoiceProps {
  payMethods: PayMethod[];
  selectedMethod: PayMethod;
  onSelect: (payMethod: PayMethod) => void;
}

export function PayMethodChoice({
  payMethods,
  selectedMethod,
  onSelect,
}: PayMethodChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('booking.payMethod')} className="flex-row gap-3">
      {payMethods.map((payMethod) => {
        const isSelected = payMethod === selectedMethod;
        return (
          <Touchable
            key={payMethod}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(payMethod)}
            className={`min-h-12 flex-1 flex-row items-center gap-2 rounded-control border-2 px-3 ${isSelected ? 'border-ink' : 'border-border'}`}
          >
            <Icon name={PAY_METHOD_ICONS[payMethod]} />
            <Text variant="label" className="grow">
              {t(`order.payMethods.${payMethod}`)}
            </Text>
            {payMethods.length === 1 && (
              <Text variant="caption" color="muted" className="shrink">
                {t('booking.onlyPayMethod')}
              </Text>
            )}
            <RadioMark isSelected={isSelected} />
          </Touchable>
        );
      })}
    </View>
  );
}

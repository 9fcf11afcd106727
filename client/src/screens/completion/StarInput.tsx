import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { playSelectionHaptic } from '../../utils/haptics';
import { STAR_VALUES } from '../../utils/orders';

export function StarInput({
  stars,
  onChange,
}: {
  stars: number;
  onChange: (stars: number) => void;
}): ReactElement {
  const { t } = useTranslation();

  function selectStars(value: number): void {
    playSelectionHaptic();
    onChange(value);
  }

  return (
    <View role="radiogroup" className="flex-row justify-center gap-1">
      {STAR_VALUES.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === stars}
          aria-label={t('order.stars', { count: value })}
          onPress={() => selectStars(value)}
        >
          <Icon
            name={value <= stars ? 'star' : 'star-outline'}
            size={48}
            color={value <= stars ? 'brand-shade' : 'subtle'}
          />
        </Touchable>
      ))}
    </View>
  );
}

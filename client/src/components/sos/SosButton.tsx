import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SHADOWS } from '../../constants/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function SosButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      accessibilityHint={t('sos.buttonHint')}
      onPress={onPress}
      className="h-12 flex-row items-center gap-1.5 rounded-full bg-danger px-4"
      style={SHADOWS.floating}
    >
      <Icon name="shield-alert" size={20} color="white" />
      <Text variant="heading" color="white">
        SOS
      </Text>
    </Touchable>
  );
}

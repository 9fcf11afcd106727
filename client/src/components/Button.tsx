import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { IconName } from '../constants/icons';
import { COLORS, type ColorName } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-ink', labelColor: 'white', accentColor: 'brand' },
  secondary: { className: 'bg-control', labelColor: 'ink', accentColor: 'ink' },
  brand: { className: 'bg-brand', labelColor: 'ink', accentColor: 'ink' },
  danger: { className: 'bg-danger', labelColor: 'white', accentColor: 'white' },
  disabled: { className: 'bg-border', labelColor: 'muted', accentColor: 'muted' },
} satisfies Record<string, { className: string; labelColor: ColorName; accentColor: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  size?: 'large' | 'medium';
  icon?: IconName;
  /** Shown at the right edge, such as a price. */
  detail?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  className?: string;
  /** Shown after the label. */
  children?: ReactNode;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  detail,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel,
  className = '',
  children,
}: ButtonProps): ReactElement {
  const appearance = VARIANTS[isDisabled ? 'disabled' : variant];
  const sizeClass = size === 'large' ? 'min-h-14 px-5' : 'min-h-12 px-2.5';

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-label={accessibilityLabel}
      className={`flex-row items-center justify-center gap-2 rounded-control py-1 ${sizeClass} ${appearance.className} ${className}`}
    >
      {isLoading && <ActivityIndicator color={COLORS[appearance.accentColor]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={20} color={appearance.accentColor} />}
      <Text
        variant={size === 'large' ? 'heading' : 'label'}
        color={appearance.labelColor}
        className={detail ? 'flex-1' : 'shrink text-center'}
      >
        {label}
      </Text>
      {detail && (
        <Text variant="heading" color={appearance.accentColor} isTabular>
          {detail}
        </Text>
      )}
      {children}
    </Touchable>
  );
}

import type { ReactElement } from 'react';

import type { IconName } from '../constants/icons';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Extends the 40-point chip to a 48-point touch target. */
const HIT_SLOP = 4;

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Makes the chip one option of a radio group. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const colorClass = isSelected ? 'border-ink bg-ink' : 'border-border bg-white';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      hitSlop={HIT_SLOP}
      className={`min-h-10 flex-row items-center gap-1.5 rounded-full border px-3.5 ${colorClass}`}
    >
      {icon && <Icon name={icon} size={18} color={isSelected ? 'brand' : 'ink'} />}
      <Text variant="label" color={isSelected ? 'white' : 'ink'}>
        {label}
      </Text>
    </Touchable>
  );
}

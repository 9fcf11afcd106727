import type { ReactElement } from 'react';

import type { IconName } from '../constants/icons';
import type { ColorName } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
}

/** Its negative margin lets a 48-point touch target take the space of one line. */
export function TextLink({ label, onPress, icon, color }: TextLinkProps): ReactElement {
  return (
    <Touchable
      onPress={() => onPress()}
      className="-my-3.5 min-h-12 flex-row items-center gap-1 self-start"
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="captionBold" color={color} className="shrink underline">
        {label}
      </Text>
    </Touchable>
  );
}

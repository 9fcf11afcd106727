import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** A button that dims while it is pressed. */
export function Touchable({ className = '', ...pressableProps }: PressableProps): ReactElement {
  return (
    <Pressable role="button" className={`active:opacity-70 ${className}`} {...pressableProps} />
  );
}

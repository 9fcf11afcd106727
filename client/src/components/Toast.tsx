import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export interface ToastProps {
  message: string;
  kind: 'success' | 'error';
}

/** Appears under the header row, so that it covers neither Back nor SOS. */
export function Toast({ message, kind }: ToastProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View
      className="absolute inset-x-4 mt-16 min-h-12 flex-row items-center gap-2.5 rounded-control bg-ink px-4 py-3"
      style={{ ...SHADOWS.floating, top, pointerEvents: 'none' }}
    >
      <Icon name={kind === 'success' ? 'check-circle' : 'alert-circle'} color="brand" />
      <Text variant="label" color="white" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

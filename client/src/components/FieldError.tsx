import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message?: string }): ReactElement | null {
  if (!message) return null;
  return (
    <View className="flex-row gap-1.5">
      <Icon name="alert-circle" size={17} color="danger" />
      <Text variant="caption" color="danger" role="alert" aria-live="polite" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

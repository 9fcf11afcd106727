import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

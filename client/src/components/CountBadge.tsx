import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View className="min-h-[22px] min-w-[22px] items-center justify-center rounded-full bg-danger px-1.5">
      <Text variant="footnoteBold" color="white">
        {count}
      </Text>
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export function Avatar({ name }: { name: string }): ReactElement {
  const [initial] = name.toUpperCase();
  return (
    <View
      aria-hidden
      className="h-[52px] w-[52px] items-center justify-center rounded-[18px] bg-brand"
    >
      {initial ? (
        <Text variant="title" allowFontScaling={false}>
          {initial}
        </Text>
      ) : (
        <Icon name="account" size={28} />
      )}
    </View>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '../BackButton';
import { Text } from '../Text';

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** Shown at the right edge. */
  action?: ReactNode;
}

export function PageHeader({ title, subtitle, action }: PageHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-row items-center gap-3 px-4 py-2" style={{ marginTop: top }}>
      <BackButton />
      <View className="flex-1">
        <Text variant={subtitle ? 'heading' : 'title'} role="heading" numberOfLines={1}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '../constants/icons';
import { Button } from './Button';
import { Illustration, type IllustrationName } from './illustrations/Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-1.5 px-3 py-3">
      <Illustration name={illustration} />
      <Text variant="title" role="heading" className="mt-2 text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {message}
      </Text>
      {action && (
        <Button {...action} variant="brand" size="medium" className="mt-3 min-w-40 px-5" />
      )}
    </View>
  );
}

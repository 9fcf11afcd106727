import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Skyline } from '../illustrations/Skyline';
import { ScrollLayout, type ScrollLayoutProps } from './ScrollLayout';

interface BrandPageProps extends ScrollLayoutProps {
  header: ReactNode;
  /** Whether the first child covers the header's lower edge. Defaults to true. */
  hasOverlap?: boolean;
}

/** A page that starts with the yellow header and its skyline. */
export function BrandPage({
  header,
  hasOverlap = true,
  footer,
  children,
}: BrandPageProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <View className="bg-brand" style={{ height: top }} />
      <ScrollLayout footer={footer}>
        <View className="overflow-hidden rounded-b-sheet bg-brand">
          <View className="absolute inset-x-0 bottom-0">
            <Skyline />
            <View className={`-mt-px bg-brand-shade ${hasOverlap ? 'h-8' : 'h-5'}`} />
          </View>
          <View className={`px-5 pt-3 ${hasOverlap ? 'pb-28' : ''}`}>{header}</View>
        </View>
        <View className={`grow gap-3.5 px-5 pb-3 ${hasOverlap ? '-mt-16' : 'mt-6'}`}>
          {children}
        </View>
      </ScrollLayout>
    </View>
  );
}

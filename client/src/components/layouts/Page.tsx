import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PageHeader, type PageHeaderProps } from './PageHeader';
import { ScrollLayout, type ScrollLayoutProps } from './ScrollLayout';

export type PageProps = PageHeaderProps & ScrollLayoutProps;

export function Page({ footer, children, ...headerProps }: PageProps): ReactElement {
  return (
    <View className="flex-1 bg-background">
      <PageHeader {...headerProps} />
      <ScrollLayout footer={footer}>
        <View className="grow gap-4 px-5 py-3">{children}</View>
      </ScrollLayout>
    </View>
  );
}

import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../api/connectivity';
import { Icon } from './Icon';
import { Text } from './Text';

/** While offline, pushes `children` down by a banner, which takes over their top inset. */
export function OfflineBanner({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (isOnline ? insets : { ...insets, top: 0 }),
    [isOnline, insets],
  );

  return (
    <View className="flex-1">
      <StatusBar style={isOnline ? 'dark' : 'light'} />
      {!isOnline && (
        <View className="bg-ink" style={{ paddingTop: insets.top }}>
          <View className="flex-row items-center justify-center gap-2 px-4 py-2">
            <Icon name="wifi-off" size={16} color="brand" />
            <Text
              variant="captionBold"
              color="white"
              role="alert"
              aria-live="polite"
              className="shrink"
            >
              {t('common.offlineBanner')}
            </Text>
          </View>
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

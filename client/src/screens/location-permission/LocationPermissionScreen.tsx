import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Illustration } from '../../components/illustrations/Illustration';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import { Text } from '../../components/Text';
import { useSession } from '../../context/SessionContext';
import { useLocationStatus } from '../../hooks/useLocationStatus';

const REASONS = [
  { name: 'pickup', icon: 'crosshairs-gps' },
  { name: 'search', icon: 'map-search-outline' },
  { name: 'sos', icon: 'shield-alert-outline' },
] as const;

export function LocationPermissionScreen(): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { completeOnboarding } = useSession();
  const { enableLocation } = useLocationStatus();

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top }}>
      <ScrollLayout
        footer={
          <>
            <Button
              label={t('location.allow')}
              icon="map-marker"
              onPress={() => enableLocation().finally(completeOnboarding)}
            />
            <Button
              label={t('location.skip')}
              variant="secondary"
              size="medium"
              onPress={completeOnboarding}
            />
          </>
        }
      >
        <View className="grow items-center justify-center gap-2 px-5 py-2">
          <Illustration name="location" width={height * 0.3} />
          <Text variant="headline" role="heading" className="text-center">
            {t('location.title')}
          </Text>
          <Text color="muted" className="mb-2 text-center">
            {t('location.message')}
          </Text>
          {REASONS.map(({ name, icon }) => (
            <View key={name} className="w-full flex-row items-center gap-3">
              <IconTile icon={icon} backgroundColor="brand-tint" />
              <Text className="flex-1">{t(`location.reasons.${name}`)}</Text>
            </View>
          ))}
        </View>
      </ScrollLayout>
    </View>
  );
}

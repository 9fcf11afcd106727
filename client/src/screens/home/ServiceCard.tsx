import type { ServiceGroup } from '@jekpas/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../../api/connectivity';
import { useMinimumFares } from '../../api/quotes';
import { Card } from '../../components/Card';
import { ServiceTile } from '../../components/order/ServiceTile';
import { PlaceSearchButton } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { useStartBooking } from '../../hooks/useStartBooking';

interface ServiceButtonProps {
  serviceGroup: ServiceGroup;
  caption?: string;
  isDisabled?: boolean;
  onPress: () => void;
}

function ServiceButton({
  serviceGroup,
  caption,
  isDisabled,
  onPress,
}: ServiceButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      className={`flex-1 items-center ${isDisabled ? 'opacity-40' : ''}`}
    >
      <ServiceTile serviceGroup={serviceGroup} size="large" />
      <Text variant="label" className="mt-1.5">
        {t(`order.services.${serviceGroup}`)}
      </Text>
      <Text variant="footnote" color="muted" className="min-h-4 text-center">
        {caption}
      </Text>
    </Touchable>
  );
}

/** `childCount` is undefined while the children are loading. */
export function ServiceCard({ childCount }: { childCount?: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRupiah } = useFormatters();
  const isOnline = useIsOnline();
  const startBooking = useStartBooking();
  const { data: minimumFares } = useMinimumFares();

  return (
    <Card isRaised className="gap-3.5">
      <PlaceSearchButton
        isDisabled={!isOnline}
        onPress={() =>
          navigation.navigate('PlacePicker', {
            draft: { service: 'ride' },
            point: 'dropoff',
            startsWithSearch: true,
          })
        }
      />
      <View className="-mx-2 flex-row">
        {(['ride', 'delivery'] as const).map((service) => (
          <ServiceButton
            key={service}
            serviceGroup={service}
            caption={
              minimumFares && t('home.minimumFare', { amount: formatRupiah(minimumFares[service]) })
            }
            isDisabled={!isOnline}
            onPress={() => startBooking({ service })}
          />
        ))}
        {childCount === 0 ? (
          <ServiceButton
            serviceGroup="school"
            caption={t('child.add')}
            onPress={() => navigation.navigate('ChildEditor', {})}
          />
        ) : (
          <ServiceButton
            serviceGroup="school"
            caption={childCount ? t('home.childCount', { count: childCount }) : undefined}
            onPress={() => navigation.navigate('Children')}
          />
        )}
      </View>
    </Card>
  );
}

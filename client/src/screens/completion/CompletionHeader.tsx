import type { Order } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackButton } from '../../components/BackButton';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useGetPlaceName } from '../../hooks/useGetPlaceName';
import { useIsScreenShort } from '../../hooks/useIsScreenShort';
import { joinDetails } from '../../utils/formatters';

export function CompletionHeader({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isScreenShort = useIsScreenShort();
  const getPlaceName = useGetPlaceName();
  const serviceTitle =
    order.service === 'delivery' ? t('completion.delivered') : t('completion.arrived');

  return (
    <View className="-mb-2 items-center gap-1">
      <View className="absolute -left-3 -top-1">
        <BackButton variant="plain" />
      </View>
      {!isScreenShort && (
        <IconTile icon="check-bold" size="large" color="brand" backgroundColor="ink" />
      )}
      <Text variant="headline" role="heading" className="mx-10 mt-0.5 text-center">
        {order.childNickname
          ? t('completion.childArrived', { name: order.childNickname })
          : serviceTitle}
      </Text>
      <Text className="text-center">
        {joinDetails(
          getPlaceName(order.dropoff),
          order.completedAt && formatTime(order.completedAt),
        )}
      </Text>
    </View>
  );
}

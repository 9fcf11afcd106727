import { MAX_ROAD_SNAP_METERS, type TripPoint } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { probeConnection } from '../../api/connectivity';
import { getErrorDetails, hasErrorCode } from '../../api/errors';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import type { IconName } from '../../constants/icons';
import { useDescribeError } from '../../hooks/useDescribeError';
import { useFormatters } from '../../hooks/useFormatters';

interface FailureCardProps {
  icon: IconName;
  title: string;
  message: string;
  action: { label: string; icon: IconName; onPress: () => void };
}

function FailureCard({ icon, title, message, action }: FailureCardProps): ReactElement {
  return (
    <View className="items-center gap-1.5 rounded-card bg-background px-4 py-4">
      <IconTile icon={icon} size="large" color="danger" backgroundColor="danger-tint" />
      <Text variant="heading" role="alert" className="mt-1 text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {message}
      </Text>
      <Button {...action} variant="brand" size="medium" className="mt-1.5 min-w-40 px-5" />
    </View>
  );
}

export function QuoteOffline(): ReactElement {
  const { t } = useTranslation();
  return (
    <FailureCard
      icon="wifi-off"
      title={t('common.offlineTitle')}
      message={t('booking.failures.offline')}
      action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: probeConnection }}
    />
  );
}

interface QuoteFailureProps {
  error: Error;
  onRetry: () => void;
  /** Receives the point that the server refused, if it named one. */
  onChangePoint: (point?: TripPoint) => void;
}

export function QuoteFailure({ error, onRetry, onChangePoint }: QuoteFailureProps): ReactElement {
  const { t } = useTranslation();
  const describeError = useDescribeError();
  const { formatDistance } = useFormatters();
  const { point, routeMeters = 0, maxMeters = 0 } = getErrorDetails(error);

  function describePointError(): string | undefined {
    if (point && hasErrorCode(error, 'outside_service_area'))
      return t(`booking.failures.outsideArea.${point}`);
    if (point && hasErrorCode(error, 'no_road_nearby')) {
      return t(`booking.failures.noRoad.${point}`, {
        distance: formatDistance(MAX_ROAD_SNAP_METERS),
      });
    }
    if (hasErrorCode(error, 'route_too_long')) {
      return t('booking.failures.tooLong', {
        distance: formatDistance(routeMeters),
        limit: formatDistance(maxMeters),
      });
    }
    return hasErrorCode(error, 'route_too_short') ? t('booking.failures.tooShort') : undefined;
  }

  const pointMessage = describePointError();
  if (pointMessage) {
    const label = point ? t(`order.changePoint.${point}`) : t('booking.movePin');
    return (
      <FailureCard
        icon="map-marker-off"
        title={describeError(error)}
        message={pointMessage}
        action={{ label, icon: 'map-marker', onPress: () => onChangePoint(point) }}
      />
    );
  }
  return (
    <FailureCard
      icon="map-marker-remove-variant"
      title={t('errors.routing_failed')}
      message={
        hasErrorCode(error, 'routing_failed') ? t('booking.failures.routing') : describeError(error)
      }
      action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

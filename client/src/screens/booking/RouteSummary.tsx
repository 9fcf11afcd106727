import type { Route } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { SHADOWS } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/formatters';

export function RouteSummary({ route }: { route: Route }): ReactElement {
  const { formatDistance, formatDuration } = useFormatters();
  return (
    <View
      className="min-h-10 flex-row items-center gap-1.5 rounded-full bg-white px-3.5"
      style={SHADOWS.floating}
    >
      <Icon name="moped" size={20} />
      <Text variant="label">
        {joinDetails(formatDistance(route.routeMeters), formatDuration(route.durationSeconds))}
      </Text>
    </View>
  );
}

import type { Order } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { getDisplayStatus } from '../../utils/orders';

export function StatusHistory({
  order: { statusEvents, service },
}: {
  order: Order;
}): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return (
    <View role="list" className="gap-3.5">
      <View className="absolute inset-y-2.5 left-1.5 w-0.5 bg-border" />
      {statusEvents.map(({ status, at }, index) => {
        const isCurrent = index === statusEvents.length - 1;
        return (
          <View key={status} accessible role="listitem" className="flex-row items-center gap-3">
            <View
              className={`h-3.5 w-3.5 rounded-full border-2 ${isCurrent ? 'border-ink bg-brand' : 'border-outline bg-white'}`}
            />
            <Text variant={isCurrent ? 'label' : 'body'} className="flex-1">
              {t(`order.statuses.${getDisplayStatus({ status, service })}`)}
            </Text>
            <Text variant="caption" color="muted" isTabular>
              {formatTime(at)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

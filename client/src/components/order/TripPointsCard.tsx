import type { Order } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../Card';
import { DeliveryItemRow } from './DeliveryItemRow';
import { TripPointRow } from './TripPointRow';

export function TripPointsCard({ order }: { order: Order }): ReactElement {
  return (
    <Card>
      <View className="-my-1.5">
        <TripPointRow point="pickup" place={order.pickup} />
        <TripPointRow point="dropoff" place={order.dropoff} />
        {order.item && <DeliveryItemRow item={order.item} />}
      </View>
    </Card>
  );
}

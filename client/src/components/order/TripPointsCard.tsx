import type { Order } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListCard } from '../Card';
import { DeliveryItemRow } from './DeliveryItemRow';
import { TripPointRow } from './TripPointRow';

export function TripPointsCard({ order }: { order: Order }): ReactElement {
  return (
    <ListCard>
      <View className="py-1.5">
        <TripPointRow point="pickup" place={order.pickup} />
        <TripPointRow point="dropoff" place={order.dropoff} />
      </View>
      {order.item && <DeliveryItemRow item={order.item} />}
    </ListCard>
  );
}

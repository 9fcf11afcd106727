import type { TripPoint } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../Icon';

export function PointIcon({ point }: { point: TripPoint }): ReactElement {
  if (point === 'dropoff') return <Icon name="map-marker" size={24} color="dropoff" />;
  return <View className="m-0.5 h-5 w-5 rounded-full border-[6px] border-pickup bg-white" />;
}

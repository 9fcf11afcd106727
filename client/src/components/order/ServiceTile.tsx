import type { ServiceGroup } from '@jekpas/contracts';
import type { ReactElement } from 'react';

import { SERVICE_ICONS } from '../../constants/icons';
import type { ColorName } from '../../constants/theme';
import { IconTile, type IconTileProps } from '../IconTile';

const SERVICE_TINTS: Record<ServiceGroup, ColorName> = {
  ride: 'brand-tint',
  delivery: 'dropoff-tint',
  school: 'pickup-tint',
};

interface ServiceTileProps extends Pick<IconTileProps, 'size'> {
  serviceGroup: ServiceGroup;
}

export function ServiceTile({ serviceGroup, size }: ServiceTileProps): ReactElement {
  return (
    <IconTile
      icon={SERVICE_ICONS[serviceGroup]}
      backgroundColor={SERVICE_TINTS[serviceGroup]}
      size={size}
    />
  );
}

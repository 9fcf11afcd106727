import type { SavedAddress } from '@jekpas/contracts';
import type { ReactElement } from 'react';

import { getAddressIcon } from '../utils/addresses';
import { joinDetails } from '../utils/formatters';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

export function AddressRow({
  address,
  onPress,
}: {
  address: SavedAddress;
  onPress: () => void;
}): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon={getAddressIcon(address)} backgroundColor="brand-tint" />}
      title={address.name}
      subtitle={joinDetails(address.place.label, address.place.landmarkNote)}
      onPress={onPress}
    />
  );
}

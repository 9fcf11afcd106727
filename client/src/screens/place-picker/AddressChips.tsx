import type { Place } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useAddresses } from '../../api/addresses';
import { Chip } from '../../components/Chip';
import { getAddressIcon } from '../../utils/addresses';

export function AddressChips({
  onSelect,
}: {
  onSelect: (place: Place) => void;
}): ReactElement | null {
  const { data: addresses = [] } = useAddresses();
  if (addresses.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName="gap-2 px-4 pb-1 pt-3"
    >
      {addresses.map((address) => (
        <Chip
          key={address.id}
          label={address.name}
          icon={getAddressIcon(address)}
          onPress={() => onSelect(address.place)}
        />
      ))}
    </ScrollView>
  );
}

import type { Place } from '@jekpas/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAddress } from '../../api/addresses';
import { DeleteButton } from '../../components/DeleteButton';
import type { ScreenProps } from '../../navigation/routes';
import { useCloseEditor } from '../../hooks/useCloseEditor';
import { PlacePicker } from '../place-picker/PlacePicker';
import { SaveAddressSheet } from '../place-picker/SaveAddressSheet';

export function AddressEditorScreen({ route }: ScreenProps<'AddressEditor'>): ReactElement {
  const { address } = route.params;
  const { t } = useTranslation();
  const closeEditor = useCloseEditor();
  const deletion = useDeleteAddress();
  const [placeToSave, setPlaceToSave] = useState<Place | null>(null);

  return (
    <>
      <PlacePicker
        purpose="address"
        initialPlace={address?.place}
        action={
          address && (
            <DeleteButton
              itemId={address.id}
              itemName={address.name}
              message={t('account.addresses.deleteMessage')}
              mutation={deletion}
            />
          )
        }
        onConfirm={setPlaceToSave}
      />
      <SaveAddressSheet
        place={placeToSave}
        address={address}
        onClose={() => setPlaceToSave(null)}
        onSaved={closeEditor}
      />
    </>
  );
}

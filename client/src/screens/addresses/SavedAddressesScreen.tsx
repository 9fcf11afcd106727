import { MAX_SAVED_ADDRESSES } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddresses } from '../../api/addresses';
import { AddressRow } from '../../components/AddressRow';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { CollectionPage } from '../../components/layouts/CollectionPage';
import type { ScreenProps } from '../../navigation/routes';

export function SavedAddressesScreen({ navigation }: ScreenProps<'SavedAddresses'>): ReactElement {
  const { t } = useTranslation();
  return (
    <CollectionPage
      title={t('account.addresses.title')}
      query={useAddresses()}
      emptyState={
        <EmptyState
          illustration="house"
          title={t('account.addresses.emptyTitle')}
          message={t('home.tip.message')}
        />
      }
      addLabel={t('account.addresses.add')}
      onAdd={() => navigation.navigate('AddressEditor', {})}
      maxItemCount={MAX_SAVED_ADDRESSES}
      limitMessage={t('errors.address_limit')}
    >
      {(addresses) => (
        <ListCard>
          {addresses.map((address) => (
            <AddressRow
              key={address.id}
              address={address}
              onPress={() => navigation.navigate('AddressEditor', { address })}
            />
          ))}
        </ListCard>
      )}
    </CollectionPage>
  );
}

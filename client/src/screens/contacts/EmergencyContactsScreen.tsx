import { MAX_EMERGENCY_CONTACTS } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEmergencyContacts } from '../../api/emergencyContacts';
import { Avatar } from '../../components/Avatar';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { CollectionPage } from '../../components/layouts/CollectionPage';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import type { ScreenProps } from '../../navigation/routes';
import { formatPhone, joinDetails } from '../../utils/formatters';

export function EmergencyContactsScreen({
  navigation,
}: ScreenProps<'EmergencyContacts'>): ReactElement {
  const { t } = useTranslation();
  return (
    <CollectionPage
      title={t('account.contacts.title')}
      query={useEmergencyContacts()}
      emptyState={
        <EmptyState
          illustration="shield"
          title={t('account.contacts.emptyTitle')}
          message={t('account.contacts.purpose')}
        />
      }
      addLabel={t('account.contacts.add')}
      onAdd={() => navigation.navigate('ContactEditor', {})}
      maxItemCount={MAX_EMERGENCY_CONTACTS}
      limitMessage={t('errors.emergency_contact_limit')}
    >
      {(contacts) => (
        <>
          <ListCard>
            {contacts.map((contact) => (
              <ListRow
                key={contact.id}
                leading={<Avatar name={contact.name} />}
                title={contact.name}
                subtitle={joinDetails(contact.relation, formatPhone(contact.phone))}
                onPress={() => navigation.navigate('ContactEditor', { contact })}
              />
            ))}
          </ListCard>
          <Notice tone="info" icon="shield-check" message={t('account.contacts.purpose')} />
        </>
      )}
    </CollectionPage>
  );
}

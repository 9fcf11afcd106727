import { MAX_EMERGENCY_CONTACTS, MAX_SAVED_ADDRESSES } from '@jekpas/contracts';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddresses } from '../../api/addresses';
import { useChildren } from '../../api/children';
import { useEmergencyContacts } from '../../api/emergencyContacts';
import { ListCard } from '../../components/Card';
import { Confirmation } from '../../components/Confirmation';
import { IconTile } from '../../components/IconTile';
import { BrandPage } from '../../components/layouts/BrandPage';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { APP_VERSION } from '../../constants/appInfo';
import { useSession } from '../../context/SessionContext';
import { LANGUAGE_NAMES, parseLanguage } from '../../locales/language';
import { ProfileCard } from './ProfileCard';

function SavedDataMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: addresses } = useAddresses();
  const { data: contacts } = useEmergencyContacts();
  const { data: children } = useChildren();

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="bookmark-outline" backgroundColor="brand-tint" />}
        title={t('account.addresses.title')}
        subtitle={
          addresses && t('account.usage', { used: addresses.length, limit: MAX_SAVED_ADDRESSES })
        }
        onPress={() => navigation.navigate('SavedAddresses')}
      />
      <ListRow
        leading={<IconTile icon="shield-account-outline" backgroundColor="brand-tint" />}
        title={t('account.contacts.title')}
        subtitle={
          contacts && t('account.usage', { used: contacts.length, limit: MAX_EMERGENCY_CONTACTS })
        }
        onPress={() => navigation.navigate('EmergencyContacts')}
      />
      <ListRow
        leading={<IconTile icon="bag-personal-outline" backgroundColor="brand-tint" />}
        title={t('child.listTitle')}
        subtitle={
          children && (children.map((child) => child.nickname).join(', ') || t('child.emptyTitle'))
        }
        onPress={() => navigation.navigate('Children')}
      />
    </ListCard>
  );
}

export function AccountScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { signOut } = useSession();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const closeSheet = (): void => setIsConfirmingSignOut(false);

  return (
    <BrandPage
      header={
        <Text variant="headline" role="heading">
          {t('common.tabs.Account')}
        </Text>
      }
    >
      <ProfileCard />
      <SavedDataMenu />
      <ListCard>
        <ListRow
          leading={<IconTile icon="translate" />}
          title={t('account.language')}
          subtitle={LANGUAGE_NAMES[parseLanguage(i18n.language)]}
          onPress={() => navigation.navigate('Language')}
        />
        <ListRow
          leading={<IconTile icon="message-text-outline" />}
          title={t('account.feedback.title')}
          onPress={() => navigation.navigate('Feedback')}
        />
        <ListRow
          leading={<IconTile icon="logout" />}
          title={t('account.signOut.action')}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <ListRow
          leading={
            <IconTile icon="trash-can-outline" color="danger" backgroundColor="danger-tint" />
          }
          title={t('account.deletion.title')}
          titleColor="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      <Text variant="footnote" color="muted" className="text-center">
        {`Jekpas ${APP_VERSION}\n${t('account.mapCredit')}`}
      </Text>
      <Sheet isVisible={isConfirmingSignOut} onClose={closeSheet}>
        <Confirmation
          icon="logout"
          title={t('account.signOut.title')}
          message={t('account.signOut.message')}
          confirmLabel={t('account.signOut.confirm')}
          onConfirm={signOut}
          onCancel={closeSheet}
        />
      </Sheet>
    </BrandPage>
  );
}

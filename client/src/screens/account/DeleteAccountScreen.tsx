import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAccount } from '../../api/profile';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Confirmation } from '../../components/Confirmation';
import { IconTile } from '../../components/IconTile';
import { Page } from '../../components/layouts/Page';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TONES } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { useShowToast } from '../../context/ToastContext';

const CONSEQUENCES = [
  { name: 'erased', icon: 'trash-can-outline', tone: 'danger' },
  { name: 'kept', icon: 'receipt-text-outline', tone: 'neutral' },
  { name: 'refunds', icon: 'cash-refund', tone: 'success' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { clearSession } = useSession();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);
  const deletion = useDeleteAccount(async () => {
    showToast(t('account.deletion.deleted'));
    await clearSession();
  });

  return (
    <Page
      title={t('account.deletion.title')}
      footer={
        <Button
          label={t('account.deletion.action')}
          variant="danger"
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Text color="muted">{t('account.deletion.introduction')}</Text>
      <ListCard>
        {CONSEQUENCES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} {...TONES[tone]} />}
            title={t(`account.deletion.${name}.title`)}
            subtitle={t(`account.deletion.${name}.message`)}
          />
        ))}
      </ListCard>
      <Sheet isVisible={isConfirming} onClose={closeSheet}>
        <Confirmation
          icon="alert"
          title={t('account.deletion.question')}
          message={t('account.deletion.warning')}
          confirmLabel={t('account.deletion.confirm')}
          mutation={deletion}
          onConfirm={deletion.mutate}
          onCancel={closeSheet}
        />
      </Sheet>
    </Page>
  );
}

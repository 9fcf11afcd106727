import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareOrder } from '../../api/orders';
import { Button } from '../../components/Button';
import { useAdapters } from '../../context/AdaptersContext';
import { useShowToast } from '../../context/ToastContext';
import { useDescribeError } from '../../hooks/useDescribeError';

export function ShareButton({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const showToast = useShowToast();
  const describeError = useDescribeError();
  const { mutate, isPending } = useShareOrder(orderId, ({ url }) =>
    sharing.shareLink({ message: t('trip.shareMessage'), url }),
  );

  return (
    <Button
      label={t('trip.shareLink')}
      icon="share-variant-outline"
      variant="secondary"
      size="medium"
      className="flex-1"
      isLoading={isPending}
      onPress={() =>
        mutate(undefined, { onError: (error) => showToast(describeError(error), 'error') })
      }
    />
  );
}

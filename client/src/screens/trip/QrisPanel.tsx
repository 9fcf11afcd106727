import type { Order } from '@jekpas/contracts';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useHasPassed } from '../../hooks/useDeadline';
import { playSuccessHaptic } from '../../utils/haptics';
import { hasPaymentLapsed } from '../../utils/orders';
import { QrisCode } from './QrisCode';

const PAID_MESSAGE_DURATION_MS = 2000;

interface QrisPanelProps {
  order: Order;
  onClose: () => void;
}

function PaymentReceived({ onClose }: Pick<QrisPanelProps, 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    playSuccessHaptic();
    const timeout = setTimeout(() => closeSheet(), PAID_MESSAGE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <EmptyState
      illustration="success"
      title={t('payment.paidTitle')}
      message={t('payment.paidMessage')}
    />
  );
}

/** The content of the QRIS sheet. */
export function QrisPanel({ order, onClose }: QrisPanelProps): ReactElement {
  const { t } = useTranslation();
  const paymentDeadline = order.status === 'awaiting_payment' ? order.deadlineAt : null;

  if (useHasPassed(paymentDeadline) || hasPaymentLapsed(order)) {
    return (
      <>
        <EmptyState
          illustration="hourglass"
          title={t('payment.expiredTitle')}
          message={t('payment.expiredMessage')}
        />
        <Button label={t('common.close')} variant="secondary" onPress={onClose} />
      </>
    );
  }
  return paymentDeadline ? (
    <QrisCode order={order} deadline={paymentDeadline} />
  ) : (
    <PaymentReceived onClose={onClose} />
  );
}

import type { Order } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPaymentState, type PaymentState } from '../../utils/orders';
import { Badge, type BadgeAppearance } from '../Badge';

const APPEARANCES: Record<PaymentState, BadgeAppearance> = {
  pending: { tone: 'warning', icon: 'timer-outline' },
  paid: { tone: 'success', icon: 'check' },
  cashDue: { tone: 'warning', icon: 'cash' },
  cash: { tone: 'neutral', icon: 'cash' },
  refundPending: { tone: 'warning', icon: 'cash-refund' },
  refunded: { tone: 'success', icon: 'cash-refund' },
  notCharged: { tone: 'neutral', icon: 'cash-off' },
};

export function PaymentBadge({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const paymentState = getPaymentState(order);
  return <Badge label={t(`order.paymentStates.${paymentState}`)} {...APPEARANCES[paymentState]} />;
}

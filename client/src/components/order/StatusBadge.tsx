import type { Order } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplayStatus, getRefundState, type DisplayStatus } from '../../utils/orders';
import { Badge, type BadgeAppearance } from '../Badge';

const APPEARANCES: Record<DisplayStatus, BadgeAppearance> = {
  awaiting_payment: { tone: 'warning', icon: 'qrcode' },
  searching: { tone: 'warning', icon: 'radar' },
  accepted: { tone: 'warning', icon: 'moped' },
  picked_up: { tone: 'warning', icon: 'moped' },
  completed: { tone: 'success', icon: 'check' },
  delivered: { tone: 'success', icon: 'camera' },
  cancelled: { tone: 'neutral', icon: 'close' },
  no_partner: { tone: 'neutral', icon: 'account-off-outline' },
};

/** The order's status, followed by that of its refund if it has one. */
export function StatusBadge({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const status = getDisplayStatus(order);
  const refundState = getRefundState(order);
  const refundSuffix = refundState ? ` · ${t(`order.paymentStates.${refundState}`)}` : '';
  return <Badge label={t(`order.statuses.${status}`) + refundSuffix} {...APPEARANCES[status]} />;
}

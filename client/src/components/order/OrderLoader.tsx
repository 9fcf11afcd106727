import type { Order } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOrder } from '../../api/orders';
import { Page } from '../layouts/Page';
import { QueryContent } from '../QueryContent';

interface OrderLoaderProps {
  orderId: string;
  children: (order: Order) => ReactElement;
}

/** Renders a screen of the order, or a plain page while the order is unavailable. */
export function OrderLoader({ orderId, children }: OrderLoaderProps): ReactElement {
  const { t } = useTranslation();
  const query = useOrder(orderId);
  if (query.data) return children(query.data);

  return (
    <Page title={t('order.title')}>
      <QueryContent query={query}>{children}</QueryContent>
    </Page>
  );
}

import { SECOND_MS } from '@jekpas/contracts';
import { useEffect, useEffectEvent } from 'react';

import { useIsOnline } from '../api/connectivity';
import { deliverSosAlert, useSosDeliveries } from '../api/sos';

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

/** Sends the queued alerts at launch, when the connection returns, and at an interval. */
export function useSosRetries(): void {
  const isOnline = useIsOnline();
  const queuedDeliveries = useSosDeliveries().filter(({ status }) => status === 'queued');
  const hasQueuedAlerts = queuedDeliveries.length > 0;
  const retryAlerts = useEffectEvent(() =>
    queuedDeliveries.forEach(({ alert }) => void deliverSosAlert(alert)),
  );

  useEffect(() => {
    if (!hasQueuedAlerts) return;
    if (isOnline) retryAlerts();
    const interval = setInterval(() => retryAlerts(), RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [hasQueuedAlerts, isOnline]);
}

import { SECOND_MS, type Page, type SosAlert, type SosInput } from '@jekpas/contracts';
import { addMilliseconds } from 'date-fns';

import type { Dependencies } from '../dependencies';
import { getCustomerOrder } from '../models/orders';
import {
  claimDueSosAlerts,
  markSosAlertDelivered,
  markSosAlertHandled,
  upsertSosAlert,
} from '../models/sosAlerts';
import {
  getSosReport,
  selectSosReports,
  type SosReport,
  type SosReportFilter,
} from '../models/sosReports';
import { runTransaction } from '../models/transaction';
import { lockUser } from '../models/users';
import { ApiError } from '../utils/apiError';
import { createPage } from '../utils/pagination';

const PAGE_SIZE = 50;
const DELIVERY_BATCH_SIZE = 50;
/** Longer than the webhook's timeout, so that two instances never post one alert at once. */
const DELIVERY_RETRY_DELAY_MS = 10 * SECOND_MS;

/** Idempotent by `input.id`. Any order status is accepted, since a queued alert can arrive late. */
export function createSosAlert(
  { database, clock }: Dependencies,
  userId: string,
  input: SosInput,
): Promise<SosAlert> {
  return runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    await getCustomerOrder(transaction, userId, input.orderId);
    const alert = await upsertSosAlert(transaction, userId, input, clock.getNow());
    if (!alert) {
      throw new ApiError(409, 'invalid_request', `id ${input.id} belongs to another order's alert`);
    }
    return alert;
  });
}

async function deliverSosAlert(
  { database, operatorWebhook, logger }: Dependencies,
  alertId: string,
): Promise<void> {
  try {
    const alert = await getSosReport(database, alertId);
    await operatorWebhook.postEvent({ type: 'sos.alert', alert });
    await markSosAlertDelivered(database, alertId);
  } catch (error) {
    logger.error({ err: error, alertId }, 'SOS alert was not delivered and will be retried');
  }
}

/** Delivery is at least once: an alert stays due until the webhook has acknowledged it. */
export async function deliverSosAlerts(dependencies: Dependencies): Promise<void> {
  const now = dependencies.clock.getNow();
  const alertIds = await claimDueSosAlerts(dependencies.database, {
    now,
    retryAt: addMilliseconds(now, DELIVERY_RETRY_DELAY_MS),
    limit: DELIVERY_BATCH_SIZE,
  });
  await Promise.all(alertIds.map((alertId) => deliverSosAlert(dependencies, alertId)));
}

export async function listSosReports(
  { database }: Dependencies,
  filter: SosReportFilter,
): Promise<Page<SosReport>> {
  return createPage(await selectSosReports(database, filter, PAGE_SIZE + 1), PAGE_SIZE);
}

export async function handleSosAlert(
  { database }: Dependencies,
  alertId: string,
): Promise<SosReport> {
  await markSosAlertHandled(database, alertId);
  return getSosReport(database, alertId);
}

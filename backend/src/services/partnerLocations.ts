import type { Coordinates, PartnerLocation } from '@jekpas/contracts';
import type { LimitFunction } from 'p-limit';

import type { Dependencies } from '../dependencies';
import { getTrackedOrder, saveAndPublishLocation } from '../models/partnerLocations';
import { estimateArrival } from './arrivalEstimates';
import { createOrderStatusError } from './orderTransitions';

interface LocationReport extends Coordinates {
  partnerId: string;
  orderId: string;
  heading: number;
}

export async function reportLocation(
  dependencies: Dependencies,
  routeQueue: LimitFunction,
  { partnerId, orderId, ...position }: LocationReport,
): Promise<PartnerLocation> {
  const { database, clock } = dependencies;
  const at = clock.getNow().toISOString();
  const order = await getTrackedOrder(database, partnerId, orderId);
  if (order.status !== 'accepted' && order.status !== 'picked_up') {
    throw createOrderStatusError(`An order with status ${order.status} accepts no location`);
  }

  const { etaSeconds, etaRoute } = await estimateArrival(dependencies, routeQueue, order, position);
  const location = { orderId: order.id, ...position, at, etaSeconds };
  await saveAndPublishLocation(database, { ...order, etaRoute }, location);
  return location;
}

import type { Coordinates } from '@jekpas/contracts';

import type { RoutingEngine } from '../../backend/src/adapters/routingEngine';
import type { PartnerOrder } from '../../backend/src/services/partnerOrderViews';
import type { PartnerClient } from './apiClients';
import { renderProofPhoto } from './proofPhoto';
import { findPathToPickup, getPathToDropoff, sampleWaypoints } from './waypoints';

const PICKUP_WAYPOINT_COUNT = 40;
const DROPOFF_WAYPOINT_COUNT = 70;

const GREETING = 'Halo, Kak. Saya menuju lokasi, sesuai titik ya.';
const ARRIVAL_NOTICE = 'Saya sudah sampai di titiknya, Kak.';

/** One request to the partner API. */
export type TripAction = () => Promise<void>;

/** Returns the requests that take `order` from its last position to its next status. */
export async function planTripActions(
  routingEngine: RoutingEngine,
  client: PartnerClient,
  order: PartnerOrder,
): Promise<TripAction[]> {
  function planLocations(path: Coordinates[], count: number): TripAction[] {
    return sampleWaypoints(path, count).map(
      (waypoint) => () => client.sendLocation(order.id, waypoint),
    );
  }

  if (order.status === 'accepted') {
    const path = await findPathToPickup(routingEngine, order);
    const actions = planLocations(path, PICKUP_WAYPOINT_COUNT);
    if (!order.lastPosition) actions.unshift(() => client.sendMessage(order.threadId, GREETING));
    actions.push(() => client.sendMessage(order.threadId, ARRIVAL_NOTICE));
    actions.push(() => client.pickUpOrder(order.id));
    return actions;
  }

  const actions = planLocations(getPathToDropoff(order), DROPOFF_WAYPOINT_COUNT);
  if (order.service === 'delivery') {
    actions.push(async () => client.uploadProofPhoto(order.id, await renderProofPhoto()));
  }
  actions.push(() => client.completeOrder(order.id));
  return actions;
}

import { PARTNER_SEARCH_TIMEOUT_MS } from '@jekpas/contracts';

import type { Dependencies } from '../../backend/src/dependencies';
import type { NearbyOrder } from '../../backend/src/models/partnerOrders';
import { findServiceAreas } from '../../backend/src/models/serviceAreas';
import { issuePartnerToken, PARTNER_PROFILES } from './accounts';
import { createPartnerClient, type PartnerClient } from './apiClients';
import { choosePartnerReply, isReplyDue } from './replies';
import { planTripActions, type TripAction } from './tripPlans';

/** Leaves time to see the searching screen and to try Cancel. */
const ACCEPT_DELAY_MS = 5000;

interface SimulatedPartner {
  client: PartnerClient;
  /** True once the API has reported no active order. */
  isIdle: boolean;
  pendingActions: TripAction[];
}

/** Returns a function that advances each trip by one action and accepts at most one new order. */
export async function createPartnerSimulator(
  dependencies: Dependencies,
  apiUrl: string,
): Promise<() => Promise<void>> {
  const partners: SimulatedPartner[] = [];
  for (const profile of PARTNER_PROFILES) {
    const token = await issuePartnerToken(dependencies.database, profile);
    partners.push({
      client: createPartnerClient(apiUrl, token),
      isIdle: false,
      pendingActions: [],
    });
  }

  return async () => {
    for (const partner of partners) {
      if (!partner.isIdle) await advanceTrip(dependencies, partner);
    }
    const idlePartner = partners.find((partner) => partner.isIdle);
    if (idlePartner) await acceptWaitingOrder(dependencies, idlePartner);
  };
}

async function advanceTrip(
  { routingEngine, clock }: Dependencies,
  partner: SimulatedPartner,
): Promise<void> {
  const { client } = partner;
  const [order] = await client.listActiveOrders();
  if (!order) {
    partner.isIdle = true;
    partner.pendingActions = [];
    return;
  }

  const [lastMessage] = await client.listMessages(order.threadId);
  if (lastMessage && isReplyDue(lastMessage, clock.getNow())) {
    await client.sendMessage(order.threadId, choosePartnerReply(lastMessage.text));
  }

  if (partner.pendingActions.length === 0) {
    partner.pendingActions = await planTripActions(routingEngine, client, order);
  }
  // An action is removed only after it has succeeded, so the next step repeats a failed one.
  await partner.pendingActions[0]?.();
  partner.pendingActions.shift();
}

async function acceptWaitingOrder(
  { database, clock }: Dependencies,
  partner: SimulatedPartner,
): Promise<void> {
  for (const { center } of await findServiceAreas(database)) {
    const nearbyOrders = await partner.client.listNearbyOrders(center);
    const order = nearbyOrders.find((nearbyOrder) => isAcceptDue(nearbyOrder, clock.getNow()));
    if (order) {
      partner.isIdle = false;
      return partner.client.acceptOrder(order.id);
    }
  }
}

function isAcceptDue({ deadlineAt }: NearbyOrder, now: Date): boolean {
  const searchStartMs = Date.parse(deadlineAt) - PARTNER_SEARCH_TIMEOUT_MS;
  return now.getTime() - searchStartMs >= ACCEPT_DELAY_MS;
}

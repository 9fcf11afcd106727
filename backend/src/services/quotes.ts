import { randomUUID } from 'node:crypto';

import {
  DAY_MS,
  MIN_ROUTE_METERS,
  QUOTE_TTL_MS,
  type Coordinates,
  type Quote,
  type QuoteInput,
  type Route,
} from '@jekpas/contracts';
import { addMilliseconds, subMilliseconds } from 'date-fns';

import type { Dependencies } from '../dependencies';
import { deleteQuotesExpiredBefore, insertQuote } from '../models/quotes';
import { ApiError } from '../utils/apiError';
import { calculateFare, METERS_PER_KM, TARIFFS } from './fares';
import { getAreaRules } from './serviceAreas';

/** While an expired quote is stored, booking it gives `quote_expired`, not `quote_not_found`. */
const EXPIRED_QUOTE_RETENTION_MS = DAY_MS;

export async function createQuote(
  dependencies: Dependencies,
  userId: string,
  { service, pickup, dropoff }: QuoteInput,
): Promise<Quote> {
  const { cashAllowed, maxKm } = await getAreaRules(dependencies, pickup, dropoff);
  const route = await findRoute(dependencies, pickup, dropoff);
  assertRouteLength(route.routeMeters, maxKm * METERS_PER_KM);

  const quote: Quote = {
    id: randomUUID(),
    expiresAt: addMilliseconds(dependencies.clock.getNow(), QUOTE_TTL_MS).toISOString(),
    service,
    pickup,
    dropoff,
    ...route,
    ...calculateFare(TARIFFS[service], route.routeMeters),
    payMethods: cashAllowed ? ['qris', 'cash'] : ['qris'],
  };
  return insertQuote(dependencies.database, { userId, quote });
}

export async function deleteExpiredQuotes({ database, clock }: Dependencies): Promise<void> {
  const cutoff = subMilliseconds(clock.getNow(), EXPIRED_QUOTE_RETENTION_MS);
  await deleteQuotesExpiredBefore(database, cutoff);
}

async function findRoute(
  { routingEngine, logger }: Dependencies,
  pickup: Coordinates,
  dropoff: Coordinates,
): Promise<Route> {
  try {
    return await routingEngine.findRoute(pickup, dropoff);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    logger.error({ err: error }, 'Routing engine failed');
    throw new ApiError(502, 'routing_failed', 'Routing engine failed');
  }
}

function assertRouteLength(routeMeters: number, maxMeters: number): void {
  if (routeMeters > maxMeters) {
    const message = `routeMeters ${routeMeters} exceeds maxMeters ${maxMeters}`;
    throw new ApiError(422, 'route_too_long', message, { routeMeters, maxMeters });
  }
  const minMeters = MIN_ROUTE_METERS;
  if (routeMeters < minMeters) {
    const message = `routeMeters ${routeMeters} is below minMeters ${minMeters}`;
    throw new ApiError(422, 'route_too_short', message, { routeMeters, minMeters });
  }
}

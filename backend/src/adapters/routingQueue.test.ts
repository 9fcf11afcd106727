import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { HOME, MARKET } from '../../../test/support/places';
import {
  addRoutingQueue,
  MAX_ACTIVE_ROUTES,
  MAX_QUEUED_ROUTES,
  ROUTE_TIMEOUT_MS,
} from './routingQueue';

const STALLED_ENGINE = { findRoute: () => new Promise(() => undefined) };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it('refuses a route with 503 when the queue is full', async () => {
  const engine = addRoutingQueue(STALLED_ENGINE);
  for (let index = 0; index < MAX_ACTIVE_ROUTES + MAX_QUEUED_ROUTES; index++)
    void engine.findRoute(HOME, MARKET);

  await expect(engine.findRoute(HOME, MARKET)).rejects.toMatchObject({
    status: 503,
    code: 'server_busy',
  });
});

it('fails a route with 502 at its timeout', async () => {
  const route = addRoutingQueue(STALLED_ENGINE).findRoute(HOME, MARKET);

  vi.advanceTimersByTime(ROUTE_TIMEOUT_MS);

  await expect(route).rejects.toMatchObject({ status: 502, code: 'routing_failed' });
});

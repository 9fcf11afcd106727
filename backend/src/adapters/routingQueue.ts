import { SECOND_MS } from '@jekpas/contracts';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';

import { ApiError } from '../utils/apiError';
import type { RoutingEngine } from './routingEngine';

const DEFAULT_THREAD_POOL_SIZE = 4;
const THREAD_POOL_SIZE = Number(process.env.UV_THREADPOOL_SIZE) || DEFAULT_THREAD_POOL_SIZE;

/**
 * Routes share libuv's thread pool with DNS, zlib and file reads, in arrival order. With one route
 * running and one waiting for each thread, no thread idles and other tasks wait two routes at most.
 */
export const MAX_ACTIVE_ROUTES = 2 * THREAD_POOL_SIZE;
export const MAX_QUEUED_ROUTES = 256;
export const ROUTE_TIMEOUT_MS = 5 * SECOND_MS;

/** Bounds the concurrency, the queue length and the duration of the calls to `engine`. */
export function addRoutingQueue(engine: RoutingEngine): RoutingEngine {
  const limit = pLimit(MAX_ACTIVE_ROUTES);
  return {
    async findRoute(pickup, dropoff) {
      if (limit.pendingCount >= MAX_QUEUED_ROUTES) {
        throw new ApiError(503, 'server_busy', `Routing queue has ${MAX_QUEUED_ROUTES} routes`);
      }
      // A native call cannot be aborted, so a route that times out keeps its slot until it ends.
      const route = limit(() => engine.findRoute(pickup, dropoff));
      return pTimeout(route, { milliseconds: ROUTE_TIMEOUT_MS, fallback: throwTimeoutError });
    },
  };
}

function throwTimeoutError(): never {
  throw new ApiError(502, 'routing_failed', `Routing exceeded timeout ${ROUTE_TIMEOUT_MS} ms`);
}

import { addMilliseconds } from 'date-fns';
import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import type { Pool } from 'pg';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';

import type { Clock } from '../adapters/clock';
import { ApiError } from '../utils/apiError';

/** Counts in this process only, so each server instance has its own allowance. */
export function createInstanceRateLimiter(maxPerMinute: number): RateLimiterAbstract {
  return new RateLimiterMemory({ points: maxPerMinute, duration: secondsInMinute });
}

/** Counts in PostgreSQL, so all server instances share the allowance of each key. */
export function createSharedRateLimiter(
  database: Pool,
  keyPrefix: string,
  maxPerHour: number,
): RateLimiterAbstract {
  return new RateLimiterPostgres({
    storeClient: database,
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix,
    points: maxPerHour,
    duration: secondsInHour,
  });
}

/** @throws ApiError with code `rate_limited` once `key` has used its allowance. */
export async function consumeRateLimit(
  rateLimiter: RateLimiterAbstract,
  key: string,
  clock: Clock,
): Promise<void> {
  try {
    await rateLimiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const { points, duration } = rateLimiter;
    const retryAt = addMilliseconds(clock.getNow(), rejection.msBeforeNext).toISOString();
    throw new ApiError(429, 'rate_limited', `Request count exceeds ${points} per ${duration} s`, {
      retryAt,
    });
  }
}

import type { RequestHandler } from 'express';
import ipaddr from 'ipaddr.js';

import type { Dependencies } from '../dependencies';
import { consumeRateLimit, createSharedRateLimiter } from '../services/rateLimits';

// One IPv6 subscriber controls a whole /64 network. An IPv4 address is shorter and stays whole.
const NETWORK_PREFIX_BYTES = 8;

function getNetworkKey(ipAddress = ''): string {
  if (!ipaddr.isValid(ipAddress)) return 'unknown';
  return ipaddr.process(ipAddress).toByteArray().slice(0, NETWORK_PREFIX_BYTES).join('.');
}

export function limitByIpAddress(
  { database, clock }: Dependencies,
  keyPrefix: string,
  maxPerHour: number,
): RequestHandler {
  const rateLimiter = createSharedRateLimiter(database, keyPrefix, maxPerHour);

  return async (request, _response, next) => {
    await consumeRateLimit(rateLimiter, getNetworkKey(request.ip), clock);
    next();
  };
}

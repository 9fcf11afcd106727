import type { RequestHandler } from 'express';

import type { Dependencies } from '../dependencies';
import { authenticateToken, type CallerRole } from '../services/authentication';
import { consumeRateLimit, createInstanceRateLimiter } from '../services/rateLimits';
import { ApiError } from '../utils/apiError';

const MAX_CALLER_REQUESTS_PER_MINUTE = 1200;

declare module 'express-serve-static-core' {
  interface Request {
    /** The user, partner, school or operator id, set by `requireRole`. */
    callerId: string;
    bearerToken: string;
  }
}

export function requireRole(dependencies: Dependencies, role: CallerRole): RequestHandler {
  const rateLimiter = createInstanceRateLimiter(MAX_CALLER_REQUESTS_PER_MINUTE);

  return async (request, _response, next) => {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (!token) throw new ApiError(401, 'unauthorized', 'Authorization header has no bearer token');
    request.bearerToken = token;
    request.callerId = await authenticateToken(dependencies, role, token);
    await consumeRateLimit(rateLimiter, request.callerId, dependencies.clock);
    next();
  };
}

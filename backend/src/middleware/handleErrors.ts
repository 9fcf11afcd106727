import type { ErrorResponse } from '@jekpas/contracts';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z, ZodError } from 'zod';

import { ApiError, createValidationError } from '../utils/apiError';

/** What Express and its body parsers throw for a malformed or oversized request. */
const expressClientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  message: z.string(),
  limit: z.number().optional(),
});

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) return createValidationError(error);

  const clientError = expressClientErrorSchema.safeParse(error).data;
  if (!clientError) return new ApiError(500, 'internal_error', 'Internal server error');

  const { status, message, limit } = clientError;
  return status === 413
    ? new ApiError(413, 'payload_too_large', `Request body exceeds ${limit} bytes`, { limit })
    : new ApiError(status, 'invalid_request', message);
}

export function handleErrors(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);

    const { status, code, message, details } = convertToApiError(error);
    if (code === 'internal_error') {
      // The route pattern is logged instead of the URL, which can hold a share token.
      logger.error({ err: error, method: request.method, route: request.route?.path });
    }
    response.status(status).json({ error: { code, message, details } } satisfies ErrorResponse);
  };
}

import { pino, type DestinationStream, type Logger } from 'pino';

import { getErrorCode } from './setupError';

/**
 * Drops every other property, because an axios error holds the request with the number, code and
 * password, and a PostgreSQL error holds row values in `detail`.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, stack } = error;
  return { type: name, code: getErrorCode(error), message, stack };
}

/** Writes JSON lines to `destination`, by default stdout. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

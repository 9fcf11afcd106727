import { MapDataError } from '../map-import/mapDataError';

/** A fault in the settings or the host. The message says what to do. */
export class SetupError extends Error {}

/** Prints a stack trace only for an error that the person who ran the command cannot fix. */
export function exitWithError(error: unknown): never {
  const isExpected = error instanceof SetupError || error instanceof MapDataError;
  console.error(isExpected ? error.message : error);
  process.exit(1);
}

/** Returns the `code` of a Node.js system error or a PostgreSQL error. */
export function getErrorCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

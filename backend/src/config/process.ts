import { once } from 'node:events';
import type { Server } from 'node:http';

import { exitWithError, getErrorCode, SetupError } from './setupError';

/** Listens on all interfaces unless `host` is given. */
export async function listenOnPort(server: Server, port: number, host?: string): Promise<void> {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    if (getErrorCode(error) !== 'EADDRINUSE') throw error;
    throw new SetupError(`Port ${port} is in use. Stop the process that holds it, or set PORT.`);
  }
}

/** Calls `stop` on the first SIGTERM or SIGINT, and exits when it has finished. */
export function stopOnSignal(stop: () => Promise<void>): void {
  // The listeners stay, because npm forwards a Ctrl+C that the terminal has already delivered.
  const firstSignal = new Promise((resolve) =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  firstSignal.then(stop).then(() => process.exit(0), exitWithError);
}

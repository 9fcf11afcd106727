import { setTimeout } from 'node:timers/promises';

import type { Dependencies } from '../../backend/src/dependencies';
import { deleteSimulatorTokens } from './accounts';
import { createPartnerSimulator } from './partnerSimulator';
import { createSchoolSimulator } from './schoolSimulator';

/** A trip has about 115 actions, one per step, so it takes about a minute. */
const STEP_INTERVAL_MS = 500;

/**
 * Plays the partner app and the school console against the API at `apiUrl`.
 * Returns a function that stops both; call it before the server stops.
 */
export async function startSimulators(
  dependencies: Dependencies,
  apiUrl: string,
): Promise<() => Promise<void>> {
  let isRunning = true;

  async function repeatStep(runStep: () => Promise<void>): Promise<void> {
    while (isRunning) {
      const step = runStep().catch((error: unknown) => {
        dependencies.logger.warn(`Simulator step failed: ${String(error)}`);
      });
      await Promise.all([step, setTimeout(STEP_INTERVAL_MS)]);
    }
  }

  await deleteSimulatorTokens(dependencies.database);
  const loops = [
    repeatStep(await createPartnerSimulator(dependencies, apiUrl)),
    repeatStep(createSchoolSimulator(dependencies, apiUrl)),
  ];

  return async () => {
    isRunning = false;
    await Promise.all(loops);
  };
}

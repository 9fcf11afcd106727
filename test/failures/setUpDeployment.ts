import { afterAll, onTestFinished } from 'vitest';

import { createCustomer, createPartner, type Caller, type Customer } from '../support/callers';
import { importSampleTown } from '../support/importedMap';
import { createDeployment, type Deployment, type ServerProcess } from '../support/serverProcess';

/** For `expect.poll`. These servers run their jobs in real time. */
export const POLL_OPTIONS = { timeout: 40_000, interval: 250 };

interface RunningDeployment extends Deployment {
  server: ServerProcess;
  customer: Customer;
  partner: Caller;
}

const map = await importSampleTown();
afterAll(map.remove);

/** Starts the production entry for the current test. */
export async function startDeployment(): Promise<RunningDeployment> {
  const deployment = await createDeployment(map);
  onTestFinished(deployment.stop);
  const server = await deployment.startServer();
  return {
    ...deployment,
    server,
    customer: await createCustomer(server),
    partner: await createPartner(server),
  };
}

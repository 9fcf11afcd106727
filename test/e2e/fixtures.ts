import { test as base } from '@playwright/test';
import { z } from 'zod';

import { createValhallaEngine } from '../../backend/src/adapters/valhallaEngine';
import { createCustomer, createPartner, type Caller, type Customer } from '../support/callers';
import { createTemporaryDatabase } from '../support/databases';
import { startTestServer, type TestServer } from '../support/testServer';
import { createAppDriver, type AppDriver } from './appDriver';

const globalSetupSchema = z.object({
  TEMPLATE_DATABASE_NAME: z.string(),
  GRAPH_DIRECTORY: z.string(),
});

interface Fixtures {
  /** Serves the sample town through the real routing engine, on a database of its own. */
  server: TestServer;
  customer: Customer;
  partner: Caller;
  app: AppDriver;
}

export const test = base.extend<Fixtures>({
  async server({ context }, use) {
    const { TEMPLATE_DATABASE_NAME, GRAPH_DIRECTORY } = globalSetupSchema.parse(process.env);
    const database = await createTemporaryDatabase(TEMPLATE_DATABASE_NAME);
    const server = await startTestServer(database.url);
    server.routingEngine.setResult(await createValhallaEngine(GRAPH_DIRECTORY));
    await use(server);
    // An open page would keep sending requests to the server that is draining.
    await context.close();
    await server.stop();
    await database.drop();
  },
  customer: async ({ server }, use) => use(await createCustomer(server)),
  partner: async ({ server }, use) => use(await createPartner(server)),
  async app({ page, server, locale }, use) {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await use(createAppDriver(page, server, locale === 'id-ID' ? 'id' : 'en'));
    expect(pageErrors).toEqual([]);
  },
});

export const { expect } = test;

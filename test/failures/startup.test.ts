import { expect, it } from 'vitest';

import { findFreeOrigin, spawnEntry } from '../support/entryProcess';
import { SERVER_ENTRY_PATH } from '../support/serverProcess';

it.each([
  [{}, 'SIGN_IN_SECRET is not set'],
  [
    { SNAP_PRIVATE_KEY: 'secret' },
    'SNAP_PRIVATE_KEY is invalid: expected an RSA key in PEM format',
  ],
])(
  'with the environment %j, the production entry exits with "%s"',
  async (environment, expectedLine) => {
    const entry = spawnEntry(SERVER_ENTRY_PATH, environment);

    expect(await entry.waitForExit()).toBe(1);
    expect(entry.getOutput()).toContain(expectedLine);
  },
);

it('without PostgreSQL, the dev entry prints one line that says what to do', async () => {
  const { host } = new URL(await findFreeOrigin());
  const entry = spawnEntry('dev/server/index.ts', {
    DATABASE_URL: `postgres://postgres@${host}/jekpas`,
    HOST: '127.0.0.1',
    PORT: new URL(await findFreeOrigin()).port,
  });

  await entry.waitForExit();

  expect(entry.getOutput()).toMatch(/^Cannot connect to PostgreSQL .* correct DATABASE_URL\.\n$/);
});

import { program } from 'commander';
import type { Pool } from 'pg';

import { createPool, runMigrations } from '../config/database';
import { environmentSchema, readEnvironment } from '../config/environment';
import { createLogger } from '../config/logger';
import { exitWithError } from '../config/setupError';
import { findApiTokens, insertApiToken, type IssuedToken } from '../models/apiTokens';
import {
  issuePartnerToken,
  issueSchoolToken,
  revokeApiToken,
  setSchoolChat,
} from '../services/apiTokens';
import { searchSchools } from '../services/places';
import { ApiError } from '../utils/apiError';
import { parseId, parseName, parsePlate } from './arguments';

type OutputRows = string[][];

/** Returns a commander action that connects to DATABASE_URL and prints rows, separated by tabs. */
function createAction<Arguments extends string[]>(
  run: (database: Pool, ...commandArguments: Arguments) => Promise<OutputRows>,
): (...commandArguments: Arguments) => Promise<void> {
  return async (...commandArguments) => {
    const { DATABASE_URL } = readEnvironment(environmentSchema.pick({ DATABASE_URL: true }));
    await runMigrations(DATABASE_URL);
    const database = createPool(DATABASE_URL, createLogger('silent'));
    const rows = await run(database, ...commandArguments).finally(() => database.end());
    for (const row of rows) console.log(row.join('\t'));
  };
}

function formatToken({ id, token }: IssuedToken): OutputRows {
  return [
    ['id', id],
    ['token', token],
  ];
}

program.name('npm run cli --').description("Manages other teams' access to Jekpas.");

program
  .command('issue-partner-token')
  .description('register a partner, unless registered, and print a token')
  .argument('<name>', 'full name, in quotes', parseName)
  .argument('<plate>', 'licence plate, in quotes', parsePlate)
  .action(
    createAction((database, name: string, plate: string) =>
      issuePartnerToken(database, name, plate).then(formatToken),
    ),
  );

program
  .command('issue-school-token')
  .description("print a token for a school's console")
  .argument('<schoolId>', 'from find-schools', parseId)
  .action(
    createAction((database, schoolId: string) =>
      issueSchoolToken(database, schoolId).then(formatToken),
    ),
  );

program
  .command('issue-operator-token')
  .description('print a token for a member of the operating team')
  .argument('<label>', 'who holds the token', parseName)
  .action(
    createAction((database, label: string) =>
      insertApiToken(database, { role: 'operator', label }).then(formatToken),
    ),
  );

program
  .command('list-tokens')
  .description('print the id, role and label of each token')
  .action(
    createAction(async (database) =>
      (await findApiTokens(database)).map(({ id, role, label }) => [id, role, label]),
    ),
  );

program
  .command('revoke-token')
  .description('delete a token and close its sockets')
  .argument('<tokenId>', 'from list-tokens', parseId)
  .action(
    createAction(async (database, tokenId: string) => {
      await revokeApiToken(database, tokenId);
      return [[tokenId, 'revoked']];
    }),
  );

program
  .command('find-schools')
  .description('print the id, chat setting, name and street of matching schools')
  .argument('<name>', 'in quotes', parseName)
  .action(
    createAction(async (database, name: string) => {
      const { items: schools } = await searchSchools({ database }, { q: name });
      if (schools.length === 0)
        throw new ApiError(404, 'not_found', `No school matches name "${name}"`);
      return schools.map((school) => [
        school.id,
        `chat ${school.chatEnabled ? 'enabled' : 'disabled'}`,
        school.name,
        school.place.nearbyName ?? '',
      ]);
    }),
  );

for (const verb of ['enable', 'disable']) {
  program
    .command(`${verb}-school-chat`)
    .description(`${verb} the chat between a school and its parents`)
    .argument('<schoolId>', 'from find-schools', parseId)
    .action(
      createAction(async (database, schoolId: string) => {
        await setSchoolChat(database, schoolId, verb === 'enable');
        return [[schoolId, `chat ${verb}d`]];
      }),
    );
}

await program
  .parseAsync()
  .catch((error: unknown) =>
    error instanceof ApiError ? program.error(error.message) : exitWithError(error),
  );

import { afterAll, beforeAll, beforeEach } from 'vitest';

import { apiClient } from '../../../dev/server/apiClient';
import { createScratchDatabase } from '../../../dev/server/databases';
import { openDatabase } from '../../src/db/database';
import { buildServer } from '../../src/server';

/** Friday, 27 November 2026, 10:00 in Manila. Every test starts then. */
const START = new Date('2026-11-27T02:00:00Z');

/** The real server on a database of this file's own. Tests move `now`, and read `mails` and `log`. */
export function testServer() {
  const talaan = {
    now: START,
    mails: [],
    log: [],
    passMinutes: (minutes) => (talaan.now = new Date(talaan.now.getTime() + minutes * 60_000)),
  };
  let scratch, server;

  beforeAll(async () => {
    scratch = await createScratchDatabase('test');
    const database = await openDatabase(scratch.url);
    server = await buildServer(
      { database, clock: () => talaan.now, mailer: { send: async (mail) => talaan.mails.push(mail) } },
      { log: { write: (line) => talaan.log.push(line) } },
    );
    const origin = await server.listen({ port: 0, host: '127.0.0.1' });
    Object.assign(talaan, { database, databaseUrl: scratch.url, origin, anonymous: apiClient(origin) });
  });

  beforeEach(({ onTestFailed }) => {
    talaan.now = START;
    talaan.mails.length = talaan.log.length = 0;
    onTestFailed(() => console.error(talaan.log.join('')));
  });

  afterAll(async () => {
    await server?.close();
    await talaan.database?.close();
    await scratch?.drop();
  });
  return talaan;
}

import { openDatabase } from '@talaan/server/db/database';

import { apiClient } from '../../../dev/server/apiClient';
import { startBuiltServer } from '../../../dev/server/builtServer';
import { createScratchDatabase, queryOnce } from '../../../dev/server/databases';
import { workingSchool } from '../../../server/test/support/school';
import { test as base, expect, startMailServer } from '../../support/test';

export const databaseUsers = ['a superuser', 'a plain owner'];

/** The same session, on another process. */
export const on = (server, { token }) => apiClient(server.origin, token);

export const test = base.extend({
  /** Takes work to do when the test ends, last first. */
  async afterwards({}, provide) {
    const steps = [];
    await provide((step) => steps.unshift(step));
    for (const step of steps) await step();
  },

  async mail({ afterwards }, provide) {
    const mail = await startMailServer();
    afterwards(mail.close);
    await provide(mail);
  },

  /** Makes an empty database for servers of this test's own: as one of `databaseUsers`, or as whoever runs the tests. */
  newSite: ({ afterwards }, provide) =>
    provide(async (user) => {
      const { name, url, drop } = await createScratchDatabase('faults');
      const query = (statement, values) => queryOnce(url, statement, values);
      const [{ rolsuper }] = await query('select rolsuper from pg_roles where rolname = current_user');
      if (rolsuper && user === 'a plain owner') {
        afterwards(() => queryOnce(url.replace(name, 'postgres'), `drop role ${name}`));
        // Connections become the new role as they open, so pg_hba.conf need not know it.
        await query(`create role ${name}; alter database ${name} owner to ${name};
          alter role current_user in database ${name} set role ${name}`);
      }
      afterwards(drop);
      test.skip(!rolsuper && user === 'a superuser', 'DATABASE_URL names no superuser');

      return {
        url,
        query,
        async start(settings, ...command) {
          const server = await startBuiltServer({ DATABASE_URL: url, ...settings }, ...command);
          afterwards(() => server.stop('SIGKILL'));
          return { ...server, anonymous: apiClient(server.origin) };
        },
        async addSchool({ origin }, make = workingSchool) {
          const database = await openDatabase(url);
          return make({ database, origin, now: new Date() }).finally(database.close);
        },
      };
    }),

  site: async ({ newSite }, provide) => provide(await newSite()),
});

export { expect };

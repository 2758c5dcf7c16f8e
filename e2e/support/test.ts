import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { test as base, expect } from '@playwright/test';
import { openDatabase } from '@talaan/server/db/database';
import { SMTPServer } from 'smtp-server';

import { startBuiltServer } from '../../dev/server/builtServer';
import { createScratchDatabase } from '../../dev/server/databases';
import { workingSchool } from '../../server/test/support/school';
import { signIn } from './actions';

export const phone = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };

export async function startMailServer() {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, accept) {
      mails.push({ to: envelope.rcptTo[0].address, raw: await text(stream) });
      accept();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return { mails, url: `smtp://127.0.0.1:${smtp.server.address().port}`, close: () => smtp.close() };
}

export const test = base.extend({
  /** The built server, on a database and a mail server of this worker's own. */
  talaan: [
    async ({}, provide) => {
      const [scratch, mail] = await Promise.all([createScratchDatabase('e2e'), startMailServer()]);
      const settings = { DATABASE_URL: scratch.url, SMTP_URL: mail.url, TZ: 'America/Los_Angeles' };
      const server = await startBuiltServer(settings);
      const database = await openDatabase(scratch.url);
      await provide({ ...server, settings, database, mails: mail.mails, now: new Date() });
      await Promise.all([server.stop(), database.close(), mail.close()]);
      await scratch.drop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ talaan }, provide) => provide(talaan.origin),

  school: async ({ talaan }, provide) => provide(await workingSchool({ ...talaan, now: new Date() })),

  /** Opens a browser of someone's own, signed in if `who` is given. Students get a phone. */
  async open({ browser }, provide) {
    const contexts = [];
    const errors = [];
    await provide(async (who, options = who?.user?.student ? phone : {}) => {
      // Playwright can miss the requests of a page that has a service worker, so only tests of it allow one.
      const context = await browser.newContext({ serviceWorkers: 'block', ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error));
      await page.goto('/');
      if (who) await signIn(page, who.credentials);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

export { expect };

import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { cp, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { promisify } from 'node:util';

import { authApi } from '@talaan/core/accounts/api';
import { subjectsApi } from '@talaan/core/school/api';

import { openStream } from '../../dev/server/eventStream';
import { blockWrites } from '../../server/test/support/blockWrites';
import { emptySchool } from '../../server/test/support/school';
import { cableTo } from './support/cable';
import { expect, test } from './support/test';

/** All that a server prints when it refuses to start. */
async function refusal(settings, script = 'dist/server/main.js') {
  const env = { ...process.env, HOST: '127.0.0.1', PORT: '0', ...settings };
  const run = promisify(execFile)(process.execPath, [script], { env, timeout: 60_000 });
  const { code, stdout, stderr } = await run.catch((failure) => failure);
  expect(code).toBe(1);
  return stdout + stderr;
}

test('a bad setting, a database out of reach or a port in use stops it with one sentence', async ({
  site,
}) => {
  expect(await refusal({ DATABASE_URL: site.url, PORT: 'eighty' })).toBe(
    'Set PORT to a number from 0 to 65535.\n',
  );

  const cable = await cableTo(site.url);
  cable.cut();
  for (const url of [cable.url, `postgres://talaan:se#cret@${new URL(cable.url).host}/talaan`]) {
    const sentence = await refusal({ DATABASE_URL: url });
    expect(sentence).toMatch(/^Can’t connect to PostgreSQL \(.+\): check DATABASE_URL\.\n$/);
    expect(sentence).not.toContain('cret');
  }

  const squatter = createServer().listen(0, '127.0.0.1').unref();
  await once(squatter, 'listening');
  expect(await refusal({ DATABASE_URL: site.url, PORT: squatter.address().port })).toMatch(
    /^Can’t take requests \(.*already in use.*\): check PORT and HOST\.\n$/,
  );
  squatter.close();
});

test('a failed upgrade changes nothing, and an old version refuses an upgraded database', async ({
  site,
}) => {
  const next = test.info().outputPath('next');
  await cp('dist', next, { recursive: true });
  const [settings, script] = [{ DATABASE_URL: site.url }, `${next}/server/main.js`];
  const running = await site.start();
  const { admin } = await site.addSchool(running, emptySchool);

  await writeFile(`${next}/migrations/998_good.sql`, `update users set name = 'Upgraded'`);
  await writeFile(`${next}/migrations/999_bad.sql`, 'select 1 / 0');
  expect(await refusal(settings, script)).toMatch(
    /^Migration 999_bad\.sql failed \(.+\), so the database is as it was\.\n$/,
  );
  expect((await admin.call(authApi.me)).name).toBe('admin');

  await writeFile(`${next}/migrations/999_bad.sql`, 'select 1');
  await site.start({}, [script]);
  expect((await admin.call(authApi.me)).name).toBe('Upgraded');
  expect(await refusal(settings)).toBe(
    'Another version of Talaan has migrated this database: run that version, or restore a backup.\n',
  );
});

test('SIGTERM takes no more connections, lets a save finish, and then ends by itself', async ({ site }) => {
  const server = await site.start();
  const { admin, addStudent } = await site.addSchool(server, emptySchool);
  const stream = await openStream(server.origin, await addStudent('Niña', 'Dela Cruz'));
  const block = await blockWrites(site.url, 'subjects');
  const saving = admin.call(subjectsApi.create, { code: 'SCI', name: 'Science' });
  await expect.poll(block.waiting).toHaveLength(1);

  const exitCode = server.stop('SIGTERM');
  await expect
    .poll(() => fetch(`${server.origin}/healthz`).catch(({ cause }) => cause.code))
    .toBe('ECONNREFUSED');
  await expect.poll(() => stream).toMatchObject({ status: 200, closed: true });
  // A terminal and npm each pass a signal on.
  void server.stop('SIGTERM');
  await block.release();

  expect(await saving).toMatchObject({ name: 'Science' });
  expect(await exitCode).toBe(0);
  expect(server.log.join()).not.toContain('still open');
});

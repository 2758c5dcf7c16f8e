import { randomUUID } from 'node:crypto';

import { authApi } from '@talaan/core/accounts/api';
import { announcementsApi } from '@talaan/core/announcements/api';
import { gradesApi } from '@talaan/core/grades/api';
import { subjectsApi } from '@talaan/core/school/api';

import { openStream } from '../../dev/server/eventStream';
import { blockWrites } from '../../server/test/support/blockWrites';
import { emptySchool } from '../../server/test/support/school';
import { cableTo } from './support/cable';
import { expect, test } from './support/test';

const unavailable = {
  status: 503,
  body: { code: 'unavailable', message: 'Talaan is unavailable right now. Try again in a moment.' },
};

test('without its database the server answers 503, and it recovers with no restart', async ({
  site,
  mail,
}) => {
  const cable = await cableTo(site.url);
  const server = await site.start({ DATABASE_URL: cable.url, SMTP_URL: mail.url });
  const health = async () => (await fetch(`${server.origin}/healthz`)).status;
  const { admin, addStudent } = await site.addSchool(server, emptySchool);
  const student = await addStudent('Niña', 'Dela Cruz', { email: 'nina@example.com' });

  // Each save has written its row and waits to write its audit entry.
  const science = { id: randomUUID(), code: 'SCI', name: 'Science' };
  const block = await blockWrites(site.url, 'audit_log');
  const endConnection = async () =>
    site.query('select pg_terminate_backend($1, 60000)', [(await block.waiting())[0].pid]);
  for (const interrupt of [endConnection, cable.cut]) {
    const saving = admin.send(subjectsApi.create, science);
    await expect.poll(block.waiting).toHaveLength(1);
    await interrupt();
    expect(await saving).toMatchObject(unavailable);
  }
  await block.release();

  expect(await student.send(gradesApi.report)).toMatchObject(unavailable);
  expect(await admin.send(subjectsApi.create, science)).toMatchObject(unavailable);
  expect(await server.anonymous.send(authApi.signIn, student.credentials)).toMatchObject(unavailable);
  expect(await server.anonymous.send(authApi.requestReset, student.credentials)).toMatchObject(unavailable);
  expect(await health()).toBe(503);
  expect((await fetch(server.origin)).status).toBe(200);

  cable.mend();
  await expect.poll(health).toBe(200);
  expect(await admin.call(subjectsApi.list)).toEqual([]);
  await admin.call(subjectsApi.create, science);
  expect(await admin.call(subjectsApi.list)).toMatchObject([science]);
  await server.anonymous.call(authApi.requestReset, student.credentials);
  await expect.poll(() => mail.mails).toHaveLength(1);
  expect(server.log.join()).not.toMatch(/Science|nina@|"status":500/);
});

test('an open stream hears what was posted while its server was cut off, and what follows', async ({
  site,
}) => {
  const cable = await cableTo(site.url);
  const [cutOff, other] = await Promise.all([site.start({ DATABASE_URL: cable.url }), site.start()]);
  const { admin, addStudent } = await site.addSchool(other, emptySchool);
  const student = await addStudent('Niña', 'Dela Cruz');
  const stream = await openStream(cutOff.origin, student);
  const post = (title) => admin.call(announcementsApi.create, { title, body: 'No classes.' });
  const titlesHeard = () => stream.heard.map(({ title }) => title);
  await post('Before');
  await expect.poll(titlesHeard).toEqual(['Before']);

  cable.cut();
  await post('During');
  expect((await openStream(cutOff.origin, student)).status).toBe(503);

  cable.mend();
  await expect.poll(titlesHeard).toEqual(['Before', 'During']);
  await post('After');
  await expect.poll(titlesHeard).toEqual(['Before', 'During', 'After']);

  cable.cut();
  expect(await cutOff.stop()).toBe(0);
});

import { readdir } from 'node:fs/promises';

import { authApi } from '@talaan/core/accounts/api';
import { announcementsApi } from '@talaan/core/announcements/api';

import { openStream } from '../../dev/server/eventStream';
import { emptySchool } from '../../server/test/support/school';
import { databaseUsers, expect, on, test } from './support/test';

for (const user of databaseUsers) {
  test(`two processes start together as ${user}, and share news, sessions, throttles and jobs`, async ({
    newSite,
    mail,
  }) => {
    const site = await newSite(user);
    const servers = await Promise.all([1, 2].map(() => site.start({ SMTP_URL: mail.url })));
    const [one, other] = servers;
    const migrated = await site.query('select name from kysely_migration order by name');
    expect(migrated.map(({ name }) => name)).toEqual(await readdir('dist/migrations'));

    const school = await site.addSchool(one, emptySchool);
    const student = await school.addStudent('Niña', 'Dela Cruz', { email: 'nina@example.com' });
    const stream = await openStream(other.origin, student);
    await school.admin.call(announcementsApi.create, { title: 'No classes', body: 'Signal No. 2 is up.' });
    await expect.poll(() => stream.heard).toMatchObject([{ title: 'No classes' }]);

    await on(one, student).call(authApi.signOut);
    expect((await on(other, student).send(authApi.me)).status).toBe(401);
    await expect.poll(() => stream.closed).toBe(true);

    const inTurns = async (count, endpoint, sent) => {
      const statuses = [];
      while (statuses.length < count)
        statuses.push((await servers[statuses.length % 2].anonymous.send(endpoint, sent)).status);
      return statuses;
    };
    expect(await inTurns(12, authApi.signIn, { ...student.credentials, password: 'a guess' })).toEqual([
      ...Array(10).fill(401),
      429,
      429,
    ]);

    await inTurns(6, authApi.requestReset, student.credentials);
    await expect.poll(() => site.query('select from graphile_worker.jobs')).toEqual([]);
    expect(mail.mails).toHaveLength(3);
    expect(servers.flatMap(({ log }) => log).filter((line) => !line.includes('listening'))).toEqual([]);
  });
}

test('a client’s address is taken from X-Forwarded-For only behind a named proxy', async ({ site }) => {
  const [direct, proxied] = await Promise.all([site.start(), site.start({ TRUST_PROXY: '127.0.0.1' })]);
  const guess = async ({ anonymous }, forwardedFor) => {
    const sent = { code: 'AAAAA-AAAAA', password: 'a new password' };
    return (await anonymous.send(authApi.confirmReset, sent, { 'x-forwarded-for': forwardedFor })).status;
  };
  for (let count = 0; count < 50; count++)
    await Promise.all([guess(direct, '192.0.2.1'), guess(proxied, '192.0.2.1')]);

  expect(await guess(direct, '192.0.2.2')).toBe(429);
  expect(await guess(proxied, '192.0.2.2')).toBe(400);
  expect(await guess(proxied, '192.0.2.2, 192.0.2.1')).toBe(429);
});

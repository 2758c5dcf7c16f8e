import { execFile } from 'node:child_process';
import { mkdir, readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { announcementsApi } from '@talaan/core/announcements/api';
import { wallClock } from '@talaan/core/common/dates';
import { gradesApi } from '@talaan/core/grades/api';
import { notificationsApi } from '@talaan/core/notifications/api';
import { openDatabase } from '@talaan/server/db/database';
import { sql } from 'kysely';

import { DEMO_PASSWORD, seedSchool } from '../../dev/demo/school';
import { signedInClient } from '../../dev/server/apiClient';
import { databaseUsers, expect, on, test } from './support/test';

/** Runs the commands under a heading of the operator's page, as they are printed there. */
async function follow(heading, { url }) {
  const [, section] = (await readFile('docs/running.md', 'utf8')).split(`## ${heading}\n`);
  const [, commands] = /```sh\n(.*?)```/s.exec(section);
  const cwd = test.info().outputDir;
  await mkdir(cwd, { recursive: true });
  await promisify(execFile)('sh', ['-c', commands], { cwd, env: { ...process.env, DATABASE_URL: url } });
}

async function withDatabase({ url }, work) {
  const database = await openDatabase(url);
  return work(database).finally(database.close);
}

/** A count and a digest of the rows that each school sees in each table. */
async function everyRecord(site) {
  const tables = await site.query(`select tablename from pg_tables where schemaname = 'public' order by 1`);
  const schools = await site.query('select id from schools order by code');
  const digests = tables.map(
    ({
      tablename,
    }) => sql`select ${tablename} as name, count(*), md5(string_agg(t::text, '' order by t::text))
      from ${sql.table(tablename)} t`,
  );
  const query = sql`${sql.join(digests, sql` union all `)} order by name`;
  return withDatabase(site, ({ read }) =>
    Promise.all(schools.map(async ({ id }) => (await read(id, (db) => query.execute(db))).rows)),
  );
}

for (const user of databaseUsers) {
  test(`the manual’s backup and restore keep every record, as ${user}`, async ({ newSite }) => {
    const [original, restored] = [await newSite(user), await newSite(user)];
    const plan = { partner: true, yearCount: 1, today: wallClock(new Date(), 'Asia/Manila').date };
    const [{ featured }] = await withDatabase(original, (database) =>
      Promise.all([
        seedSchool(database, { ...plan, code: 'ONE', name: 'Niño Academy', studentCount: 10 }),
        seedSchool(database, { ...plan, code: 'TWO', name: 'Left School', studentCount: 5, partner: false }),
      ]),
    );
    const server = await original.start();
    const signIn = (login, password = DEMO_PASSWORD) =>
      signedInClient(server.origin, { schoolCode: 'ONE', login, password });
    const [student, admin] = await Promise.all([signIn(featured.studentNo), signIn('admin')]);
    await expect(signIn('admin', 'to be throttled')).rejects.toThrow('401');
    const grades = await student.call(gradesApi.report);

    await follow('Back up', original);
    await follow('Restore', restored);

    const records = await everyRecord(restored);
    expect(records).toEqual(await everyRecord(original));
    expect(records.map((tables) => tables.find(({ name }) => name === 'students').count)).toEqual([10, 5]);
    const revived = await restored.start();
    expect(await on(revived, student).call(gradesApi.report)).toEqual(grades);

    // A device that heard news after the backup still hears what follows the restore.
    const post = (where, title) => on(where, admin).call(announcementsApi.create, { title, body: title });
    await post(server, 'After the backup');
    const { news } = await student.call(notificationsApi.news, { after: 0 });
    await post(revived, 'After the restore');
    expect(await on(revived, student).call(notificationsApi.news, { after: news.seq })).toMatchObject({
      news: { title: 'After the restore' },
    });
  });
}

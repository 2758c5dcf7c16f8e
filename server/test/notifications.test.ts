import { randomUUID } from 'node:crypto';
import { PassThrough, Writable } from 'node:stream';

import { accountsApi, authApi } from '@talaan/core/accounts/api';
import { announcementsApi } from '@talaan/core/announcements/api';
import { paymentsApi } from '@talaan/core/fees/records';
import { gradesApi } from '@talaan/core/grades/api';
import { notificationsApi, UNATTENDED_HEADER } from '@talaan/core/notifications/api';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { queryOnce } from '../../dev/server/databases';
import { openStream } from '../../dev/server/eventStream';
import { readToken } from '../src/accounts/sessions';
import { notify } from '../src/notifications/news';
import { startStreams } from '../src/notifications/streams';
import { buildServer } from '../src/server';
import { emptySchool, workingSchool } from './support/school';
import { testServer } from './support/server';

const talaan = testServer();
let school;
beforeAll(async () => {
  school = await workingSchool(talaan);
});

const eventually = (read) => expect.poll(read, { timeout: 30_000 });
const streamOf = (who, after) => openStream(talaan.origin, who, after);
const titlesIn = (stream) => stream.heard.map(({ title }) => title);
const newsFor = async (who, after) => (await who.call(notificationsApi.news, { after })).news;
const post = (title, fields, { admin } = school) =>
  admin.call(announcementsApi.create, { title, body: 'Details', ...fields });
const register = (who) => who.call(notificationsApi.registerDevice, { pushToken: 'a', platform: 'android' });
const bareNews = (kind) => ({
  seq: expect.any(Number),
  kind,
  count: 1,
  yearId: school.year.id,
  announcementId: null,
  title: null,
});

async function newDevice({ credentials }) {
  const device = await school.signIn(credentials);
  await register(device);
  return device;
}

test('an announcement reaches its audience, and no other grade level or school', async () => {
  const otherSchool = await emptySchool(talaan);
  const stranger = await otherSchool.addStudent('Iba', 'Santos');
  const [own, otherLevel, elsewhere] = await Promise.all(
    [school.student, school.outsider, stranger].map((who) => streamOf(who)),
  );
  const { id } = await post('For Grade 10', { gradeLevel: 'Grade 10' });
  await eventually(() => own.heard).toMatchObject([
    { kind: 'announcement', count: 1, announcementId: id, title: 'For Grade 10', spreadMs: 10 },
  ]);

  await post('For all');
  await post('For the other school', {}, otherSchool);
  await eventually(() => otherLevel.heard).toMatchObject([{ title: 'For all', count: 1, spreadMs: 20 }]);
  await eventually(() => elsewhere.heard).toMatchObject([{ title: 'For the other school', count: 1 }]);
  await eventually(() => titlesIn(own)).toEqual(['For Grade 10', 'For all']);
  expect((await streamOf(school.teacher)).status).toBe(403);
  expect((await streamOf({ token: 'none' })).status).toBe(401);
});

test('a new device hears nothing old, and after a gap hears the rest once, as one', async () => {
  await post('Old');
  const device = await newDevice(school.student);
  expect([await newsFor(device), await newsFor(device, 0)]).toEqual([null, null]);

  await post('First');
  const [read, deleted] = [await post('Read elsewhere'), await post('Withdrawn')];
  await post('Second');
  await school.student.call(announcementsApi.markRead, { ids: [read.id] });
  await school.admin.call(announcementsApi.remove, deleted);
  await register(device);
  const stream = await streamOf(device);
  await eventually(() => stream.heard).toMatchObject([{ count: 2, title: 'Second' }]);
  stream.close();

  const [{ seq }] = stream.heard;
  expect(await newsFor(device, seq)).toBeNull();
  await post('Third');
  const resumed = await streamOf(device, seq);
  await eventually(() => resumed.heard).toMatchObject([{ count: 1, title: 'Third' }]);
});

test('a lock tells its student, with no score, and a draft or an unlock tells nobody', async () => {
  const { student, classmate, mathClass, musicClass, registrar } = school;
  const [device, other] = await Promise.all([newDevice(student), newDevice(classmate)]);
  await school.enterScores(musicClass, student, [91], { lock: false });
  expect(await newsFor(device)).toBeNull();

  await school.enterScores(mathClass, student, [87]);
  await registrar.call(gradesApi.unlock, { classId: mathClass.id, quarter: 1, reason: 'A slip' });
  expect(await newsFor(device)).toEqual(bareNews('grades'));
  expect(await newsFor(other)).toBeNull();
  await post('Also this');
  expect(await newsFor(device)).toMatchObject({ kind: 'mixed', count: 2 });
});

test('a payment that is sent twice tells its student once, with no amount', async () => {
  const [device, other] = await Promise.all([newDevice(school.student), newDevice(school.classmate)]);
  const payment = { id: randomUUID(), studentId: school.student.id, amount: 123_400 };
  await school.cashier.call(paymentsApi.create, payment);
  await school.cashier.call(paymentsApi.create, payment);
  expect(await newsFor(device)).toEqual(bareNews('payment'));
  expect(await newsFor(other)).toBeNull();
});

test('news that is slow to commit is not passed over', async () => {
  const stream = await streamOf(school.student);
  let later;
  await talaan.database.write(school.id, null, async (db) => {
    await notify(db, [{ kind: 'grades', studentId: school.student.id }]);
    later = post('Later');
    const waiting = `select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`;
    await eventually(() => queryOnce(talaan.databaseUrl, waiting)).toHaveLength(1);
  });
  await later;
  await eventually(() => stream.heard.reduce((sum, { count }) => sum + count, 0)).toBe(2);
});

test('sign-out and deactivation close the stream and end the registration', async () => {
  const leaver = await school.addStudent('Lea', 'Ver');
  const [phone, laptop] = [await newDevice(leaver), await newDevice(leaver)];
  const [onPhone, onLaptop] = [await streamOf(phone), await streamOf(laptop)];
  const deviceCount = async () =>
    (await talaan.database.read(school.id, (db) => db.selectFrom('devices').selectAll().execute())).length;
  const before = await deviceCount();

  await phone.call(authApi.signOut);
  await eventually(() => onPhone.closed).toBe(true);
  expect(onLaptop.closed).toBe(false);
  await school.admin.call(accountsApi.setActive, { id: leaver.user.id, active: false });
  await eventually(() => onLaptop.closed).toBe(true);
  expect(await deviceCount()).toBe(before - 2);
});

test('what a device asks by itself doesn’t keep an idle session alive', async () => {
  const device = await newDevice(school.student);
  const admin = await school.signIn(school.admin.credentials, { device: 'phone' });
  const stream = await streamOf(device);
  talaan.passMinutes(100);
  expect((await device.send(gradesApi.report, {}, { [UNATTENDED_HEADER]: '1' })).status).toBe(200);
  talaan.passMinutes(21);
  await post('Too late', {}, { admin });
  await eventually(() => stream.closed).toBe(true);
  expect(stream.heard).toEqual([]);
});

test('a stalled device is dropped, and holds up no other', async () => {
  const streams = startStreams({ database: talaan.database, clock: () => talaan.now }, console);
  onTestFinished(streams.stop);
  const stalled = new Writable({ highWaterMark: 64, write() {} });
  const healthy = new PassThrough({ encoding: 'utf8' });
  let heard = '';
  healthy.on('data', (text) => (heard += text));

  const subscriber = {
    ...readToken(`Bearer ${school.student.token}`),
    studentId: school.student.id,
    after: 0,
  };
  for (const response of [stalled, healthy]) streams.open(subscriber, response);
  await post('Still arrives');
  await eventually(() => heard).toContain('Still arrives');
  expect(stalled.destroyed).toBe(true);
});

test('open streams don’t keep a server from stopping', async () => {
  const server = await buildServer(
    { database: talaan.database, clock: () => talaan.now },
    { log: { write() {} } },
  );
  const stream = await openStream(await server.listen({ port: 0, host: '127.0.0.1' }), school.student);
  await server.close();
  await eventually(() => stream.closed).toBe(true);
});

test('an open stream misses nothing when the listening connection is cut', async () => {
  const stream = await streamOf(school.student);
  const cut = await queryOnce(
    talaan.databaseUrl,
    `select pg_terminate_backend(pid, 10000) from pg_stat_activity
      where datname = current_database() and query = 'listen streams'`,
  );
  expect(cut).not.toEqual([]);
  await post('During');
  await eventually(() => titlesIn(stream)).toEqual(['During']);
  await post('After');
  await eventually(() => titlesIn(stream)).toEqual(['During', 'After']);
});

import { authApi } from '@talaan/core/accounts/api';
import { dashboardApi } from '@talaan/core/dashboard/api';
import { gradesApi } from '@talaan/core/grades/api';
import { guidanceApi } from '@talaan/core/guidance/api';
import { healthApi } from '@talaan/core/health/api';
import { libraryApi } from '@talaan/core/library/api';
import { studentsApi } from '@talaan/core/students/api';
import pg from 'pg';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { queryOnce } from '../../dev/server/databases';
import { workingSchool } from './support/school';
import { testServer } from './support/server';

const talaan = testServer();
let school;
beforeAll(async () => {
  school = await workingSchool(talaan);
});

test('a signed-in read takes at most three round trips, the token check included', async () => {
  // A round trip starts when a query is sent while none is waiting for its answer.
  let trips = 0;
  let waiting = 0;
  const { query } = pg.Client.prototype;
  const spy = vi.spyOn(pg.Client.prototype, 'query').mockImplementation(function (...args) {
    if (!this.pipeline) return query.apply(this, args);
    if (waiting++ === 0) trips += 1;
    return query.apply(this, args).finally(() => (waiting -= 1));
  });
  onTestFinished(() => spy.mockRestore());

  const tripsOf = async (who, endpoint, sent) => {
    await talaan.database.read(null, async () => {});
    talaan.passMinutes(2);
    trips = 0;
    await who.call(endpoint, sent);
    return trips;
  };
  for (const endpoint of [
    gradesApi.report,
    dashboardApi.read,
    studentsApi.profile,
    healthApi.record,
    libraryApi.loans,
    guidanceApi.sessions,
    authApi.me,
  ]) {
    expect(await tripsOf(school.student, endpoint), endpoint.path).toBe(2);
  }
  expect(await tripsOf(school.teacher, gradesApi.sheet, { classId: school.mathClass.id })).toBe(2);
  expect(await tripsOf(school.nurse, healthApi.record, { studentId: school.student.id })).toBe(3);
  expect(await tripsOf(school.nurse, healthApi.section, { sectionId: school.narra.id })).toBe(3);
  expect(await tripsOf(school.adviser, gradesApi.report, { studentId: school.student.id })).toBe(3);
});

test('replies are not stored by browsers, and an unchanged one is not sent again', async () => {
  const { headers } = await school.student.send(gradesApi.report);
  expect(headers.get('cache-control')).toBe('no-store');
  const again = await school.student.send(gradesApi.report, {}, { 'if-none-match': headers.get('etag') });
  expect(again).toMatchObject({ status: 304, body: '' });
});

test.each([
  ['/api/v1/auth/sign-in', '{"login":', 400, 'badRequest'],
  ['/api/v1/auth/sign-in', '[]', 400, 'invalid'],
  ['/api/v1/auth/sign-in', `"${'x'.repeat(1_100_000)}"`, 413, 'tooLarge'],
  ['/api/v1/students/%zz/account', '{}', 400, 'badRequest'],
  ['/api/v1/nowhere', '{}', 404, 'notFound'],
])('every error has one shape: %s', async (path, body, status, code) => {
  const response = await fetch(talaan.origin + path, {
    method: 'POST',
    body,
    headers: { 'content-type': 'application/json' },
  });
  expect([response.status, await response.json()]).toMatchObject([
    status,
    { code, message: expect.any(String) },
  ]);
});

test('each bad field gets its message, in the language asked for', async () => {
  const student = { studentNo: '', firstName: 'A\0', lastName: 'B', lrn: '123', birthDate: '2011-02-30' };
  expect((await school.admin.send(studentsApi.create, student)).body.fields).toEqual({
    studentNo: 'This is required',
    firstName: 'This has characters that can’t be saved',
    lrn: 'The LRN must be 12 digits',
    birthDate: 'Enter a real date',
  });
  const inFilipino = await school.admin.send(studentsApi.create, student, { 'accept-language': 'fil' });
  expect(inFilipino.body.fields.lrn).toBe('Dapat 12 digit ang LRN');
});

test('the log names a failure but holds no record or secret', async () => {
  await queryOnce(talaan.databaseUrl, `alter table students add check (first_name::int > 0) not valid`);
  await school.admin.call(studentsApi.search, { q: 'Marked' });
  const failed = await school.admin.send(studentsApi.create, {
    studentNo: '1',
    firstName: 'Marked',
    lastName: 'Marked',
  });
  expect(failed).toMatchObject({ status: 500, body: { code: 'serverFault' } });
  expect(talaan.log.join()).toContain('22P02');
  expect(talaan.log.join() + JSON.stringify(failed.body)).not.toMatch(
    new RegExp(`Marked|${school.admin.token}`),
  );
});

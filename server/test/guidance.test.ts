import { guidanceApi, guidanceSessionsApi } from '@talaan/core/guidance/api';
import { beforeAll, expect, test } from 'vitest';

import { workingSchool } from './support/school';
import { testServer } from './support/server';

const talaan = testServer();
let school, counselor;
beforeAll(async () => {
  school = await workingSchool(talaan);
  counselor = school.counselor;
});

const held = ({ id: studentId }, fields) => ({
  studentId,
  counselorId: counselor.user.id,
  date: school.today,
  time: '09:00',
  status: 'completed',
  ...fields,
});

test('notes start unshared, and the student can’t tell that there are any until they are shared', async () => {
  const { student } = school;
  let session = await counselor.call(guidanceSessionsApi.create, held(student));
  async function seenAfter(change) {
    session = await counselor.call(guidanceSessionsApi.update, { ...session, ...change });
    return student.call(guidanceApi.sessions);
  }
  const withoutNotes = await student.call(guidanceApi.sessions);
  expect(withoutNotes).toMatchObject([{ counselorName: 'The counselor', status: 'completed', notes: null }]);
  expect(await seenAfter({ notes: 'Trouble at home' })).toEqual(withoutNotes);

  const sameId = await student.send(guidanceApi.request, { id: session.id, date: school.today });
  expect([sameId.status, sameId.body.current]).toEqual([409, {}]);

  expect(await seenAfter({ sharedWithStudent: true })).toMatchObject([{ notes: 'Trouble at home' }]);
  expect(await seenAfter({ sharedWithStudent: undefined })).toEqual(withoutNotes);
  expect(await student.call(guidanceApi.sessions, { yearId: school.lastYear.id })).toEqual([]);
});

test('a student has one waiting request, and may withdraw it until it is answered', async () => {
  const { classmate } = school;
  const ask = (id, date = school.today) =>
    classmate.send(guidanceApi.request, { id, date, message: 'About my strand' });
  const [first, second] = [crypto.randomUUID(), crypto.randomUUID()];

  expect((await ask(first, '2026-11-26')).body.fields).toEqual({ date: 'Choose today or a later day' });
  expect(await Promise.all([ask(first), ask(first)])).toMatchObject([{ status: 200 }, { status: 200 }]);
  expect((await ask(second)).body.code).toBe('requestWaiting');
  expect(await counselor.call(guidanceApi.waiting)).toEqual({ requests: 1, today: 0, unclosed: 0 });
  expect(await counselor.call(guidanceApi.agenda)).toMatchObject([
    { id: first, message: 'About my strand', student: { lastName: 'Abad' } },
  ]);

  const schedule = (id) =>
    counselor.send(guidanceSessionsApi.update, held(classmate, { id, version: 1, status: 'scheduled' }));
  await classmate.call(guidanceApi.withdraw, { id: first });
  expect((await schedule(first)).body).toMatchObject({
    code: 'changedByOther',
    current: { status: 'cancelled' },
  });

  await ask(second);
  await schedule(second);
  expect((await classmate.send(guidanceApi.withdraw, { id: second })).body.code).toBe('requestAnswered');
  await counselor.call(
    guidanceSessionsApi.create,
    held(classmate, { date: '2026-11-20', status: 'scheduled' }),
  );
  expect(await counselor.call(guidanceApi.waiting)).toEqual({ requests: 0, today: 1, unclosed: 1 });
});

test('a booked session needs a time and a counselor, and isn’t over before its day', async () => {
  const problemsOf = async (fields) =>
    (await counselor.send(guidanceSessionsApi.create, held(school.outsider, fields))).body.fields;
  expect(await problemsOf({ time: null, counselorId: null })).toEqual({
    time: 'This is required',
    counselorId: 'This is required',
  });
  expect(await problemsOf({ counselorId: school.nurse.user.id })).toEqual({
    counselorId: 'Choose an active counselor',
  });
  expect(await problemsOf({ date: '2026-11-28', status: 'no_show' })).toEqual({
    date: 'This day hasn’t come yet',
  });
});

import { randomUUID } from 'node:crypto';

import { announcementsApi } from '@talaan/core/announcements/api';
import { auditApi } from '@talaan/core/audit/api';
import { dashboardApi } from '@talaan/core/dashboard/api';
import { yearsApi } from '@talaan/core/school/api';
import { enrollmentsApi, studentsApi } from '@talaan/core/students/api';
import { beforeAll, expect, test } from 'vitest';

import { emptySchool, workingSchool } from './support/school';
import { testServer } from './support/server';

const talaan = testServer();
let school;
beforeAll(async () => {
  school = await workingSchool(talaan);
});

function post(who, title, fields) {
  talaan.passMinutes(1);
  return who.call(announcementsApi.create, { title, body: `About ${title}`, ...fields });
}
const titlesFor = async (who, sent) =>
  (await who.call(announcementsApi.list, sent)).announcements.map(({ title }) => title);

test('the list is paged newest first, the Dashboard has three, and a school needs no year to post', async () => {
  const { admin, addStudent } = await emptySchool(talaan);
  const student = await addStudent('Ana', 'Reyes');
  const titles = Array.from({ length: 22 }, (_, index) => `No. ${22 - index}`);
  for (const title of titles.toReversed()) await post(admin, title);
  const forLevel = await admin.send(announcementsApi.create, {
    title: 'A',
    body: 'B',
    gradeLevel: 'Grade 1',
  });
  expect(forLevel.body.fields.gradeLevel).toMatch(/Without a school year/);
  await admin.call(yearsApi.create, { label: '2026-2027', startsOn: '2026-06-01', endsOn: '2027-03-31' });

  expect(await titlesFor(student)).toEqual(titles.slice(0, 20));
  expect((await student.call(announcementsApi.list)).hasMore).toBe(true);
  expect(await student.call(announcementsApi.list, { page: 2 })).toMatchObject({
    announcements: [{ title: 'No. 2', body: 'About No. 2', authorName: 'admin' }, { title: 'No. 1' }],
    hasMore: false,
  });
  const { announcements } = await student.call(dashboardApi.read);
  expect(announcements.map(({ title }) => title)).toEqual(titles.slice(0, 3));
});

test('one for a grade level reaches those enrolled in it, in the year that was active', async () => {
  const { teacher, student, outsider, admin, narra, lastYear, today } = school;
  const leaver = await school.addStudent('Lea', 'Ver', { sectionId: narra.id });
  const [enrollment] = (await leaver.call(studentsApi.profile)).enrollments;
  await admin.call(enrollmentsApi.update, { ...enrollment, status: 'dropped', leftOn: today });
  const { id } = await post(teacher, 'Field trip', { gradeLevel: 'Grade 10', yearId: lastYear.id });

  expect(await titlesFor(student)).toContain('Field trip');
  expect(await titlesFor(student, { yearId: lastYear.id })).toEqual([]);
  for (const other of [outsider, leaver]) {
    expect(await titlesFor(other)).not.toContain('Field trip');
    expect(JSON.stringify(await other.call(dashboardApi.read))).not.toContain('Field trip');
    expect((await other.send(announcementsApi.one, { id })).status).toBe(404);
    await other.call(announcementsApi.markRead, { ids: [id] });
  }
  expect((await teacher.call(announcementsApi.one, { id })).readCount).toBe(0);
});

test('a student’s reading counts once, for them alone, and only staff see the count', async () => {
  const { nurse, teacher, student, classmate } = school;
  const { id } = await post(nurse, 'Deworming day');
  await student.call(announcementsApi.markRead, { ids: [id, id, randomUUID()] });
  await student.call(announcementsApi.markRead, { ids: [id] });

  const seenBy = (who) => who.call(announcementsApi.one, { id });
  expect(await seenBy(student)).toMatchObject({ unread: false });
  expect(await seenBy(student)).not.toHaveProperty('readCount');
  expect(await seenBy(classmate)).toMatchObject({ unread: true });
  expect(await seenBy(nurse)).toMatchObject({ readCount: 1, mayEdit: true });
  expect(await seenBy(teacher)).toMatchObject({ readCount: 1, mayEdit: false });
});

test('a repeated post makes one, a stale edit is refused, and each change is logged', async () => {
  const { cashier, admin, student } = school;
  const id = randomUUID();
  const [posted] = await Promise.all([post(cashier, 'Pay day', { id }), post(cashier, 'Pay day', { id })]);
  expect((await titlesFor(student)).filter((title) => title === 'Pay day')).toHaveLength(1);

  await admin.call(announcementsApi.update, { ...posted, title: 'Payment day' });
  expect(await cashier.send(announcementsApi.update, { ...posted, body: 'Late' })).toMatchObject({
    status: 409,
    body: { current: { title: 'Payment day' } },
  });
  expect((await student.call(announcementsApi.one, { id })).authorName).toBe('The cashier');

  await student.call(announcementsApi.markRead, { ids: [id] });
  await cashier.call(announcementsApi.remove, { id });
  expect((await student.send(announcementsApi.one, { id })).status).toBe(404);
  const { entries } = await admin.call(auditApi.list, { kind: 'announcements' });
  expect(entries.slice(0, 3).map(({ action }) => action)).toEqual(['delete', 'update', 'create']);
});

test('a title takes 120 characters and a body 5,000', async () => {
  const send = (extra) =>
    school.admin.send(announcementsApi.create, {
      title: 'ñ'.repeat(120 + extra),
      body: 'x'.repeat(5000 + extra),
    });
  expect((await send(0)).status).toBe(200);
  expect((await send(1)).body.fields).toEqual({
    title: 'Use at most 120 characters',
    body: 'Use at most 5000 characters',
  });
});

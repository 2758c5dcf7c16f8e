import { auditApi } from '@talaan/core/audit/api';
import { classesApi, sectionsApi, subjectsApi, yearsApi } from '@talaan/core/school/api';
import { enrollmentsApi, guardiansApi, studentsApi } from '@talaan/core/students/api';
import { beforeAll, expect, test } from 'vitest';

import { workingSchool } from './support/school';
import { testServer } from './support/server';

const talaan = testServer();
let school, registrar;
beforeAll(async () => {
  school = await workingSchool(talaan);
  registrar = school.registrar;
});

const profileOf = ({ id }) => registrar.call(studentsApi.profile, { studentId: id });

test('saving over a newer change is refused and shows its value', async () => {
  const subject = await registrar.call(subjectsApi.create, { code: 'SCI', name: 'Science' });
  await school.admin.call(subjectsApi.update, { ...subject, name: 'Agham' });
  expect(await registrar.send(subjectsApi.update, { ...subject, name: 'Biology' })).toMatchObject({
    status: 409,
    body: { code: 'changedByOther', current: { name: 'Agham', version: 2 } },
  });
  const { entries } = await school.admin.call(auditApi.list, { kind: 'subjects' });
  expect(entries[0]).toMatchObject({
    action: 'update',
    oldValues: { name: 'Science' },
    newValues: { name: 'Agham' },
  });
});

test('saving a section’s classes from an older list is refused', async () => {
  const sectionId = school.molave.id;
  const stale = await registrar.call(classesApi.ofSection, { sectionId });
  await school.setClasses(school.molave, [school.math]);
  const { body } = await registrar.send(classesApi.setForSection, { ...stale, sectionId });
  expect(body).toMatchObject({
    code: 'changedByOther',
    current: { classes: [{ subjectId: school.math.id, units: 300 }] },
  });
});

test('a create that is sent twice makes one row, and a changed repeat is not dropped in silence', async () => {
  const guardian = {
    id: crypto.randomUUID(),
    studentId: school.student.id,
    name: 'Rosa',
    relation: 'Mother',
  };
  const [first, second] = await Promise.all([1, 2].map(() => registrar.call(guardiansApi.create, guardian)));
  expect(second).toEqual(first);
  expect((await registrar.send(guardiansApi.create, { ...guardian, name: 'Rose' })).body.code).toBe(
    'alreadySaved',
  );
  expect((await profileOf(school.student)).guardians).toEqual([first]);
  expect(
    (await registrar.send(guardiansApi.update, { ...first, studentId: school.outsider.id })).body.code,
  ).toBe('cannotMove');
});

test('a student has one primary guardian', async () => {
  for (const name of ['Rosa', 'Ben']) {
    await registrar.call(guardiansApi.create, {
      studentId: school.classmate.id,
      name,
      relation: 'Parent',
      isPrimary: true,
    });
  }
  expect((await profileOf(school.classmate)).guardians).toMatchObject([
    { name: 'Ben', isPrimary: true },
    { name: 'Rosa', isPrimary: false },
  ]);
});

test('a row that others depend on stays, and the message says what they are', async () => {
  expect((await registrar.send(subjectsApi.remove, { id: school.math.id })).body.message).toMatch(
    /depend on it: Classes$/,
  );
  expect((await registrar.send(studentsApi.remove, { id: school.outsider.id })).body.message).toMatch(
    /: Enrollments$/,
  );
});

test('names keep their spelling, and are found however they are typed, with no enrollment', async () => {
  const fields = {
    studentNo: '00417',
    lrn: '012345678901',
    middleName: 'N/A',
    suffix: '-',
    issueAccount: false,
  };
  const saved = await school.addStudent(' Ma. Nin\u0303a ', "D'Souza-Dela Cruz", fields);
  expect(saved).toMatchObject({ firstName: 'Ma. Niña', middleName: null, suffix: null, studentNo: '00417' });

  const found = async (q) => (await registrar.call(studentsApi.search, { q })).students.map(({ id }) => id);
  for (const q of ['nina', 'D’Souza', 'delacruz', 'cruz nina', '00417', '012345678901']) {
    expect(await found(q), q).toContain(saved.id);
  }
  expect(await found('n_na%')).toEqual([]);
  const twin = await registrar.send(studentsApi.create, { ...saved, id: undefined, studentNo: 'other' });
  expect(twin.body.fields).toEqual({ lrn: 'Another student has this LRN' });
});

test('a search puts a surname before a middle name, and both before a match inside a word', async () => {
  await school.addStudent('Rhea', 'Lopez');
  await school.addStudent('Emmanuel', 'Aguilar', { middleName: 'Lopez' });
  await school.addStudent('Erika', 'Lopez');
  const { students } = await registrar.call(studentsApi.search, { q: 'Lopez E' });
  expect(students.map(({ firstName }) => firstName)).toEqual(['Erika', 'Emmanuel', 'Rhea']);
});

test('a search says which students have left their section', async () => {
  const leaver = await school.addStudent('Lito', 'Lumipat', { sectionId: school.molave.id });
  const placement = async () =>
    (await registrar.call(studentsApi.search, { q: 'Lumipat' })).students[0].placement;
  expect(await placement()).toMatchObject({ sectionName: 'Molave', hasLeft: false });

  const { enrollments } = await registrar.call(studentsApi.profile, { studentId: leaver.id });
  await registrar.call(enrollmentsApi.update, {
    ...enrollments[0],
    status: 'transferred',
    leftOn: school.year.endsOn,
  });
  expect(await placement()).toMatchObject({ sectionName: 'Molave', hasLeft: true });
});

test('years don’t overlap, and one is active', async () => {
  const overlapping = { label: 'Next', startsOn: school.year.endsOn, endsOn: '2028-03-31' };
  expect((await registrar.send(yearsApi.create, overlapping)).body.code).toBe('yearsOverlap');
  for (const { id } of [school.lastYear, school.year]) {
    await registrar.call(yearsApi.activate, { id });
    expect((await registrar.call(yearsApi.list)).filter(({ active }) => active)).toMatchObject([{ id }]);
  }
});

test('only a teacher can advise a section', async () => {
  const { body } = await registrar.send(sectionsApi.update, {
    ...school.molave,
    adviserId: school.student.user.id,
  });
  expect(body.fields).toEqual({ adviserId: 'Choose an active teacher' });
});

test('an enrollment keeps the days of entering, changing section and leaving', async () => {
  const mover = await school.addStudent('Lito', 'Lim', {
    sectionId: school.narra.id,
    enteredOn: '2026-07-01',
    issueAccount: false,
  });
  const update = async (changes) =>
    registrar.call(enrollmentsApi.update, { ...(await profileOf(mover)).enrollments[0], ...changes });
  await update({ sectionId: school.molave.id });
  await update({ movedOn: '2026-09-01', status: 'transferred', leftOn: '2026-10-15' });

  const stays = await talaan.database.read(school.id, (db) =>
    db.selectFrom('sectionStays').selectAll().where('studentId', '=', mover.id).orderBy('firstDay').execute(),
  );
  expect(stays).toMatchObject([
    { sectionId: school.narra.id, firstDay: '2026-07-01', lastDay: '2026-08-31' },
    { sectionId: school.molave.id, firstDay: '2026-09-01', lastDay: '2026-10-15' },
  ]);
});

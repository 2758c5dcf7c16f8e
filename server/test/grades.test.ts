import { auditApi } from '@talaan/core/audit/api';
import { dashboardApi } from '@talaan/core/dashboard/api';
import { gradesApi } from '@talaan/core/grades/api';
import { classesApi, subjectsApi, yearsApi } from '@talaan/core/school/api';
import { enrollmentsApi, studentsApi } from '@talaan/core/students/api';
import { beforeEach, expect, test } from 'vitest';

import { workingSchool } from './support/school';
import { testServer } from './support/server';

const talaan = testServer();
let school, teacher, registrar, student, classmate, classId;
beforeEach(async () => {
  school = await workingSchool(talaan);
  ({ teacher, registrar, student, classmate } = school);
  classId = school.mathClass.id;
});

const change = ({ id }, score, was = null) => ({ studentId: id, quarter: 1, score, was });
const save = (who, ...changes) => who.send(gradesApi.save, { classId, changes });
const storedScores = async () =>
  (await teacher.call(gradesApi.sheet, { classId })).rows.map((row) => row.grades[0]?.score);
const enrollmentOf = async (who) => (await who.call(studentsApi.profile)).enrollments[0];

async function chooseClasses(who, classIds) {
  const { id } = await enrollmentOf(who);
  const { revision } = await registrar.call(enrollmentsApi.classes, { id });
  return registrar.send(enrollmentsApi.setClasses, { id, revision, classIds });
}

test('a draft reaches the student in no reply until it is locked', async () => {
  const seen = async () => [await student.call(gradesApi.report), await student.call(dashboardApi.read)];
  const before = await seen();
  await save(teacher, change(student, 8137));
  expect(await seen()).toEqual(before);
  await teacher.call(gradesApi.lock, { classId, quarter: 1 });
  expect(await seen()).toMatchObject([{ gpa: 8137, complete: false }, { grades: { gpa: 8137 } }]);
});

test('nobody edits or deletes a locked grade until it is unlocked with a logged reason', async () => {
  await school.enterScores(school.mathClass, student, [80]);
  expect((await save(teacher, change(student, 9000, 8000))).body.code).toBe('gradeLocked');
  expect((await save(registrar, change(student, null, 8000))).body.code).toBe('gradeLocked');
  expect((await registrar.send(gradesApi.unlock, { classId, quarter: 1, reason: ' ' })).status).toBe(400);

  await registrar.call(gradesApi.unlock, { classId, quarter: 1, reason: 'Wrong column' });
  expect((await school.admin.call(auditApi.list)).entries[0]).toMatchObject({
    action: 'unlock',
    actorName: 'The registrar',
    studentName: 'Niña Dela Cruz',
    reason: 'Wrong column',
    oldValues: { locked: true, score: 8000 },
    newValues: { locked: false },
  });
  expect((await student.call(gradesApi.report)).gpa).toBeNull();
  await save(teacher, change(student, null, 8000));
  expect(await storedScores()).toEqual([undefined, undefined]);
});

test('a save over a newer score stores nothing, and shows that score', async () => {
  await save(registrar, change(student, 8500));
  const { status, body } = await save(teacher, change(classmate, 7000), change(student, 9000));
  expect([status, Object.keys(body.fields), body.current.rows[1].grades[0].score]).toEqual([
    409,
    ['changes.1.score'],
    8500,
  ]);
  expect(await storedScores()).toEqual([undefined, 8500]);
});

test('of two saves at once only one is taken, and the same save twice is harmless', async () => {
  const rivals = await Promise.all([
    save(teacher, change(student, 0)),
    save(registrar, change(student, 8100)),
  ]);
  expect(rivals.map(({ status }) => status).sort()).toEqual([200, 409]);
  const twice = await Promise.all([save(teacher, change(classmate, 0)), save(teacher, change(classmate, 0))]);
  expect(twice.map(({ status }) => status)).toEqual([200, 200]);
});

test.each([-1, 10_001, 80.5, '8o'])('a score of %j is refused at its field', async (score) => {
  expect(Object.keys((await save(teacher, change(student, score))).body.fields)).toEqual(['changes.0.score']);
});

test('the registrar sees which classes have not locked a quarter', async () => {
  await school.enterScores(school.mathClass, student, [80]);
  await save(teacher, change(classmate, 7000));
  const classes = await registrar.call(gradesApi.progress);
  expect(classes.map(({ progress }) => progress[0])).toEqual([
    { quarter: 1, expected: 2, entered: 2, locked: 1 },
    { quarter: 1, expected: 2, entered: 0, locked: 0 },
  ]);
  expect(await school.idleTeacher.call(gradesApi.progress)).toEqual([]);
});

test('a locked score fixes its class’s units and quarters and its year’s settings', async () => {
  await school.enterScores(school.mathClass, student, [80]);
  await school.enterScores(school.musicClass, student, [90]);
  const sectionId = school.narra.id;
  const { revision, classes } = await registrar.call(classesApi.ofSection, { sectionId });
  const setClasses = async (wanted) =>
    (await registrar.send(classesApi.setForSection, { sectionId, revision, classes: wanted })).body;

  expect((await setClasses(classes.map((one) => ({ ...one, units: 500 })))).code).toBe('classFixed');
  expect((await setClasses(classes.map((one) => ({ ...one, quarters: [1] })))).code).toBe('classFixed');
  expect((await setClasses([])).message).toMatch(/depend on it: Grades/);
  expect((await registrar.send(yearsApi.update, { ...school.year, finalDecimals: 0 })).body.code).toBe(
    'yearSettingFixed',
  );
  await registrar.call(subjectsApi.update, { ...school.math, units: 100 });
  expect((await student.call(gradesApi.report)).gpa).toBe(8250);
});

test('a year of three terms with whole numbers completes after the third', async () => {
  await registrar.call(yearsApi.update, { ...school.year, quarterCount: 3, finalDecimals: 0 });
  await school.enterScores(school.mathClass, student, [74, 75, 75]);
  expect((await student.call(gradesApi.report)).subjects[0]).toMatchObject({ final: 7500, remark: 'passed' });
  expect((await save(teacher, { ...change(student, 8000), quarter: 4 })).body.code).toBe('quarterNotRun');
});

test('a student who changes section keeps their scores, also in a subject that the new one lacks', async () => {
  const [molaveMath] = await school.setClasses(school.molave, [school.math], school.idleTeacher);
  await school.enterScores(school.mathClass, student, [80]);
  await school.enterScores(school.musicClass, student, [90]);
  await registrar.call(enrollmentsApi.update, {
    ...(await enrollmentOf(student)),
    sectionId: school.molave.id,
  });

  expect((await student.call(gradesApi.report)).gpa).toBe(8250);
  expect(await storedScores()).toEqual([undefined]);
  const { rows } = await school.idleTeacher.call(gradesApi.sheet, { classId: molaveMath.id });
  expect(rows[1].grades).toEqual([{ quarter: 1, score: 8000, locked: true }]);
  expect((await chooseClasses(student, [classId, molaveMath.id])).body.code).toBe('oneClassPerSubject');
});

test('only a student’s own classes count', async () => {
  await school.enterScores(school.mathClass, student, [80, 80, 80, 80]);
  await school.enterScores(school.musicClass, student, [90]);
  await chooseClasses(student, [classId]);
  expect(await student.call(gradesApi.report)).toMatchObject({ gpa: 8000, complete: true });
});

test('an elective’s teacher reads only that class of its visitor, and the host adviser none', async () => {
  const { outsider, musicClass, adviser } = school;
  const [molaveMath] = await school.setClasses(school.molave, [school.math]);
  await chooseClasses(outsider, [molaveMath.id, musicClass.id]);
  expect(await teacher.call(gradesApi.ofStudent, { studentId: outsider.id })).toMatchObject([
    { subjectName: 'Music' },
  ]);
  const namesSeen = async (who) =>
    (await who.call(gradesApi.sheet, { classId: musicClass.id })).rows.map((row) => row.lastName);
  expect(await namesSeen(teacher)).toEqual(['Abad', 'Ocampo', 'Dela Cruz']);
  expect(await namesSeen(adviser)).toEqual(['Abad', 'Dela Cruz']);
});

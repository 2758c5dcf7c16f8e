import { accountsApi } from '@talaan/core/accounts/api';
import { gradesApi } from '@talaan/core/grades/api';
import { nextYearApi } from '@talaan/core/nextYear/api';
import { decisionsOf, noAdjustments, planOf } from '@talaan/core/nextYear/plan';
import { yearAfter } from '@talaan/core/nextYear/rules';
import { classesApi, sectionsApi, subjectsApi, yearsApi } from '@talaan/core/school/api';
import { enrollmentsApi, studentsApi } from '@talaan/core/students/api';
import { expect, test } from 'vitest';

import { workingSchool } from './support/school';
import { testServer } from './support/server';

const talaan = testServer();
const nothing = { sections: 0, classes: 0, enrollments: 0 };

async function endingSchool(nextYearFields) {
  const school = await workingSchool(talaan);
  const { registrar, year } = school;
  const next = await registrar.call(yearsApi.create, { ...yearAfter(year), ...nextYearFields });
  return {
    ...school,
    next,
    async proposal(destinations = {}) {
      const yearEnd = await registrar.call(nextYearApi.read, { yearId: year.id });
      return {
        yearId: year.id,
        nextYearId: next.id,
        ...decisionsOf(planOf(yearEnd, { ...noAdjustments, destinations })),
      };
    },
    enrollmentsOf: async ({ id }) =>
      (await registrar.call(studentsApi.profile, { studentId: id })).enrollments,
    auditLength: async () =>
      (await talaan.database.read(school.id, (db) => db.selectFrom('auditLog').select('seq').execute()))
        .length,
  };
}

test('a year rolls over once, however often it is confirmed, and last year’s grades stay', async () => {
  const school = await endingSchool();
  const { registrar, molave, year, next, student, outsider } = school;
  const science = await registrar.call(subjectsApi.create, { code: 'SCI', name: 'Science' });
  const classes = await school.setClasses(molave, [school.math, school.music, science], school.teacher);
  const [repeater, leaver] = await Promise.all(
    ['Repeater', 'Leaver'].map((name) =>
      school.addStudent('A', name, { sectionId: molave.id, issueAccount: false }),
    ),
  );
  const [leaving] = await school.enrollmentsOf(leaver);
  await registrar.call(enrollmentsApi.update, { ...leaving, status: 'transferred', leftOn: school.today });
  for (const taught of classes) {
    await school.enterScores(taught, repeater, [70, 70, 70, 70]);
    await school.enterScores(taught, outsider, [60, 60, 60, 60], { lock: false });
  }
  const lastReport = () => registrar.call(gradesApi.report, { studentId: repeater.id, yearId: year.id });
  const before = await lastReport();

  const decisions = await school.proposal();
  const twice = await Promise.all([1, 2].map(() => registrar.call(nextYearApi.confirm, decisions)));
  expect(twice).toEqual(expect.arrayContaining([{ sections: 2, classes: 5, enrollments: 2 }, nothing]));

  const historyOf = async (who) =>
    (await school.enrollmentsOf(who)).map((one) => `${one.yearLabel} ${one.gradeLevel} ${one.status}`);
  expect(await Promise.all([outsider, repeater, student, leaver].map(historyOf))).toEqual([
    ['2027-2028 Grade 10 enrolled', '2026-2027 Grade 9 completed'],
    ['2027-2028 Grade 9 enrolled', '2026-2027 Grade 9 completed'],
    ['2026-2027 Grade 10 completed'],
    ['2026-2027 Grade 9 transferred'],
  ]);
  expect((await outsider.call(gradesApi.report, { yearId: next.id })).subjects).toMatchObject([
    { subjectName: 'Mathematics', units: 300, scores: [null, null, null, null] },
    { subjectName: 'Music' },
  ]);
  expect(await lastReport()).toEqual(before);

  const [, newNarra] = await registrar.call(sectionsApi.list, { yearId: next.id });
  expect(newNarra).toMatchObject({ name: 'Narra', adviserName: 'The adviser' });
  await registrar.call(sectionsApi.update, { ...newNarra, name: 'Renamed' });
  const logged = await school.auditLength();
  expect(await registrar.call(nextYearApi.confirm, await school.proposal())).toEqual(nothing);
  expect(await school.auditLength()).toBe(logged);
});

test('copies fit the new year: its terms, its staff, its units and the sections that it already has', async () => {
  const school = await endingSchool({ quarterCount: 3 });
  const { admin, next } = school;
  const ahead = await admin.call(sectionsApi.create, {
    yearId: next.id,
    gradeLevel: 'Grade 10',
    name: 'NARRA',
  });
  const newcomer = await school.addStudent('New', 'Comer', { sectionId: ahead.id, issueAccount: false });
  await admin.call(subjectsApi.update, { ...school.math, units: 200 });
  await admin.call(accountsApi.setActive, { id: school.teacher.user.id, active: false });

  const added = await admin.call(nextYearApi.confirm, {
    ...(await school.proposal()),
    useSubjectUnits: true,
  });
  expect(added).toEqual({ sections: 1, classes: 2, enrollments: 1 });
  expect(await admin.call(classesApi.list, { yearId: next.id })).toMatchObject([
    { sectionId: ahead.id, subjectName: 'Mathematics', teacherId: null, units: 200, quarters: [1, 2, 3] },
    { subjectName: 'Music' },
  ]);
  expect(
    (await admin.call(gradesApi.report, { studentId: newcomer.id, yearId: next.id })).subjects,
  ).toHaveLength(2);
});

test('an outdated or unsound plan stores nothing, and someone left for later can be placed later', async () => {
  const school = await endingSchool();
  const { registrar, next, student, outsider } = school;
  const decisions = await school.proposal();
  const statusOf = async (changes) =>
    (await registrar.send(nextYearApi.confirm, { ...decisions, ...changes })).status;
  const logged = await school.auditLength();
  expect(await statusOf({ completers: [outsider.id] })).toBe(400);
  expect(await statusOf({ nextYearId: school.lastYear.id })).toBe(409);
  expect(await statusOf({ copies: [school.molave.id] })).toBe(409);
  expect(await school.auditLength()).toBe(logged);

  const stem = await registrar.call(sectionsApi.create, {
    yearId: next.id,
    gradeLevel: 'Grade 11',
    name: 'STEM',
  });
  await registrar.call(enrollmentsApi.create, { studentId: student.id, sectionId: stem.id });
  expect(await statusOf()).toBe(409);

  await registrar.call(nextYearApi.confirm, await school.proposal({ [outsider.id]: 'undecided' }));
  expect(await school.enrollmentsOf(outsider)).toMatchObject([{ status: 'enrolled' }]);
  expect(await registrar.call(nextYearApi.confirm, await school.proposal())).toEqual(nothing);
  const [, narra] = await registrar.call(sectionsApi.list, { yearId: next.id });
  await registrar.call(nextYearApi.confirm, await school.proposal({ [outsider.id]: narra.id }));
  expect(await school.enrollmentsOf(outsider)).toMatchObject([
    { sectionId: narra.id },
    { status: 'completed' },
  ]);
});

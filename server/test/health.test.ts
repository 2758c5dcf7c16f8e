import { healthApi, healthProfilesApi, immunizationsApi, visitsApi } from '@talaan/core/health/api';
import { categoryCounts, latestWith } from '@talaan/core/health/rules';
import { yearsApi } from '@talaan/core/school/api';
import { beforeAll, expect, test } from 'vitest';

import { emptySchool, workingSchool } from './support/school';
import { testServer } from './support/server';

const talaan = testServer();
let school, nurse, sectionId;
beforeAll(async () => {
  school = await workingSchool(talaan);
  nurse = school.nurse;
  sectionId = school.narra.id;
});

test('latest vitals are each sign’s last value, and a BMI needs height and weight from one visit', async () => {
  const student = await school.addStudent('Ana', 'Reyes', { sex: 'female', birthDate: '2011-03-04' });
  for (const visit of [
    { date: '2026-07-01', height: 16_000, weight: 6400, temperature: 3650 },
    { date: '2026-09-01', weight: 6000 },
    { date: '2026-10-01', temperature: 3850 },
    { date: '2026-10-01', temperature: 3720 },
  ])
    await nurse.call(visitsApi.create, { studentId: student.id, ...visit });

  const { visits } = await student.call(healthApi.record);
  expect(
    ['height', 'weight', 'temperature', 'pulse', 'bmi'].map((sign) => latestWith(visits, sign)),
  ).toMatchObject([
    { date: '2026-07-01', height: 16_000 },
    { date: '2026-09-01', weight: 6000 },
    { date: '2026-10-01', temperature: 3720 },
    undefined,
    { date: '2026-07-01', bmi: { value: 250, category: 'overweight', forAge: 'overweight' } },
  ]);
});

test('a visit belongs to the latest year that had started, and blood type and vaccines to every year', async () => {
  const { admin, addStaff, addStudent } = await emptySchool(talaan);
  const [clinic, student] = await Promise.all([addStaff('nurse', ['nurse']), addStudent('Ana', 'Reyes')]);
  const studentId = student.id;
  const dates = ['2026-06-08', '2026-06-07', '2026-04-20', '2024-01-15'];
  for (const date of dates) await clinic.call(visitsApi.create, { studentId, date, height: 15_000 });
  await clinic.call(healthProfilesApi.create, { studentId, bloodType: 'AB-' });
  await clinic.call(immunizationsApi.create, { studentId, vaccine: 'Td', dose: 1, status: 'due' });
  expect((await student.call(healthApi.record)).visits).toHaveLength(4);

  const addYear = (from) =>
    admin.call(yearsApi.create, { label: `${from}`, startsOn: `${from}-06-08`, endsOn: `${from + 1}-03-31` });
  const years = [await addYear(2025), await addYear(2026), await addYear(2027)];
  const records = await Promise.all(years.map(({ id }) => student.call(healthApi.record, { yearId: id })));
  const datesIn = (list) => records.map((record) => record[list].map(({ date }) => date));
  expect(datesIn('visits')).toEqual([dates.slice(1), dates.slice(0, 1), []]);
  expect(datesIn('growth')).toEqual([dates.slice(1).reverse(), dates.toReversed(), []]);
  for (const record of records)
    expect(record).toMatchObject({ profile: { bloodType: 'AB-' }, immunizations: [{ vaccine: 'Td' }] });
});

test.each([
  [{ height: 165, weight: 5000 }, { height: 'Enter the height in centimetres, from 50 to 250' }],
  [{ height: 6400, weight: 16_000 }, { weight: 'This weight is impossible at this height. Check both.' }],
  [{ temperature: 2999 }, { temperature: 'A temperature is from 30 to 45 °C' }],
  [{ temperature: 4501 }, { temperature: 'A temperature is from 30 to 45 °C' }],
  [{ temperature: 3000 }, undefined],
  [{ temperature: 4500 }, undefined],
  [{ bpSystolic: 70, bpDiastolic: 110 }, { bpDiastolic: 'This must be below the upper number' }],
  [{ bpSystolic: 110 }, { bpDiastolic: 'Enter both numbers of the blood pressure' }],
  [{ pulse: 80, date: '2026-11-28' }, { date: 'This day hasn’t come yet' }],
  [{}, { findings: 'Enter a vital sign or a finding' }],
])('a visit with %j', async (signs, fields) => {
  const { status, body } = await nurse.send(visitsApi.create, {
    studentId: school.outsider.id,
    date: school.today,
    ...signs,
  });
  expect([status, body.fields]).toEqual([fields ? 400 : 200, fields]);
});

test('a section is measured all or nothing, once, and never over someone else’s newer values', async () => {
  const [nina, paolo] = [school.student.id, school.classmate.id];
  const day = { sectionId, date: '2026-11-20' };
  const save = (revision, measures) => nurse.send(healthApi.saveMeasures, { ...day, revision, measures });
  const visitsOf = async (studentId) => (await nurse.call(healthApi.record, { studentId })).visits;
  const { revision } = await nurse.call(healthApi.measures, day);
  const measures = { [nina]: { height: 15_500, weight: 4000 }, [paolo]: { height: 16_000, weight: 6400 } };

  const inMetres = await save(revision, { ...measures, [paolo]: { height: 160 } });
  expect(Object.keys(inMetres.body.fields)).toEqual([`measures.${paolo}.height`]);
  expect((await save(revision, { ...measures, [school.outsider.id]: measures[nina] })).body.code).toBe(
    'sectionChanged',
  );
  expect(await visitsOf(nina)).toEqual([]);

  const twice = await Promise.all([save(revision, measures), save(revision, measures)]);
  expect(twice.map(({ status }) => status)).toEqual([200, 200]);
  expect(await visitsOf(nina)).toMatchObject([
    { bmi: { value: 166, category: 'underweight', forAge: 'normal' } },
  ]);
  const { students } = await nurse.call(healthApi.section, { sectionId });
  expect(categoryCounts(students).filter(({ total }) => total)).toEqual([
    { category: 'normal', boys: 0, girls: 1, total: 1 },
    { category: 'unclassified', boys: 1, girls: 0, total: 1 },
  ]);
  expect(await nurse.call(healthApi.sections)).toMatchObject([
    { sectionName: 'Molave', students: 1, measured: 0 },
    { sectionName: 'Narra', students: 2, measured: 2 },
  ]);

  await nurse.call(visitsApi.update, { ...(await visitsOf(nina))[0], findings: 'Pale' });
  const emptied = { [nina]: {}, [paolo]: {} };
  const stale = await save(twice[0].body.revision, emptied);
  expect(stale.body).toMatchObject({ code: 'changedByOther', current: { measures } });
  await save(stale.body.current.revision, emptied);
  expect([await visitsOf(nina), await visitsOf(paolo)]).toMatchObject([
    [{ height: null, findings: 'Pale' }],
    [],
  ]);
});

test('a section’s vaccine lists the rest as due, and a catch-up replaces no given dose', async () => {
  const [nina, paolo] = [school.student.id, school.classmate.id];
  const round = {
    sectionId,
    vaccine: 'Td',
    dose: 1,
    status: 'complete',
    date: '2026-10-05',
    restAreDue: true,
  };
  const doses = async () =>
    (await nurse.call(healthApi.section, { sectionId })).students.map((student) => student.doses);
  const dueCount = async () => (await nurse.call(healthApi.sections)).find(({ id }) => id === sectionId).due;

  await Promise.all([1, 2].map(() => nurse.call(healthApi.vaccinate, { ...round, givenTo: [nina] })));
  expect(await doses()).toMatchObject([[{ status: 'due', date: null }], [{ status: 'complete' }]]);
  expect(await dueCount()).toBe(1);

  const catchUp = { ...round, vaccine: 'TD', date: '2026-11-03' };
  expect((await nurse.send(healthApi.vaccinate, { ...catchUp, givenTo: [paolo, nina] })).body.code).toBe(
    'changedByOther',
  );
  await nurse.call(healthApi.vaccinate, { ...catchUp, givenTo: [paolo] });
  expect(await doses()).toMatchObject([[{ vaccine: 'Td', date: '2026-11-03' }], [{ date: '2026-10-05' }]]);
  expect(await dueCount()).toBe(0);
  expect((await nurse.send(immunizationsApi.create, { ...catchUp, studentId: nina })).body.fields).toEqual({
    dose: 'The student already has this dose listed',
  });
});

test('a section’s round is corrected or taken back at once, with its list of who is due', async () => {
  const [nina, paolo] = [school.student.id, school.classmate.id];
  const first = { sectionId, vaccine: 'MR', dose: 1, status: 'complete', date: '2026-09-07' };
  const catchUp = { ...first, date: '2026-09-21' };
  const doses = async () =>
    (await nurse.call(healthApi.section, { sectionId })).students.map((student) =>
      student.doses.flatMap(({ vaccine, date }) => (vaccine === 'Td' ? [] : `${vaccine} ${date ?? 'due'}`)),
    );

  await nurse.call(healthApi.vaccinate, { ...first, vaccine: 'RM', givenTo: [nina], restAreDue: true });
  await Promise.all(
    [1, 2].map(() => nurse.call(healthApi.correctRound, { ...first, round: 'rm 1 2026-09-07' })),
  );
  expect(await doses()).toEqual([['MR due'], ['MR 2026-09-07']]);

  await nurse.call(healthApi.vaccinate, { ...catchUp, vaccine: 'M-R', givenTo: [paolo, nina] });
  const misnamed = { ...catchUp, round: 'm-r 1 2026-09-21' };
  expect((await nurse.send(healthApi.correctRound, misnamed)).body.code).toBe('doseGivenToSome');
  await nurse.call(healthApi.removeRound, misnamed);
  await nurse.call(healthApi.vaccinate, { ...catchUp, vaccine: 'M-R', givenTo: [paolo], restAreDue: true });
  await nurse.call(healthApi.correctRound, misnamed);
  await nurse.call(healthApi.correctRound, { ...catchUp, date: '2026-09-22', round: 'mr 1 2026-09-21' });
  expect(await doses()).toEqual([['MR 2026-09-22'], ['MR 2026-09-07']]);

  await nurse.call(healthApi.removeRound, { sectionId, round: 'mr 1 2026-09-22' });
  expect(await doses()).toEqual([['MR due'], ['MR 2026-09-07']]);
  await nurse.call(healthApi.removeRound, { sectionId, round: 'mr 1 2026-09-07' });
  expect(await doses()).toEqual([[], []]);
});

import { randomUUID } from 'node:crypto';

import { accountsApi, authApi } from '@talaan/core/accounts/api';
import { gradesApi } from '@talaan/core/grades/api';
import { classesApi, yearsApi } from '@talaan/core/school/api';
import { enrollmentsApi, guardiansApi, studentsApi } from '@talaan/core/students/api';
import { sql } from 'kysely';
import { beforeAll, expect, test, vi } from 'vitest';

import { takeTurn } from '../src/db/records';
import { blockWrites } from './support/blockWrites';
import { emptySchool, workingSchool } from './support/school';
import { testServer } from './support/server';

const talaan = testServer();
let school;
beforeAll(async () => {
  school = await workingSchool(talaan);
});

const until = (condition) => vi.waitUntil(condition, { timeout: 30_000, interval: 10 });

/** Starts `second` while `first` is stopped at its write to the table, and lets it get as far as it can. */
async function overlap(table, first, second) {
  const block = await blockWrites(talaan.databaseUrl, table);
  const running = [first()];
  try {
    await until(async () => (await block.waiting()).length === 1);
    let finished = false;
    running.push(second().finally(() => (finished = true)));
    await until(async () => finished || (await block.waiting()).length === 2);
  } finally {
    await block.release();
  }
  return Promise.all(running);
}

test('two saves that deadlock are both saved, once', async () => {
  let holding = 0;
  const save = (one, other) =>
    talaan.database.write(school.id, null, async (db) => {
      await db.insertInto('subjects').values({ code: one, name: 'Deadlocked', units: 100 }).execute();
      await takeTurn(db, one);
      holding += 1;
      await until(() => holding >= 2);
      await takeTurn(db, other);
    });
  await Promise.all([save('A', 'B'), save('B', 'A')]);

  const saved = await talaan.database.read(school.id, (db) =>
    db.selectFrom('subjects').select('code').where('name', '=', 'Deadlocked').orderBy('code').execute(),
  );
  expect([holding, saved]).toEqual([3, [{ code: 'A' }, { code: 'B' }]]);
});

test('a query sent behind a failed one reports that one’s failure', async () => {
  const saving = talaan.database.write(school.id, null, async (db) => {
    const [, behind] = await Promise.allSettled([sql`select 1 / 0`.execute(db), sql`select`.execute(db)]);
    throw behind.reason;
  });
  await expect(saving).rejects.toMatchObject({ code: '22012' });
});

test('a password change that began with the old password doesn’t undo a reset', async () => {
  const student = await school.addStudent('Stolen', 'Account');
  const [issued, change] = await overlap(
    'account_notices',
    () => school.registrar.call(accountsApi.issueForStudent, { studentId: student.id }),
    () =>
      student.send(authApi.changePassword, {
        currentPassword: student.credentials.password,
        password: 'the thief’s own',
      }),
  );
  expect(change.body.code).toBe('wrongPassword');
  await school.signIn(issued);
});

test('a reset code asked for while the e-mail changes goes to the new address', async () => {
  const student = await school.addStudent('Moving', 'Mail', { email: 'old@example.com' });
  await overlap(
    'account_notices',
    () => school.registrar.call(studentsApi.update, { ...student, email: 'new@example.com' }),
    async () => {
      await talaan.anonymous.call(authApi.requestReset, student.credentials);
      await until(() => talaan.mails.length);
    },
  );
  expect(talaan.mails).toMatchObject([{ to: 'new@example.com' }]);
});

test('of two guardians made primary at once, the later one is', async () => {
  const add = (name) => () =>
    school.registrar.call(guardiansApi.create, {
      studentId: school.student.id,
      name,
      relation: 'Parent',
      isPrimary: true,
    });
  await overlap('audit_log', add('Earlier'), add('Later'));
  expect((await school.student.call(studentsApi.profile)).guardians).toMatchObject([
    { name: 'Later', isPrimary: true },
    { name: 'Earlier', isPrimary: false },
  ]);
});

test('a score saved while its student changes section still counts', async () => {
  const { classmate, teacher, registrar, mathClass, molave } = school;
  const [enrollment] = (await classmate.call(studentsApi.profile)).enrollments;
  const changes = [{ studentId: classmate.id, quarter: 1, score: 8800 }];
  await overlap(
    'grades',
    () => teacher.call(gradesApi.save, { classId: mathClass.id, changes }),
    () => registrar.call(enrollmentsApi.update, { ...enrollment, sectionId: molave.id }),
  );
  expect(await registrar.call(gradesApi.ofStudent, { studentId: classmate.id })).toMatchObject([
    { subjectName: 'Mathematics', grades: [{ score: 8800 }] },
  ]);
});

test('a draft left in a quarter that its class no longer runs can’t be locked', async () => {
  const { admin, teacher, student, narra, musicClass } = school;
  await school.enterScores(musicClass, student, [80], { lock: false });
  const { revision, classes } = await admin.call(classesApi.ofSection, { sectionId: narra.id });
  await admin.call(classesApi.setForSection, {
    sectionId: narra.id,
    revision,
    classes: classes.map((one) => (one.id === musicClass.id ? { ...one, quarters: [2, 3] } : one)),
  });
  const locking = await teacher.send(gradesApi.lock, { classId: musicClass.id, quarter: 1 });
  expect(locking.body.code).toBe('quarterNotRun');
});

test('a class added while its year changes to three terms runs three', async () => {
  const { admin, year, molave, music } = school;
  await overlap(
    'classes',
    () => school.setClasses(molave, [music]),
    () => admin.call(yearsApi.update, { ...year, quarterCount: 3 }),
  );
  const { classes } = await admin.call(classesApi.ofSection, { sectionId: molave.id });
  expect(classes).toMatchObject([{ quarters: [1, 2, 3] }]);
});

test('a year added while the only other one is deleted becomes active', async () => {
  const { admin } = await emptySchool(talaan);
  const add = (label) =>
    admin.call(yearsApi.create, { label, startsOn: `${label}-01-01`, endsOn: `${label}-12-31` });
  const { id } = await add('2026');
  await overlap(
    'audit_log',
    () => admin.call(yearsApi.remove, { id }),
    () => add('2027'),
  );
  expect(await admin.call(yearsApi.list)).toMatchObject([{ label: '2027', active: true }]);
});

test('a new student sent again with another section is refused, not left in the first', async () => {
  const student = { id: randomUUID(), studentNo: 'twice', firstName: 'Sent', lastName: 'Twice' };
  const send = ({ id }) => school.registrar.send(studentsApi.create, { ...student, sectionId: id });
  const replies = [await send(school.narra), await send(school.narra), await send(school.molave)];
  expect(replies).toMatchObject([{ status: 200 }, { status: 200 }, { body: { code: 'alreadySaved' } }]);
});

import { accountsApi, authApi } from '@talaan/core/accounts/api';
import { auditApi } from '@talaan/core/audit/api';
import { gradesApi } from '@talaan/core/grades/api';
import { studentsApi } from '@talaan/core/students/api';
import { beforeEach, describe, expect, test } from 'vitest';

import { clearExpired } from '../src/accounts/clearExpired';
import { resetPassword, setPartner } from '../src/school/operator';
import { emptySchool } from './support/school';
import { testServer } from './support/server';

const DAY = 24 * 60;
const talaan = testServer();
let school, admin, student;
beforeEach(async () => {
  school = await emptySchool(talaan);
  admin = school.admin;
  student = await school.addStudent('Niña', 'Cruz', { studentNo: 'Ñ-001', email: 'nina@example.com' });
});

const signIn = (changes) => talaan.anonymous.send(authApi.signIn, { ...student.credentials, ...changes });
const statusOf = async (client) => (await client.send(authApi.me)).status;
const wrongPassword = { status: 401, body: { message: 'Incorrect ID or password' } };
const notOnPortal = { status: 403, body: { message: 'Your school is not on the portal' } };

describe('signing in', () => {
  test('ignores the case and outer spaces of the school code and login', async () => {
    const { body } = await signIn({ schoolCode: ` ${school.code.toLowerCase()} `, login: ' ñ-001 ' });
    expect(body).toMatchObject({ role: 'student', user: { name: 'Niña Cruz', passwordState: 'issued' } });
  });

  test('an unknown login and a deactivated account read as a wrong password', async () => {
    expect(await signIn({ password: 'wrong' })).toMatchObject(wrongPassword);
    expect(await signIn({ login: 'nobody' })).toMatchObject(wrongPassword);
    await admin.call(accountsApi.setActive, { id: student.user.id, active: false });
    expect(await signIn()).toMatchObject(wrongPassword);
    await admin.call(accountsApi.setActive, { id: student.user.id, active: true });
    expect([await statusOf(student), (await signIn()).status]).toEqual([401, 200]);
  });

  test('an unknown school reads as a non-partner, and a school’s leaving ends its sessions', async () => {
    expect(await signIn({ schoolCode: 'NOWHERE' })).toMatchObject(notOnPortal);
    await setPartner(talaan.database, school.code, false);
    expect(await signIn()).toMatchObject(notOnPortal);
    expect(await statusOf(student)).toBe(401);
  });

  test('ten failures hold that account for 15 minutes, and no other', async () => {
    const guesses = await Promise.all(Array.from({ length: 14 }, () => signIn({ password: 'wrong' })));
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
    expect([(await signIn()).status, (await signIn(admin.credentials)).status]).toEqual([429, 200]);
    talaan.passMinutes(15);
    expect((await signIn()).status).toBe(200);
  });
});

describe('a session', () => {
  test.each([
    ['student', { device: 'phone' }, 90 * DAY],
    ['student', { keepSignedIn: true }, 90 * DAY],
    ['student', {}, 120],
    ['admin', { device: 'phone' }, 14 * DAY],
    ['admin', { keepSignedIn: true }, 120],
  ])('of a %s with %j ends after %d idle minutes', async (who, options, minutes) => {
    const client = await school.signIn({ student, admin }[who].credentials, options);
    for (const [idle, status] of [
      [minutes - 1, 200],
      [minutes - 1, 200],
      [minutes, 401],
      [0, 401],
    ]) {
      talaan.passMinutes(idle);
      expect(await statusOf(client)).toBe(status);
    }
  });

  test('is cleared away once it has ended', async () => {
    await school.signIn(student.credentials, { device: 'phone' });
    talaan.passMinutes(121);
    await clearExpired({ database: talaan.database, clock: () => talaan.now });
    const left = await talaan.database.read(school.id, (db) =>
      db.selectFrom('sessions').select('userId').execute(),
    );
    expect(left).toEqual([{ userId: student.user.id }]);
  });

  test('ends at sign-out, and when the password changes elsewhere', async () => {
    const elsewhere = await school.signIn(student.credentials);
    await student.call(authApi.changePassword, {
      currentPassword: student.credentials.password,
      password: 'my own words',
    });
    expect([await statusOf(student), await statusOf(elsewhere)]).toEqual([200, 401]);
    await student.call(authApi.signOut);
    expect(await statusOf(student)).toBe(401);
  });

  test('can’t be used to guess its own password', async () => {
    const guess = () =>
      student.send(authApi.changePassword, { currentPassword: 'wrong', password: 'my own words' });
    for (let tries = 0; tries < 10; tries += 1) expect((await guess()).body.code).toBe('wrongPassword');
    expect((await guess()).status).toBe(429);
  });
});

describe('a password from the school', () => {
  test('lapses if unused for 30 days', async () => {
    const { password } = await admin.call(accountsApi.issueForStudent, { studentId: student.id });
    talaan.passMinutes(30 * DAY);
    expect(await signIn({ password })).toMatchObject(wrongPassword);
  });

  test('must be replaced from 7 days after its first use', async () => {
    const phone = await school.signIn(student.credentials, { device: 'phone' });
    talaan.passMinutes(7 * DAY - 1);
    expect((await phone.send(gradesApi.report)).status).toBe(200);
    talaan.passMinutes(1);
    expect((await phone.send(gradesApi.report)).body.code).toBe('passwordChangeRequired');
    await phone.call(authApi.changePassword, {
      currentPassword: student.credentials.password,
      password: 'my own words',
    });
    expect((await phone.send(gradesApi.report)).status).toBe(200);
  });

  test('ends the old sessions, tells the user who reset it, and is logged without the secret', async () => {
    const issued = await admin.call(accountsApi.issueForStudent, { studentId: student.id });
    expect(await statusOf(student)).toBe(401);
    const again = await school.signIn(issued);
    expect(again.user.notices).toMatchObject([{ kind: 'passwordReset', byName: 'admin' }]);

    const { entries } = await admin.call(auditApi.list);
    expect(entries[0]).toMatchObject({
      action: 'passwordReset',
      actorName: 'admin',
      studentName: 'Niña Cruz',
    });
    expect(JSON.stringify(entries)).not.toMatch(new RegExp(`${issued.password}|argon2`));
  });

  test('doesn’t let the admin who signs in with it hide the reset from the nurse', async () => {
    const { user } = await school.addStaff('nurse', ['nurse']);
    const noticesOf = async (client) => (await client.call(authApi.me)).notices.map(({ byName }) => byName);
    const issued = await admin.call(accountsApi.resetPassword, { id: user.id });
    const borrowed = await school.signIn(issued);
    const [notice] = borrowed.user.notices;
    await borrowed.call(authApi.changePassword, {
      currentPassword: issued.password,
      password: 'the admin’s own',
    });
    await borrowed.call(authApi.dismissNotice, notice);
    expect(await noticesOf(borrowed)).toEqual([]);

    const regain = async () =>
      school.signIn(await resetPassword(talaan.database, { code: school.code, login: 'nurse' }, talaan.now));
    const pass = async (days) => {
      talaan.passMinutes(days * DAY);
      await clearExpired({ database: talaan.database, clock: () => talaan.now });
    };
    await pass(119);
    const nurse = await regain();
    expect(await noticesOf(nurse)).toEqual([null, 'admin']);

    await nurse.call(authApi.changePassword, {
      currentPassword: nurse.credentials.password,
      password: 'the nurse’s own',
    });
    await nurse.call(authApi.dismissNotice, notice);
    await pass(121);
    expect(await noticesOf(await regain())).toEqual([null, null]);
  });
});

describe('a reset code', () => {
  const ask = (login = student.studentNo) =>
    talaan.anonymous.send(authApi.requestReset, { schoolCode: school.code, login });
  const confirm = (code, password = 'my own words') =>
    talaan.anonymous.send(authApi.confirmReset, { code, password });
  async function mailedCode() {
    await ask();
    await expect.poll(() => talaan.mails, { timeout: 20_000 }).toMatchObject([{ to: 'nina@example.com' }]);
    return talaan.mails.pop().text.match(/^\w{5}-\w{5}$/m)[0];
  }

  test('works once, however it is typed, and ends the account’s sessions', async () => {
    const code = await mailedCode();
    expect((await confirm(code, 'short')).body.fields).toEqual({ password: 'Use at least 8 characters' });
    const both = await Promise.all([
      confirm(` ${code.toLowerCase().replace('-', ' ')}`),
      confirm(code.replace('-', '')),
    ]);
    expect(both.map(({ status }) => status).sort()).toEqual([200, 400]);
    expect(await statusOf(student)).toBe(401);
    expect((await signIn({ password: 'my own words' })).body.user.passwordState).toBe('own');
  });

  test('lasts 15 minutes', async () => {
    const code = await mailedCode();
    talaan.passMinutes(15);
    expect((await confirm(code)).body.code).toBe('wrongResetCode');
  });

  test('stops working when staff change the e-mail, and the user is told', async () => {
    const code = await mailedCode();
    await admin.call(studentsApi.update, { ...student, email: 'new@example.com' });
    expect((await confirm(code)).status).toBe(400);
    expect((await student.call(authApi.me)).notices).toMatchObject([
      { kind: 'emailChanged', byName: 'admin' },
    ]);
  });

  test('is sent at most 3 times an hour and 10 a day, with the same reply as for nobody', async () => {
    const { body } = await ask('nobody');
    for (const total of [3, 6, 9, 10, 10]) {
      for (let tries = 0; tries < 5; tries += 1) expect(await ask()).toMatchObject({ status: 200, body });
      const waiting = async () =>
        (await talaan.database.ownerPool.query('select from graphile_worker.jobs')).rowCount;
      await expect.poll(waiting, { timeout: 20_000 }).toBe(0);
      expect(talaan.mails).toHaveLength(total);
      talaan.passMinutes(60);
    }
  });

  test('can’t be guessed at from one address', async () => {
    talaan.passMinutes(-DAY);
    for (let tries = 0; tries < 50; tries += 1) await confirm('AAAAA-AAAAA');
    expect((await confirm('AAAAA-AAAAA')).status).toBe(429);
  });
});

describe('roles', () => {
  const setRoles = async ({ user }, roles) => {
    const account = (await admin.call(accountsApi.list)).find(({ id }) => id === user.id);
    return admin.send(accountsApi.update, { ...account, roles });
  };

  test('a change takes effect at the next request', async () => {
    const clerk = await school.addStaff('clerk', ['teacher']);
    await setRoles(clerk, ['teacher', 'admin']);
    expect((await clerk.send(accountsApi.list)).status).toBe(200);
    await setRoles(clerk, ['gate']);
    expect((await clerk.send(studentsApi.search)).status).toBe(403);
  });

  test('an admin can’t give themselves the nurse or counselor role', async () => {
    for (const role of ['nurse', 'counselor'])
      expect((await setRoles(admin, ['admin', role])).body.code).toBe('ownPrivateRole');
  });

  test('the last active admin stays, even when two step down at once', async () => {
    expect((await setRoles(admin, ['teacher'])).body.code).toBe('lastAdmin');
    const admins = [admin, await school.addStaff('second', ['admin'])];
    const replies = await Promise.all(
      admins.map((one) => one.send(accountsApi.setActive, { id: one.user.id, active: false })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test('usernames and student IDs share one namespace', async () => {
    const staff = await admin.send(accountsApi.create, { name: 'X', login: 'ñ-001', roles: ['teacher'] });
    const pupil = await admin.send(studentsApi.create, {
      studentNo: 'ADMIN',
      firstName: 'X',
      lastName: 'Y',
      issueAccount: false,
    });
    expect([staff, pupil].map(({ body }) => Object.keys(body.fields))).toEqual([['login'], ['studentNo']]);
  });
});

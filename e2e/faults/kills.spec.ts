import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';

import { sumOf } from '@talaan/core/common/numbers';
import { feesApi } from '@talaan/core/fees/api';
import { paymentsApi } from '@talaan/core/fees/records';
import { gradesApi } from '@talaan/core/grades/api';
import { openDatabase } from '@talaan/server/db/database';
import { sql } from 'kysely';

import { expect, on, test } from './support/test';

const KILLS = 20;
const CLASS_SIZE = 40;

/**
 * Sends saves numbered from 1, and sends again one that got no answer, as the app does.
 * `stored` reads what they have left in one snapshot, and `after(count)` is what that many should leave.
 */
function clerk(who, endpoint, { request, stored, after }) {
  let answered = 0;
  let unanswered;
  return {
    count: () => answered,
    async save(server) {
      await on(server, who).call(endpoint, (unanswered ??= request(answered + 1)));
      [answered, unanswered] = [answered + 1, undefined];
    },
    async check(db) {
      const allowed = unanswered ? [after(answered), after(answered + 1)] : [after(answered)];
      expect(allowed).toContainEqual((await stored.execute(db)).rows[0]);
    },
  };
}

const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);

/** The nth payment is of n centavos. */
function paying({ cashier }, { id: studentId }) {
  const amountsIn = (table) =>
    sql`array(select amount::int from ${sql.table(table)} where student_id = ${studentId} order by 1)`;
  return clerk(cashier, paymentsApi.create, {
    request: (amount) => ({ id: randomUUID(), studentId, amount }),
    stored: sql`select ${amountsIn('payments')} as payments, ${amountsIn('payment_shares')} as shares,
      array(select (new_values ->> 'amount')::int from audit_log
        where kind = 'payments' and student_id = ${studentId} and actor_id = ${cashier.user.id} order by 1) as logged`,
    after: (count) => ({ payments: upTo(count), shares: upTo(count), logged: upTo(count) }),
  });
}

/** The nth save gives everyone n hundredths. */
function grading({ teacher }, { id: classId }, students) {
  const cells = students.map(({ id }) => ({ studentId: id, quarter: 1 }));
  const ofClass = sql`subject_id = (select subject_id from classes where id = ${classId})`;
  return clerk(teacher, gradesApi.save, {
    request: (score) => ({
      classId,
      changes: cells.map((cell) => ({ ...cell, score, was: score - 1 || null })),
    }),
    stored: sql`select array(select score from grades where ${ofClass}) as scores,
      array(select count(*)::int from audit_log, jsonb_to_record(new_values) as grade (subject_id uuid, score int)
        where kind = 'grades' and ${ofClass} and actor_id = ${teacher.user.id} group by score) as logged`,
    after: (count) => ({ scores: cells.map(() => count), logged: Array(count).fill(CLASS_SIZE) }),
  });
}

test('through 20 kills, every answered payment and class save is there once, whole and logged', async ({
  site,
  afterwards,
}) => {
  test.slow();
  let server = await site.start();
  const school = await site.addSchool(server);
  const students = [school.student, school.classmate];
  while (students.length < CLASS_SIZE)
    students.push(
      await school.addStudent('Juan', 'Santos', { sectionId: school.narra.id, issueAccount: false }),
    );
  const cashiers = students.slice(0, 3).map((student) => paying(school, student));
  const clerks = [
    ...cashiers,
    ...[school.mathClass, school.musicClass].map((one) => grading(school, one, students)),
  ];

  const database = await openDatabase(site.url);
  afterwards(database.close);
  const saveOnce = () => Promise.all(clerks.map(({ save }) => save(server)));
  const checkAll = () => database.read(school.id, (db) => Promise.all(clerks.map(({ check }) => check(db))));
  async function saveUntilCutOff({ save }) {
    for (;;) await save(server);
  }

  for (let kill = 0; kill < KILLS; kill++) {
    await saveOnce();
    const saving = Promise.allSettled(clerks.map(saveUntilCutOff));
    await pause(5 + kill * 4);
    await server.stop('SIGKILL');
    // A lost connection is a TypeError, and a refusal is not.
    for (const { reason } of await saving) expect(reason).toBeInstanceOf(TypeError);
    await checkAll();
    server = await site.start();
  }
  await saveOnce();
  await checkAll();

  const accounts = await Promise.all(
    students.map(({ id }) => on(server, school.cashier).call(feesApi.account, { studentId: id })),
  );
  const serials = accounts.flatMap(({ payments }) =>
    payments.map(({ receiptNo }) => Number(/\d+$/.exec(receiptNo))),
  );
  expect(serials.sort((one, other) => one - other)).toEqual(upTo(sumOf(cashiers, ({ count }) => count())));
});

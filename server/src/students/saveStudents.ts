import type { StudentFields } from '@talaan/core/students/api';
import { fullName, searchTextOf } from '@talaan/core/students/names';
import { sql } from 'kysely';

import { afterEmailChange, loginKeyOf, type Actor } from '../accounts/queries';
import { fromNewRow, insertMany } from '../db/bulk';
import type { Db } from '../db/tables';

/** Adds or replaces students, and keeps their accounts' login, name and e-mail the same as their records'. */
export async function saveStudents(db: Db, students: (StudentFields & { id: string })[], by: Actor) {
  const rows = students.map((student) => ({ ...student, searchText: searchTextOf(student) }));
  if (!rows[0]) return [];

  const columns = Object.keys(rows[0]).filter((column) => column !== 'id');
  const saved = await insertMany(db, 'students', rows)
    .onConflict((conflict) => conflict.columns(['schoolId', 'id']).doUpdateSet(fromNewRow(columns)))
    .returningAll()
    .execute();

  const emails = new Map(saved.map(({ id, email }) => [id, email]));
  const issuedAccounts = await db
    .selectFrom('users')
    .innerJoin('credentials', 'credentials.userId', 'users.id')
    .select(['id', 'studentId', 'email'])
    .where(sql<boolean>`student_id = any (${[...emails.keys()]})`)
    .$narrowType<{ studentId: string }>()
    .execute();
  const readdressed = issuedAccounts.filter(({ studentId, email }) => email !== emails.get(studentId));

  const accounts = saved.map((student) => ({
    studentId: student.id,
    login: student.studentNo,
    loginKey: loginKeyOf(student.studentNo),
    name: fullName(student),
    email: student.email,
    roles: ['student' as const],
  }));
  await insertMany(db, 'users', accounts)
    .onConflict((conflict) =>
      conflict
        .columns(['schoolId', 'studentId'])
        .doUpdateSet(fromNewRow(['login', 'loginKey', 'name', 'email'])),
    )
    .execute();
  // Only now are the accounts held, so that no code for an old address is made after this.
  await afterEmailChange(
    db,
    readdressed.map(({ id }) => id),
    by,
  );
  return saved;
}

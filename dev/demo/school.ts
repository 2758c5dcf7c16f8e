import { randomUUID } from 'node:crypto';

import { hashPassword } from '@talaan/server/accounts/secrets';
import type { Database } from '@talaan/server/db/database';
import type { Db } from '@talaan/server/db/tables';
import { enrollStudents } from '@talaan/server/students/enrollments';
import { sql } from 'kysely';

import logins from '../logins.json' with { type: 'json' };
import { SECTION_SIZE, seedStaff, seedStudents } from './people';
import { seededRandom } from './random';
import { recordSeeders } from './records';
import { seedStructure, SUBJECT_COUNT } from './structure';

export const DEMO_PASSWORD = logins[0]!.password;

export interface SchoolPlan {
  code: string;
  name: string;
  partner: boolean;
  studentCount: number;
  /** The active year, and the complete ones before it. */
  yearCount: number;
  /** Records run up to this day. */
  today: string;
}

async function seedFrame(db: Db, { code, name, partner, studentCount, yearCount, today }: SchoolPlan) {
  const random = seededRandom(studentCount + code.length);
  const cohorts = Math.ceil(studentCount / SECTION_SIZE);

  await db.insertInto('schools').values({ code, name, partner }).execute();
  const { staffIds, teacherIds } = await seedStaff(db, random, Math.ceil(cohorts / 3) * SUBJECT_COUNT);
  const { years, subjects, sections } = await seedStructure(db, { today, yearCount, cohorts, teacherIds });
  const students = await seedStudents(db, random, studentCount, Number(years[0]!.startsOn.slice(0, 4)));
  await sql`insert into credentials (user_id, password_hash) select id, ${await hashPassword(DEMO_PASSWORD)} from users`.execute(
    db,
  );

  const enrollments = [];
  for (const section of sections) {
    const year = years.find(({ id }) => id === section.yearId)!;
    const members = students.slice(section.cohort * SECTION_SIZE, (section.cohort + 1) * SECTION_SIZE);
    const rows = await enrollStudents(
      db,
      members.map(({ id }) => ({ studentId: id, yearId: year.id, sectionId: section.id, enteredOn: null })),
    );
    enrollments.push(
      ...rows.map(({ id, studentId }) => ({
        id,
        year,
        section,
        student: members.find((one) => one.id === studentId)!,
      })),
    );
  }
  await db
    .updateTable('enrollments')
    .set({ status: 'completed' })
    .where('yearId', '<>', years[0]!.id)
    .execute();

  /** `featured` is the student of logins.json, and `years[0]` the active year. */
  return { today, staffIds, years, subjects, sections, students, enrollments, featured: students[0]! };
}

export type DemoSchool = Awaited<ReturnType<typeof seedFrame>>;

export async function seedSchool(database: Database, plan: SchoolPlan) {
  const id = randomUUID();
  return database.write(id, null, async (db) => {
    const school = await seedFrame(db, plan);
    for (const [role, seedRecords] of recordSeeders) {
      await sql`select set_config('app.actor_id', ${school.staffIds[role]}, true)`.execute(db);
      await seedRecords(db, school, seededRandom(plan.studentCount));
    }
    return { id, ...plan, ...school };
  });
}

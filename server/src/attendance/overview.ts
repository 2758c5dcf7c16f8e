import { sql, type Expression } from 'kysely';

import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { coversSection } from '../http/reach';
import type { Call } from '../http/route';
import { appliesToSection, fallsWithin } from './noClassDays';

export const findYearOf = prepared<{ date: string }>()((db, arg) =>
  db
    .selectFrom('yearSpans')
    .innerJoin('schoolYears', 'schoolYears.id', 'yearSpans.yearId')
    .select(['id', 'startsOn', 'endsOn'])
    .where(sql<boolean>`${arg('date')} between first_day and last_day`),
);

export function sectionsOn(db: Db, date: string) {
  return db
    .selectFrom('sections')
    .select([
      'sections.id as sectionId',
      'sections.name as sectionName',
      'gradeLevel',
      sql<
        string | null
      >`(select min(reason) from no_class_days where ${fallsWithin(date)} and ${appliesToSection})`.as(
        'noClassReason',
      ),
    ]);
}

/** Who was in which section on a date, each with that day's record if they have one. */
export function studentsOn(db: Db, date: Expression<string> | string) {
  return db
    .selectFrom('sectionStays as stay')
    .leftJoin('attendanceDays as day', (join) =>
      join.onRef('day.studentId', '=', 'stay.studentId').on('day.date', '=', date),
    )
    .where(sql<boolean>`${date} between stay.first_day and stay.last_day`);
}

export async function readProgress(call: Call, date: string) {
  const { db } = call;
  const [year] = await findYearOf(db, { date });
  if (!year || date < year.startsOn) return { date, inSession: false, sections: [] };

  const counts = studentsOn(db, date)
    .select([
      'stay.sectionId',
      sql<number>`count(*)`.as('expected'),
      sql<number>`count(day.status)`.as('marked'),
      sql<number>`count(*) filter (where day.status = 'excused')`.as('excused'),
      sql<number>`count(*) filter (where day.status = 'absent')`.as('absent'),
    ])
    .where('stay.yearId', '=', year.id)
    .where((eb) => coversSection(call, eb.ref('stay.sectionId')))
    .groupBy('stay.sectionId');
  const sections = await sectionsOn(db, date)
    .innerJoin(counts.as('counts'), 'counts.sectionId', 'sections.id')
    .leftJoin('users as adviser', 'adviser.id', 'sections.adviserId')
    .select(['adviserId', 'adviser.name as adviserName', 'expected', 'marked', 'excused', 'absent'])
    .orderBy('gradeLevel')
    .orderBy('sections.name')
    .execute();
  return { date, inSession: date <= year.endsOn, sections };
}

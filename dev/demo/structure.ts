import { randomUUID } from 'node:crypto';

import { shiftDate } from '@talaan/core/common/calendar';
import type { GradeLevel } from '@talaan/core/school/levels';
import { insertMany } from '@talaan/server/db/bulk';
import type { Db } from '@talaan/server/db/tables';
import { lightFormat } from 'date-fns/lightFormat';
import { nextMonday } from 'date-fns/nextMonday';

const curriculum = [
  ['MATH', 'Mathematics', 300],
  ['ENG', 'English', 300],
  ['FIL', 'Filipino', 300],
  ['SCI', 'Science', 300],
  ['AP', 'Araling Panlipunan', 200],
  ['TLE', 'Technology and Livelihood Education', 200],
  ['MAPEH', 'MAPEH', 200],
  ['VE', 'Values Education', 100],
] as const;
export const SUBJECT_COUNT = curriculum.length;

const trees = [
  'Narra',
  'Molave',
  'Acacia',
  'Yakal',
  'Kamagong',
  'Banaba',
  'Ipil',
  'Talisay',
  'Apitong',
  'Lauan',
  'Tindalo',
  'Balete',
  'Almaciga',
];

/** The year that is under way on that day, or one before it. In the summer break, the last one runs on. */
function yearOf(today: string, yearsAgo: number) {
  const opening = (year: number) => lightFormat(nextMonday(new Date(year, 5, 6)), 'yyyy-MM-dd');
  const calendarYear = Number(today.slice(0, 4));
  const from = calendarYear - (today < shiftDate(opening(calendarYear), 14) ? 1 : 0) - yearsAgo;
  const closing = `${from + 1}-03-31`;
  return {
    id: randomUUID(),
    label: `${from}-${from + 1}`,
    startsOn: opening(from),
    endsOn: yearsAgo === 0 && today > closing ? shiftDate(today, 7) : closing,
    quarterCount: 4 as const,
    finalDecimals: 2 as const,
    active: yearsAgo === 0,
  };
}

/** A cohort is the students who move up together. The first is Grade 10 Narra, which the first teacher advises. */
export async function seedStructure(
  db: Db,
  plan: { today: string; yearCount: number; cohorts: number; teacherIds: string[] },
) {
  const teacherAt = (index: number) => plan.teacherIds[index % plan.teacherIds.length]!;
  const years = Array.from({ length: plan.yearCount }, (_, yearsAgo) => yearOf(plan.today, yearsAgo));
  const subjects = curriculum.map(([code, name, units]) => ({ id: randomUUID(), code, name, units }));

  const sections = years.flatMap((year, yearsAgo) =>
    Array.from({ length: plan.cohorts }, (_, cohort) => ({ cohort, level: 10 - (cohort % 4) - yearsAgo }))
      .filter(({ level }) => level >= 7)
      .map(({ cohort, level }) => ({
        cohort,
        level,
        id: randomUUID(),
        yearId: year.id,
        gradeLevel: `Grade ${level}` as GradeLevel,
        name: trees[cohort % trees.length]!,
        adviserId: teacherAt(cohort),
      })),
  );
  const classes = sections.flatMap(({ id: sectionId, cohort }) =>
    subjects.map(({ id: subjectId, units }, index) => ({
      sectionId,
      subjectId,
      units,
      quarters: [1, 2, 3, 4],
      teacherId: teacherAt(Math.floor(cohort / 3) * SUBJECT_COUNT + index),
    })),
  );

  await insertMany(db, 'schoolYears', years).execute();
  await insertMany(db, 'subjects', subjects).execute();
  await insertMany(
    db,
    'sections',
    sections.map(({ cohort, level, ...section }) => section),
  ).execute();
  await insertMany(db, 'classes', classes).execute();
  return { years, subjects, sections };
}

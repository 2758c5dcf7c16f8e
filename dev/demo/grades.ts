import { daysBetween } from '@talaan/core/common/calendar';
import { insertMany } from '@talaan/server/db/bulk';

import type { RecordSeeder } from './records';

export const seedGrades: RecordSeeder = async (
  db,
  { today, enrollments, subjects, featured, staffIds },
  random,
) => {
  const grades = enrollments.flatMap(({ id: enrollmentId, student, year, section }) => {
    const elapsed = daysBetween(year.startsOn, today) / daysBetween(year.startsOn, year.endsOn);
    const lockedQuarters = Math.min(4, Math.max(1, Math.floor(4 * elapsed)));
    const ability = student === featured ? 87 : random.around(84, 12);

    return subjects.flatMap(({ id: subjectId, code }) => {
      const talent = random.around(ability, 5);
      const hasDraft = ['MATH', 'ENG'].includes(code) && section.cohort < 2 && random.chance(0.92);
      return [1, 2, 3, 4].slice(0, lockedQuarters + Number(hasDraft)).map((quarter) => {
        const stumbled = student === featured && year.active && code === 'MATH' && quarter === 1;
        const locked = quarter <= lockedQuarters;
        return {
          enrollmentId,
          studentId: student.id,
          subjectId,
          quarter,
          score: 100 * (stumbled ? 73 : Math.min(99, Math.round(random.around(talent + quarter * 0.8, 3)))),
          locked,
          lockedBy: locked ? staffIds.registrar : null,
          lockedAt: locked ? (year.active ? today : year.endsOn) : null,
        };
      });
    });
  });
  await insertMany(db, 'grades', grades).execute();
};

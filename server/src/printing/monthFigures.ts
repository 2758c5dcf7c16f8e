import { LONG_ABSENCE_DAYS, schoolDaysOf, summaryOf } from '@talaan/core/attendance/rules';
import { datesOfMonth, isWeekend } from '@talaan/core/common/calendar';
import { divideHalfUp } from '@talaan/core/common/numbers';

import { readSectionMonth } from '../attendance/readers';
import type { Db } from '../db/tables';

/** A section's month: its dates, and each student with the days that count and their coming or going. */
export async function readMonth(db: Db, sectionId: string, yearId: string, month: string) {
  const [stayed, leavers] = await Promise.all([
    readSectionMonth(db, sectionId, month),
    db
      .selectFrom('enrollments')
      .select(['studentId', 'status', 'leftOn'])
      .where('yearId', '=', yearId)
      .where('leftOn', 'is not', null)
      .execute(),
  ]);
  const students = stayed.map(({ attendance, stays, ...student }) => {
    const { firstDay } = stays[0]!;
    const { lastDay } = stays.at(-1)!;
    const leftOn = lastDay.startsWith(month) ? lastDay : null;
    const leaver = leavers.find((one) => one.studentId === student.studentId && one.leftOn === leftOn);
    return {
      ...student,
      days: schoolDaysOf(attendance),
      summary: summaryOf(attendance),
      joinedOn: firstDay.startsWith(month) ? firstDay : null,
      left: leftOn && { on: leftOn, as: leaver?.status ?? ('movedSection' as const) },
    };
  });
  const classDays = new Set(students.flatMap(({ days }) => days.map(({ date }) => date)));
  const dates = datesOfMonth(month).filter((date) => !isWeekend(date) || classDays.has(date));
  return { students, dates, classDays };
}

export type Month = Awaited<ReturnType<typeof readMonth>>;

/** The totals of some of the month's students. */
export function figuresOf(students: Month['students'], { classDays }: Month) {
  const days = students.flatMap((student) => student.days);
  const summary = summaryOf({ days, noClassDays: [] });
  const count = (counts: (student: Month['students'][number]) => unknown) => students.filter(counts).length;
  const leftAs = (way: string) => count(({ left }) => left && left.as === way);
  const longAbsence = 'x'.repeat(LONG_ABSENCE_DAYS);
  return {
    summary,
    attendedOn(date: string) {
      const { present, late } = summaryOf({ days: days.filter((day) => day.date === date), noClassDays: [] });
      return present + late;
    },
    joined: count(({ joinedOn }) => joinedOn),
    dropped: leftAs('dropped'),
    transferred: leftAs('transferred'),
    movedSection: leftAs('movedSection'),
    registered: count(({ left }) => !left),
    longAbsent: count((one) =>
      one.days
        .map(({ status }) => (status === 'absent' ? 'x' : ' '))
        .join('')
        .includes(longAbsence),
    ),
    dailyAverage: classDays.size
      ? divideHalfUp(100 * (summary.present + summary.late), classDays.size) / 100
      : 0,
  };
}

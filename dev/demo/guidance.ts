import { shiftDate } from '@talaan/core/common/calendar';
import { insertMany } from '@talaan/server/db/bulk';

import { someWeekday, weekdayBy } from './days';
import type { RecordSeeder } from './records';

const times = ['08:30', '09:30', '10:30', '13:00', '14:00', '15:30'];

const careerTalk = {
  notes:
    'We talked about senior high strands. You lean toward STEM; list three courses that interest you before we meet again.',
  sharedWithStudent: true,
};
const checkIn = {
  notes: 'Worried about a parent working abroad. Check in again next month.',
  sharedWithStudent: false,
};
const outcomes = [
  careerTalk,
  checkIn,
  { notes: 'Study plan: 30 minutes of review each evening, phone in another room.', sharedWithStudent: true },
  { notes: 'Routine interview. Settling in well; no follow-up needed.', sharedWithStudent: false },
  { status: 'no_show' as const },
];

const messages = [
  'I would like help choosing a strand for senior high.',
  'Gusto ko po sanang pag-usapan ang grades ko sa Math.',
  null,
];

export const seedGuidance: RecordSeeder = async (
  db,
  { today, students, enrollments, featured, staffIds },
  random,
) => {
  const session = (studentId: string, date: string) => ({
    studentId,
    date,
    time: random.pick(times),
    counselorId: staffIds.counselor,
    status: 'scheduled' as const,
    message: null,
    notes: null,
    sharedWithStudent: false,
  });
  const soon = () => weekdayBy(shiftDate(today, random.between(3, 12)));

  const held = enrollments.flatMap(({ student, year }) =>
    (student === featured ? [careerTalk, checkIn] : outcomes.filter(() => random.chance(0.2))).map(
      (outcome) => ({
        ...session(student.id, someWeekday(random, year, shiftDate(today, -1))),
        status: 'completed' as const,
        ...outcome,
      }),
    ),
  );
  const scheduled = students
    .filter((_, index) => index % 53 === 0)
    .map(({ id }, index) => session(id, index % 2 && index < 8 ? today : soon()));
  const requested = students
    .filter((_, index) => index % 83 === 7)
    .map(({ id }, index) => ({
      ...session(id, soon()),
      status: 'requested' as const,
      counselorId: null,
      message: messages[index % messages.length],
    }));
  await insertMany(db, 'guidanceSessions', [...held, ...scheduled, ...requested]).execute();
};

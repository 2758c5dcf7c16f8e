import { shiftDate } from '@talaan/core/common/calendar';
import { usualDueDate } from '@talaan/core/library/rules';
import { insertMany } from '@talaan/server/db/bulk';

import { someWeekday, weekdayBy } from './days';
import type { RecordSeeder } from './records';

const titles = [
  'Noli Me Tangere',
  'El Filibusterismo',
  'Florante at Laura',
  'Ibong Adarna',
  'Dekada ’70',
  'Mga Ibong Mandaragit',
  'The Woman Who Had Two Navels',
  'America Is in the Heart',
  'The Little Prince',
  'To Kill a Mockingbird',
  'A Brief History of Time',
  'Philippine Folk Literature: The Legends',
  'Conceptual Physics',
];

const book = (shelfPlace: number) => ({
  accessionNo: String(10_001 + shelfPlace).padStart(6, '0'),
  bookTitle: titles[shelfPlace % titles.length]!,
});

export const seedLibrary: RecordSeeder = async (db, { today, students, enrollments, featured }, random) => {
  const lentOn = (borrowedAt: string) => ({ borrowedAt, dueAt: usualDueDate(borrowedAt) });

  const open = students
    .flatMap((student) => {
      const daysAgo = student === featured ? [11, 2] : random.chance(0.2) ? [random.between(0, 10)] : [];
      return daysAgo.map((days) => ({
        studentId: student.id,
        ...lentOn(weekdayBy(shiftDate(today, -days))),
      }));
    })
    .map((loan, index) => ({ ...loan, ...book(index), returnedAt: null }));

  const returned = enrollments
    .flatMap(({ student, year }) =>
      Array.from({ length: student === featured ? 4 : random.between(0, 8) }, () => ({
        studentId: student.id,
        ...lentOn(someWeekday(random, year, shiftDate(today, -10))),
      })),
    )
    .map((loan, index) => ({
      ...loan,
      ...book(open.length + index),
      returnedAt: weekdayBy(shiftDate(loan.borrowedAt, random.between(3, 9))),
    }));

  await insertMany(db, 'loans', [...open, ...returned]).execute();
};

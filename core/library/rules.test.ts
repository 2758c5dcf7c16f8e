import fc from 'fast-check';
import { expect, test } from 'vitest';

import { bySection, daysOverdue } from './rules';

const dayNumbered = (number) => new Date(Date.UTC(2026, 0, number)).toISOString().slice(0, 10);

test('an open loan is overdue by the days since its due date, and a returned one never', () => {
  const day = fc.integer({ min: 1, max: 1200 });
  fc.assert(
    fc.property(day, day, (due, now) => {
      const [dueAt, today] = [dayNumbered(due), dayNumbered(now)];
      expect(daysOverdue({ dueAt, returnedAt: null }, today)).toBe(Math.max(0, now - due));
      expect(daysOverdue({ dueAt, returnedAt: today }, today)).toBe(0);
    }),
  );
});

test('loans are grouped by section in the order of grade levels, with the unenrolled last', () => {
  const loans = [null, 'Grade 10', 'Grade 7', 'Grade 10', 'Kindergarten'].map((gradeLevel, id) => ({
    id,
    student: { placement: gradeLevel && { gradeLevel, sectionName: 'Narra' } },
  }));
  expect(bySection(loans).map((group) => group.loans.map(({ id }) => id))).toEqual([[4], [2], [1, 3], [0]]);
});

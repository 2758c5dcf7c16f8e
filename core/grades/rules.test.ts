import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatFinal, gradeReportOf, standingOf } from './rules';

const decimals = { quarterCount: 4, finalDecimals: 2 };
const whole = { quarterCount: 4, finalDecimals: 0 };

const subject = (scores, units = 1, quarters = [1, 2, 3, 4]) => ({
  subjectName: 'Subject',
  units: units * 100,
  quarters,
  locked: scores.map((score, index) => ({ quarter: quarters[index], score: Math.round(score * 100) })),
});

test.each([
  [[75, 75, 75, 74], decimals, '74.75', 'failed'],
  [[78.6, 79.8, 77.7, 63.9], decimals, '75.00', 'passed'],
  [[0, 80, 80, 80], decimals, '60.00', 'failed'],
  [[80, 89, 86, 84], whole, '85', 'passed'],
  [[74, 75, 74, 75], whole, '75', 'passed'],
])('the final of %j', (scores, scheme, shown, remark) => {
  const standing = standingOf(subject(scores), scheme);
  expect([formatFinal(standing.final, scheme), standing.remark]).toEqual([shown, remark]);
});

test('a class needs only the quarters that it runs', () => {
  expect(standingOf(subject([86, 87], 1, [3, 4]), whole)).toMatchObject({
    final: 8700,
    scores: [null, null, 8600, 8700],
  });
  expect(standingOf(subject([80, 81, 83], 1, [1, 2, 3]), { ...decimals, quarterCount: 3 }).final).toBe(8133);
});

test('with one quarter left, a subject shows the score that would pass it', () => {
  expect(standingOf(subject([70, 72, 74]), decimals)).toMatchObject({
    remark: 'incomplete',
    final: null,
    toPass: { quarter: 4, score: 8400 },
  });
  expect(standingOf(subject([70, 72, 74]), whole).toPass.score).toBe(8200);
  expect(standingOf(subject([60, 60, 60]), decimals).toPass).toEqual({ quarter: 4, score: null });
  expect(standingOf(subject([75, 75, 75]), decimals).toPass).toBeNull();
});

test('the GPA weighs finals by units', () => {
  const report = gradeReportOf([subject([80, 80, 80, 80], 3), subject([90, 90, 90, 90])], decimals);
  expect(report).toMatchObject({ gpa: 8250, complete: true });
});

test('the GPA so far and the chart leave out what has no locked score', () => {
  expect(gradeReportOf([subject([80, 84], 3), subject([90]), subject([])], decimals)).toMatchObject({
    gpa: 8400,
    complete: false,
    quarterAverages: [8250, 8400, null, null],
  });
  expect(gradeReportOf([subject([])], decimals).gpa).toBeNull();
});

test('the four parts of MAPEH weigh as one subject', () => {
  const parts = [80, 84, 88, 92].map((score) => subject([score], 0.25));
  expect(gradeReportOf([...parts, subject([90])], decimals).gpa).toBe(8800);
});

const score = fc.integer({ min: 5500, max: 10_000 }).map((hundredths) => hundredths / 100);
const scheme = fc.constantFrom(decimals, whole);

test('the score to pass is the lowest whole one that does', () => {
  fc.assert(
    fc.property(fc.tuple(score, score, score), scheme, (scores, rounding) => {
      const passes = (last) => standingOf(subject([...scores, last]), rounding).remark === 'passed';
      const lowest = Array.from({ length: 101 }, (_, last) => last).find(passes);
      const expected =
        lowest <= 75 ? null : { quarter: 4, score: lowest === undefined ? null : lowest * 100 };
      expect(standingOf(subject(scores), rounding).toPass).toEqual(expected);
    }),
  );
});

test('the GPA is the exact weighted mean of the finals as shown', () => {
  const subjects = fc.array(fc.tuple(fc.tuple(score, score, score, score), fc.integer({ min: 1, max: 6 })), {
    minLength: 1,
  });
  fc.assert(
    fc.property(subjects, (taken) => {
      const report = gradeReportOf(
        taken.map(([scores, units]) => subject(scores, units)),
        decimals,
      );
      const units = report.subjects.reduce((sum, one) => sum + BigInt(one.units), 0n);
      const points = report.subjects.reduce((sum, one) => sum + BigInt(one.units) * BigInt(one.final), 0n);
      expect(BigInt(report.gpa)).toBe((2n * points + units) / (2n * units));
    }),
  );
});

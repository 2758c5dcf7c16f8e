import fc from 'fast-check';
import { expect, test } from 'vitest';

import { ageCategories, bmiOf, bmiValue } from './bmi';

const unknownChild = { birthDate: null, sex: null };
/** At 100 cm, the weight in kilograms is the BMI. */
const at = (bmi, date, child) => bmiOf({ height: 10_000, weight: Math.round(bmi * 100), date }, child);

test('160 cm and 64 kg is 25.0, overweight', () => {
  expect(bmiOf({ height: 16_000, weight: 6400, date: '2026-11-27' }, unknownChild)).toEqual({
    value: 250,
    category: 'overweight',
    forAge: null,
    isAdult: false,
  });
});

test.each([
  [18.44, 'underweight'],
  [18.45, 'normal'],
  [24.94, 'normal'],
  [24.95, 'overweight'],
  [29.94, 'overweight'],
  [29.95, 'obese'],
])('the adult scale judges %s as it is shown', (bmi, category) => {
  expect(at(bmi, '2026-11-27', unknownChild).category).toBe(category);
});

test.each([
  // On a boy's tenth birthday the limits are 12.78, 13.74, 18.48 and 21.40.
  ['male', 10, 12.7, 'severelyWasted'],
  ['male', 10, 12.8, 'wasted'],
  ['male', 10, 13.7, 'wasted'],
  ['male', 10, 13.8, 'normal'],
  ['male', 10, 18.5, 'overweight'],
  ['male', 10, 21.4, 'overweight'],
  ['male', 10, 21.5, 'obese'],
  // Each of these is exactly on a limit.
  ['female', 17, 14.7, 'wasted'],
  ['female', 6, 12.7, 'normal'],
  ['female', 17, 24.5, 'normal'],
])('a %s of %s with a BMI of %s is %s', (sex, age, bmi, forAge) => {
  expect(at(bmi, `${2000 + age}-03-04`, { sex, birthDate: '2000-03-04' }).forAge).toBe(forAge);
});

test('limits are interpolated between birthdays', () => {
  // Halfway from 19.95 at twelve to 20.83 at thirteen is 20.39.
  const boy = { sex: 'male', birthDate: '2014-01-01' };
  expect([20.3, 20.4].map((bmi) => at(bmi, '2026-07-02', boy).forAge)).toEqual(['normal', 'overweight']);
});

test('the category for age runs from the fifth birthday until the nineteenth, also for a leap-day child', () => {
  const girl = { sex: 'female', birthDate: '2008-02-29' };
  expect(
    ['2013-02-27', '2013-02-28', '2027-02-27', '2027-02-28'].map((date) => at(16.6, date, girl)),
  ).toMatchObject([
    { forAge: null, isAdult: false },
    { forAge: 'normal', category: 'underweight' },
    { forAge: 'normal', isAdult: false },
    { forAge: null, isAdult: true },
  ]);
});

const height = fc.integer({ min: 5000, max: 25_000 });
const weight = fc.integer({ min: 500, max: 30_000 });

test('the BMI is the exact quotient, rounded half up', () => {
  fc.assert(
    fc.property(fc.record({ height, weight }), (measure) => {
      const squared = BigInt(measure.height) ** 2n;
      expect(BigInt(bmiValue(measure))).toBe(
        (BigInt(measure.weight) * 20_000_000n + squared) / (2n * squared),
      );
    }),
  );
});

test('at any school age, more weight never gives a lower category', () => {
  const day = fc.date({ min: new Date('2015-03-04'), max: new Date('2029-03-03'), noInvalidDate: true });
  const bmi = fc.integer({ min: 100, max: 320 });
  fc.assert(
    fc.property(day, fc.constantFrom('male', 'female'), bmi, (instant, sex, tenths) => {
      const [lighter, heavier] = [tenths, tenths + 5].map((value) =>
        ageCategories.indexOf(
          at(value / 10, instant.toISOString().slice(0, 10), { sex, birthDate: '2010-03-04' }).forAge,
        ),
      );
      expect(lighter).toBeGreaterThanOrEqual(0);
      expect([0, 1]).toContain(heavier - lighter);
    }),
  );
});

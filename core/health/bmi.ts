import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { divideHalfUp } from '../common/numbers';
import type { Student } from '../students/api';
import { ADULT_AGE, bmiLimits, YOUNGEST_AGE } from './growthReference';

export const adultCategories = ['underweight', 'normal', 'overweight', 'obese'] as const;
export const ageCategories = ['severelyWasted', 'wasted', 'normal', 'overweight', 'obese'] as const;
type AdultCategory = (typeof adultCategories)[number];
type AgeCategory = (typeof ageCategories)[number];
export type BmiCategory = AdultCategory | AgeCategory;

export const measureNames = ['height', 'weight'] as const;
/** In hundredths of a centimetre and of a kilogram. */
export type Measure = Record<(typeof measureNames)[number], number | null>;
export type Child = Pick<Student, 'birthDate' | 'sex'>;

/** In tenths, as it is shown and judged. */
export function bmiValue({ height, weight }: Measure): number | null {
  return height && weight ? divideHalfUp(weight * 10 ** 7, height ** 2) : null;
}

function adultCategory(bmi: number): AdultCategory {
  if (bmi < 185) return 'underweight';
  if (bmi < 250) return 'normal';
  return bmi < 300 ? 'overweight' : 'obese';
}

/** Whole years, and the days since the last birthday and until the next. */
function ageOn(date: string, birthDate: string) {
  const [day, birth] = [parseISO(date), parseISO(birthDate)];
  const daysSinceTurning = (age: number) => differenceInCalendarDays(day, addYears(birth, age));
  const turning = day.getFullYear() - birth.getFullYear();
  const years = daysSinceTurning(turning) < 0 ? turning - 1 : turning;
  return { years, since: daysSinceTurning(years), until: -daysSinceTurning(years + 1) };
}

function ageCategory(
  bmi: number,
  sex: NonNullable<Child['sex']>,
  age: ReturnType<typeof ageOn>,
): AgeCategory | null {
  const last = bmiLimits[sex][age.years - YOUNGEST_AGE];
  const next = bmiLimits[sex][age.years - YOUNGEST_AGE + 1];
  if (!last || !next) return null;
  // Both sides are multiplied by the days between the birthdays, so that no limit is rounded.
  const above = (limit: 0 | 1 | 2 | 3) =>
    10 * bmi * (age.since + age.until) - (last[limit] * age.until + next[limit] * age.since);
  if (above(0) < 0) return 'severelyWasted';
  if (above(1) < 0) return 'wasted';
  if (above(2) <= 0) return 'normal';
  return above(3) <= 0 ? 'overweight' : 'obese';
}

export function bmiOf(visit: Measure & { date: string }, { birthDate, sex }: Child) {
  const value = bmiValue(visit);
  if (value === null) return null;
  const age = birthDate ? ageOn(visit.date, birthDate) : null;
  return {
    value,
    category: adultCategory(value),
    forAge: age && sex && ageCategory(value, sex, age),
    isAdult: !!age && age.years >= ADULT_AGE,
  };
}

import { sumOf } from '../common/numbers';
import type { SubjectResult } from '../grades/api';
import { quartersOf } from '../grades/rules';
import type { GradingScheme, SchoolYear } from '../school/api';
import { gradeLevels, type GradeLevel } from '../school/levels';

export const FAILURES_TO_STAY = 3;

const stageEnds: GradeLevel[] = ['Kindergarten', 'Grade 6', 'Grade 10', 'Grade 12'];

export const endsStage = (level: GradeLevel) => stageEnds.includes(level);

export function levelAbove(level: GradeLevel): GradeLevel | undefined {
  return gradeLevels[gradeLevels.indexOf(level) + 1];
}

/** A subject of less than a unit is a part of one, as Music is of MAPEH. */
export function failedCountOf(subjects: Pick<SubjectResult, 'remark' | 'units'>[]): number {
  return Math.ceil(
    sumOf(subjects, ({ remark, units }) => (remark === 'failed' ? Math.min(units, 100) : 0)) / 100,
  );
}

type Periods = Pick<GradingScheme, 'quarterCount'>;

/** The quarters of a copied class, also where one year has quarters and the other terms. */
export function carriedQuarters(quarters: number[], from: Periods, to: Periods): number[] {
  if (quarters.length === from.quarterCount) return quartersOf(to);
  return [...new Set(quarters.map((quarter) => Math.min(quarter, to.quarterCount)))];
}

/** The same dates and settings, a year on. */
export function yearAfter({ label, startsOn, endsOn, quarterCount, finalDecimals }: SchoolYear) {
  const later = (text: string) => text.replace(/\d{4}/g, (year) => String(Number(year) + 1));
  const laterDate = (date: string) => later(date).replace('-02-29', '-02-28');
  return {
    label: later(label).replace(/(?<=\d{4}\D)\d\d$/, (year) => String(Number(year) + 1)),
    startsOn: laterDate(startsOn),
    endsOn: laterDate(endsOn),
    quarterCount,
    finalDecimals,
  };
}

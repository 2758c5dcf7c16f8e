import { divideHalfUp, formatDecimal, sumOf } from '../common/numbers';
import type { GradingScheme } from '../school/api';
import type { GradeCell, GradeReport, SubjectResult } from './api';

export const PASSING = 7500;
const PERFECT = 10_000;

interface LockedScores {
  quarters: number[];
  locked: { quarter: number; score: number }[];
}

interface SubjectScores extends LockedScores {
  subjectName: string;
  units: number;
}

export function quartersOf({ quarterCount }: Pick<GradingScheme, 'quarterCount'>): number[] {
  return quarterCount === 4 ? [1, 2, 3, 4] : [1, 2, 3];
}

/** "Q2", or "T2" in a year of three terms. */
export function quarterName(quarter: number, { quarterCount }: Pick<GradingScheme, 'quarterCount'>): string {
  return `${quarterCount === 4 ? 'Q' : 'T'}${quarter}`;
}

export function formatFinal(hundredths: number, { finalDecimals }: GradingScheme): string {
  return finalDecimals === 2 ? formatDecimal(hundredths) : String(hundredths / 100);
}

const roundingStep = ({ finalDecimals }: GradingScheme) => (finalDecimals === 2 ? 1 : 100);

function weightedMean(entries: { value: number | null; weight: number }[], step: number): number | null {
  const weight = sumOf(entries, (entry) => (entry.value === null ? 0 : entry.weight));
  const total = sumOf(entries, (entry) => (entry.value ?? 0) * entry.weight);
  return weight === 0 ? null : divideHalfUp(total, weight * step) * step;
}

function scoreToPass(total: number, quarterCount: number, step: number): number {
  // The final is rounded half up, so half a step below the mark still passes.
  const shortfall = quarterCount * (PASSING - step / 2) - total;
  return Math.ceil(shortfall / 100) * 100;
}

export function standingOf({ quarters, locked }: LockedScores, scheme: GradingScheme) {
  const step = roundingStep(scheme);
  const scores = quartersOf(scheme).map((quarter) =>
    quarters.includes(quarter) ? (locked.find((grade) => grade.quarter === quarter)?.score ?? null) : null,
  );
  const missing = quarters.filter((quarter) => scores[quarter - 1] === null);
  const total = sumOf(scores, (score) => score ?? 0);
  const counted = quarters.length - missing.length;
  const average = counted === 0 ? null : divideHalfUp(total, counted * step) * step;
  const final = missing.length === 0 ? average : null;
  const remark: SubjectResult['remark'] =
    final === null ? 'incomplete' : final >= PASSING ? 'passed' : 'failed';

  const lastQuarter = missing.length === 1 ? missing[0] : undefined;
  const needed = scoreToPass(total, quarters.length, step);
  const toPass =
    lastQuarter && needed > PASSING
      ? { quarter: lastQuarter, score: needed > PERFECT ? null : needed }
      : null;

  return { scores, average, final, remark, toPass };
}

/** The standing that a student would see, from scores that include drafts. */
export function lockedStanding(grades: GradeCell[], taught: GradingScheme & { quarters: number[] }) {
  return standingOf({ quarters: taught.quarters, locked: grades.filter(({ locked }) => locked) }, taught);
}

export function gradeReportOf(taken: SubjectScores[], scheme: GradingScheme): GradeReport {
  const subjects = taken.map((subject) => {
    const { subjectName, units, quarters } = subject;
    return { subjectName, units, quarters, ...standingOf(subject, scheme) };
  });
  return {
    quarterCount: scheme.quarterCount,
    finalDecimals: scheme.finalDecimals,
    gpa: weightedMean(
      subjects.map(({ average, units }) => ({ value: average, weight: units })),
      roundingStep(scheme),
    ),
    complete: subjects.length > 0 && subjects.every(({ final }) => final !== null),
    quarterAverages: quartersOf(scheme).map((quarter) =>
      weightedMean(
        subjects.map(({ scores, units }) => ({ value: scores[quarter - 1] ?? null, weight: units })),
        1,
      ),
    ),
    subjects,
  };
}

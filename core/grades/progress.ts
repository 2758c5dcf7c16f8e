import { sumOf } from '../common/numbers';
import type { ClassProgress, SheetRow } from './api';

export type QuarterProgress = ClassProgress['progress'][number];

export function gradeIn({ grades }: Pick<SheetRow, 'grades'>, quarter: number) {
  return grades.find((grade) => grade.quarter === quarter);
}

/** A student who has left is waited for only where they have a score. */
export function progressOf(rows: Pick<SheetRow, 'hasLeft' | 'grades'>[], quarter: number): QuarterProgress {
  const gradeOf = (row: Pick<SheetRow, 'grades'>) => gradeIn(row, quarter);
  return {
    quarter,
    expected: rows.filter((row) => !row.hasLeft || gradeOf(row)).length,
    entered: rows.filter(gradeOf).length,
    locked: rows.filter((row) => gradeOf(row)?.locked).length,
  };
}

export function stateOf({ expected, entered, locked }: QuarterProgress) {
  if (entered === 0) return 'empty';
  if (locked === 0) return 'draft';
  return locked === expected ? 'locked' : 'partlyLocked';
}

/** The quarter being worked on: the first with under nine in ten of its scores locked, so a transferee doesn't hold it back. */
export function workingQuarter(progress: QuarterProgress[]): number {
  const quarters = [...new Set(progress.map(({ quarter }) => quarter))].sort();
  const isOpen = (quarter: number) => {
    const counts = progress.filter((one) => one.quarter === quarter);
    return 10 * sumOf(counts, ({ locked }) => locked) < 9 * sumOf(counts, ({ expected }) => expected);
  };
  return quarters.find(isOpen) ?? quarters.at(-1) ?? 1;
}

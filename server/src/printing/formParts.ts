import { NO_VALUE } from '@talaan/core/common/formats';

import type { Table } from '../files/pdfTable';

export function letterhead(schoolName: string, title: string, subtitle: string): Table {
  return {
    columns: [{ width: 1, align: 'center' }],
    rows: [
      { cells: [schoolName], look: 'title' },
      { cells: [title], look: 'heading' },
      { cells: [subtitle] },
    ],
  };
}

/** Values side by side under their labels. The first gets the most room. */
export function facts(...labelled: [label: string, value: string | null | undefined][]): Table {
  return {
    columns: labelled.map((_, index) => ({ width: index === 0 ? 5 : 2 })),
    rows: [
      { cells: labelled.map(([label]) => label), look: 'small', spaceAbove: 7 },
      { cells: labelled.map(([, value]) => value ?? NO_VALUE), look: 'strong' },
    ],
  };
}

export function notes(...lines: string[]): Table {
  return {
    columns: [{ width: 1 }],
    rows: lines.map((line) => ({ cells: [line], look: 'small', spaceAbove: 3 })),
  };
}

export function signatures(signers: { role: string; name?: string | null }[], heading?: string): Table {
  return {
    heading,
    columns: signers.map(() => ({ width: 1, align: 'center' })),
    rows: [
      { cells: signers.map(({ name }) => name ?? ''), look: 'strong', spaceAbove: heading ? 12 : 28 },
      { cells: signers.map(({ role }) => role), look: 'small', overlined: true },
    ],
  };
}

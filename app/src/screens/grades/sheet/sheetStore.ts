import { check } from '@talaan/core/api/errors';
import { parseDecimal } from '@talaan/core/common/numbers';
import type { Language } from '@talaan/core/common/phrases';
import { scoreChange, type SheetRow } from '@talaan/core/grades/api';
import { gradeIn } from '@talaan/core/grades/progress';
import type { TextInput } from 'react-native';
import { createStore } from 'zustand';

import type { LeftOutLine } from '../../../components/sheet/LeftOutLines';

export interface Edit {
  studentId: string;
  quarter: number;
  text: string;
  /** The stored score when the typing began. */
  was: number | null;
  /** Why the server refused it. */
  refusal?: string;
}

interface SheetState {
  /** The column that Lock acts on, and the only one on a phone. */
  quarter: number | undefined;
  edits: Record<string, Edit>;
  leftOut: LeftOutLine[];
}

export const cellKey = ({ studentId }: { studentId: string }, quarter: number) => `${studentId} ${quarter}`;

/** An empty cell is no score. Text that is no number stays text, so that it fails the check. */
const valueOf = (text: string) => (text.trim() ? (parseDecimal(text) ?? text) : null);

export const checkScore = (text: string, language: Language) =>
  check(scoreChange.shape.score, valueOf(text), language);

export const changesIn = ({ edits }: SheetState) =>
  Object.values(edits).filter(({ text, was }) => valueOf(text) !== was);

/** What is typed lives outside React's state, so that a keystroke redraws one row and not the sheet. */
export function createSheetStore() {
  const store = createStore<SheetState>(() => ({ quarter: undefined, edits: {}, leftOut: [] }));
  const inputs = new Map<string, TextInput | null>();

  function type(cells: { row: SheetRow; quarter: number; text: string }[]) {
    const edits = { ...store.getState().edits };
    for (const { row, quarter, text } of cells) {
      const { was = gradeIn(row, quarter)?.score ?? null } = edits[cellKey(row, quarter)] ?? {};
      edits[cellKey(row, quarter)] = { studentId: row.studentId, quarter, text, was };
    }
    store.setState({ edits });
  }

  /** Focuses the first of these rows that has an open cell in the quarter. */
  function focus(rows: { studentId: string }[], quarter: number) {
    rows
      .map((row) => inputs.get(cellKey(row, quarter)))
      .find(Boolean)
      ?.focus();
  }

  return { ...store, inputs, type, focus };
}

export type SheetStore = ReturnType<typeof createSheetStore>;

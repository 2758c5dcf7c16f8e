import type { ClassSheet } from '@talaan/core/grades/api';
import { placePaste } from '@talaan/core/grades/paste';
import { gradeIn } from '@talaan/core/grades/progress';
import { listName } from '@talaan/core/students/names';
import { t } from 'i18next';

import { showToast } from '../../../stores/toast';
import type { LeftOutLine, SheetStore } from './sheetStore';

const LONGEST_PASTE = 30_000;

export function pasteInto(
  store: SheetStore,
  sheet: ClassSheet,
  from: { row: number; quarter: number },
  clipboard: string,
) {
  // A whole spreadsheet column ends in thousands of empty lines.
  const copied = clipboard.replace(/(?<![\r\n])[\r\n]+$/, '');
  if (copied.length > LONGEST_PASTE) return showToast(t('grades.pasteTooLong'), 'danger');

  const quarters = sheet.quarters.slice(sheet.quarters.indexOf(from.quarter));
  const { placed, unplaced } = placePaste(copied, sheet.rows, { row: from.row, columns: quarters.length });
  const leftOut: LeftOutLine[] = unplaced;
  const cells = [];
  for (const { studentId, column, text } of placed) {
    const row = sheet.rows.find((one) => one.studentId === studentId)!;
    const quarter = quarters[column]!;
    if (gradeIn(row, quarter)?.locked) leftOut.push({ line: `${listName(row)} ${text}`, why: 'closed' });
    else cells.push({ row, quarter, text });
  }
  store.type(cells);
  store.setState({ leftOut });
  showToast(t('grades.pasted', { count: cells.length }), leftOut.length > 0 ? 'warning' : 'success');
}

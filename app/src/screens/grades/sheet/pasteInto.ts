import type { ClassSheet } from '@talaan/core/grades/api';
import { gradeIn } from '@talaan/core/grades/progress';
import { listName } from '@talaan/core/students/names';
import { t } from 'i18next';

import type { LeftOutLine } from '../../../components/sheet/LeftOutLines';
import { readPaste } from '../../../components/sheet/readPaste';
import { showToast } from '../../../stores/toast';
import type { SheetStore } from './sheetStore';

export function pasteInto(
  store: SheetStore,
  sheet: ClassSheet,
  from: { row: number; quarter: number },
  clipboard: string,
) {
  const quarters = sheet.quarters.slice(sheet.quarters.indexOf(from.quarter));
  const pasted = readPaste(clipboard, sheet.rows, { row: from.row, columns: quarters.length });
  if (!pasted) return;
  const leftOut: LeftOutLine[] = pasted.unplaced;
  const cells = [];
  for (const { studentId, column, text } of pasted.placed) {
    const row = sheet.rows.find((one) => one.studentId === studentId)!;
    const quarter = quarters[column]!;
    if (gradeIn(row, quarter)?.locked) leftOut.push({ line: `${listName(row)} ${text}`, why: 'closed' });
    else cells.push({ row, quarter, text });
  }
  store.type(cells);
  store.setState({ leftOut });
  showToast(t('grades.pasted', { count: cells.length }), leftOut.length > 0 ? 'warning' : 'success');
}

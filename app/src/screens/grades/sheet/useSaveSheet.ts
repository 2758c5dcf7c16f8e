import { NO_VALUE } from '@talaan/core/common/formats';
import { formatShort } from '@talaan/core/common/numbers';
import { gradesApi, type ClassSheet } from '@talaan/core/grades/api';
import { gradeIn } from '@talaan/core/grades/progress';
import { listName } from '@talaan/core/students/names';
import { t } from 'i18next';

import type { ApiError } from '../../../api/api';
import type { LeftOutLine } from '../../../components/sheet/LeftOutLines';
import { useFormat } from '../../../hooks/useFormat';
import { useWrite } from '../../../hooks/useWrite';
import { showToast } from '../../../stores/toast';
import { cellKey, changesIn, checkScore, type Edit, type SheetStore } from './sheetStore';

/** Shows the newer score beside each refused one. Saving again then replaces it on purpose. */
function markRefused(store: SheetStore, refused: Edit[], current: ClassSheet) {
  const edits = { ...store.getState().edits };
  const leftOut: LeftOutLine[] = [];
  for (const edit of refused) {
    const row = current.rows.find(({ studentId }) => studentId === edit.studentId);
    const theirs = row && gradeIn(row, edit.quarter);
    if (!row || theirs?.locked || !current.quarters.includes(edit.quarter)) {
      delete edits[cellKey(edit, edit.quarter)];
      leftOut.push({ line: `${row ? listName(row) : ''} ${edit.text}`, why: 'closed' });
    } else {
      const refusal = t('common.theirValue', { value: theirs ? formatShort(theirs.score) : NO_VALUE });
      edits[cellKey(edit, edit.quarter)] = { ...edit, was: theirs?.score ?? null, refusal };
    }
  }
  store.setState({ edits, leftOut });
}

/** Gives a function that saves all that is typed, or nothing, and says which. */
export function useSaveSheet(store: SheetStore, classId: string) {
  const write = useWrite();
  const { language } = useFormat();

  return async function save(): Promise<boolean> {
    const typed = store.getState().edits;
    const edits = changesIn(store.getState());
    if (edits.length === 0) return true;

    const changes = [];
    for (const { studentId, quarter, was, text } of edits) {
      const checked = checkScore(text, language);
      if (checked.fields) {
        showToast(t('grades.fixScores'), 'danger');
        store.setState({ quarter });
        store.focus([{ studentId }], quarter);
        return false;
      }
      changes.push({ studentId, quarter, was, score: checked.value });
    }

    await write(gradesApi.save, { classId, changes }).catch((error: ApiError) => {
      const { fields = {}, current } = error.reply;
      if (current)
        markRefused(
          store,
          edits.filter((_, index) => `changes.${index}.score` in fields),
          current as ClassSheet,
        );
      throw error;
    });

    // What was typed while the save was under way stays, to be saved next.
    const later = Object.entries(store.getState().edits).filter(([key, edit]) => edit !== typed[key]);
    const sent = new Map(changes.map((change) => [cellKey(change, change.quarter), { was: change.score }]));
    store.setState({
      edits: Object.fromEntries(later.map(([key, edit]) => [key, { ...edit, ...sent.get(key) }])),
    });
    showToast(t('common.saved'));
    return true;
  };
}

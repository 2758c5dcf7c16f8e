import { check } from '@talaan/core/api/errors';
import {
  attendanceApi,
  markChange,
  type Mark,
  type RollCall,
  type RollRow,
  type Status,
} from '@talaan/core/attendance/api';
import { isSameMark, markIn, noMark, untappedMark } from '@talaan/core/attendance/marks';
import { parseDecimal } from '@talaan/core/common/numbers';
import { t } from 'i18next';
import { useCallback, useState } from 'react';

import { ApiError } from '../../../api/api';
import { useFormat } from '../../../hooks/useFormat';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useWrite } from '../../../hooks/useWrite';
import { showToast } from '../../../stores/toast';

interface Edit {
  mark: Mark;
  /** The minutes late as they were typed. */
  minutesText?: string;
  /** The stored mark at the first tap. */
  was: Mark;
}

/** What the teacher has marked and not yet saved, laid over the stored roll. */
export function useRollDraft(roll: RollCall | undefined) {
  const write = useWrite();
  const { language } = useFormat();
  const [edits, setEdits] = useState<Record<string, Edit>>({});
  // Kept apart from the edits, so that it yields to a mark that someone else saves meanwhile.
  const [rest, setRest] = useState<Status | null>(null);
  const [disputed, setDisputed] = useState<string[]>([]);
  const [saving, setSaving] = useState(false);

  const change = useCallback((row: RollRow, mark: Mark, minutesText?: string) => {
    setEdits((all) => ({
      ...all,
      [row.studentId]: { mark, minutesText, was: all[row.studentId]?.was ?? markIn(row) },
    }));
  }, []);

  function markRestPresent() {
    setRest('present');
    // Those whose marks were cleared are part of the rest too.
    for (const row of roll?.rows ?? []) {
      if (edits[row.studentId]?.mark.status === null) change(row, { ...noMark, status: 'present' });
    }
  }

  function lineOf(row: RollRow, { startTime, mayMark }: RollCall) {
    const untapped: Edit = {
      mark: mayMark ? untappedMark(row, startTime, rest) : markIn(row),
      was: markIn(row),
    };
    const { mark, was, minutesText = String(mark.lateMinutes || '') } = edits[row.studentId] ?? untapped;
    const minutes = check(
      markChange.shape.lateMinutes,
      parseDecimal(minutesText.trim() || '0', 0) ?? minutesText,
      language,
    );
    return {
      row,
      was,
      minutesText,
      mark: { ...mark, lateMinutes: minutes.fields ? 0 : (minutes.value ?? 0) },
      problem: minutes.fields?.[''],
      disputed: disputed.includes(row.studentId),
    };
  }
  const lines = roll?.rows.map((row) => lineOf(row, roll)) ?? [];
  const unsaved = lines.filter(({ mark, row, problem }) => problem || !isSameMark(mark, row));
  const leave = useLeaveGuard(unsaved.some(({ row }) => rest || row.studentId in edits));

  /** Shows the newer mark beside each refused one. Saving again then replaces it on purpose. */
  function showRefusal({ reply: { fields = {}, current } }: ApiError) {
    if (!current) return;
    const refused = unsaved.flatMap(({ row }, index) =>
      `marks.${index}.status` in fields ? row.studentId : [],
    );
    const rebased = (current as RollCall).rows.flatMap((row) => {
      const edit = refused.includes(row.studentId) && edits[row.studentId];
      return edit ? [[row.studentId, { ...edit, was: markIn(row) }] as const] : [];
    });
    setEdits({ ...edits, ...Object.fromEntries(rebased) });
    setDisputed(refused);
  }

  async function save({ sectionId, date }: RollCall) {
    if (unsaved.some(({ problem }) => problem)) throw ApiError.of(400, 'invalid', language);
    const marks = unsaved.map(({ row, mark, was }) => ({
      ...mark,
      studentId: row.studentId,
      was,
      seenScan: row.lastScan,
    }));
    setSaving(true);
    await write(attendanceApi.saveRollCall, { sectionId, date, marks })
      .catch((error: ApiError) => {
        showRefusal(error);
        throw error;
      })
      .finally(() => setSaving(false));
    showToast(t('common.saved'));
    leave();
  }

  return { lines, unsavedCount: unsaved.length, saving, change, markRestPresent, save };
}

export type RollDraft = ReturnType<typeof useRollDraft>;

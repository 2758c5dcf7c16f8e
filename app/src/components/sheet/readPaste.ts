import { placePaste } from '@talaan/core/students/paste';
import { t } from 'i18next';

import { showToast } from '../../stores/toast';

const LONGEST_PASTE = 30_000;

/** Places what was pasted into a sheet. If it is too much, says so and gives nothing. */
export function readPaste(...[clipboard, ...place]: Parameters<typeof placePaste>) {
  // A whole spreadsheet column ends in thousands of empty lines.
  const copied = clipboard.replace(/(?<![\r\n])[\r\n]+$/, '');
  if (copied.length <= LONGEST_PASTE) return placePaste(copied, ...place);
  showToast(t('students.pasteTooLong'), 'danger');
  return null;
}

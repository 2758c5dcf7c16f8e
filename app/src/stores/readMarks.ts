import { announcementsApi, MOST_READS_AT_ONCE } from '@talaan/core/announcements/api';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStore } from '../services';
import { diskKeys } from './diskKeys';
import type { Session } from './session';

/** The announcements opened on this device, and whether the server has been told. */
export type ReadMarks = StoreApi<Record<string, 'unsent' | 'sent'>>;

export async function restoreReadMarks(disk: KeyValueStore): Promise<ReadMarks> {
  const stored = await disk.getItem(diskKeys.readMarks);
  const marks: ReadMarks = createStore(() => JSON.parse(stored ?? '{}'));
  marks.subscribe((state) => void disk.setItem(diskKeys.readMarks, JSON.stringify(state)));
  return marks;
}

export function markRead(marks: ReadMarks, id: string): void {
  if (!marks.getState()[id]) marks.setState({ [id]: 'unsent' });
}

export async function sendReadMarks({ readMarks, send }: Session): Promise<void> {
  const marks = readMarks.getState();
  const ids = Object.keys(marks)
    .filter((id) => marks[id] === 'unsent')
    .slice(0, MOST_READS_AT_ONCE);
  if (ids.length === 0) return;
  await send(announcementsApi.markRead, { ids });
  readMarks.setState(Object.fromEntries(ids.map((id) => [id, 'sent'])));
}

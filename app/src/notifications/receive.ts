import type { News } from '@talaan/core/notifications/api';

import { isInView } from '../platform/appState';
import { getPermission, showNotification } from '../platform/notifications';
import { diskKeys } from '../stores/diskKeys';
import { useSessionStore, type Session } from '../stores/session';
import { useSettings } from '../stores/settings';

/** The last news that this device took in, from the stream, the background task or another tab. */
export async function cursorOf({ disk }: Session): Promise<number | undefined> {
  return Number(await disk.getItem(diskKeys.newsCursor)) || undefined;
}

export async function mayNotify(): Promise<boolean> {
  return useSettings.getState().notifications && (await getPermission()) === 'granted';
}

/** Moves the cursor, and raises the system's notification unless the app is in view. */
export async function receive(session: Session, news: News): Promise<void> {
  if (news.seq <= ((await cursorOf(session)) ?? 0)) return;
  await session.disk.setItem(diskKeys.newsCursor, String(news.seq));
  if (!isInView() && (await mayNotify()) && useSessionStore.getState().session?.token === session.token)
    await showNotification(news);
}

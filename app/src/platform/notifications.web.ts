import type { News } from '@talaan/core/notifications/api';

import { describeNews } from '../notifications/describeNews';
import type { PushPermission } from '../notifications/pushChannel';

// A page without HTTPS has no service worker, and an iPhone has no notifications outside an installed app.
const workers = 'Notification' in window ? navigator.serviceWorker : undefined;

export async function getPermission(): Promise<PushPermission> {
  if (!workers) return 'unavailable';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export async function requestPermission(): Promise<PushPermission> {
  if (workers) await Notification.requestPermission();
  return getPermission();
}

/** The worker in public/sw.js shows it, and so knows which tab a tap should go to. */
export async function showNotification(news: News): Promise<void> {
  (await workers?.ready)?.active?.postMessage({ news, ...describeNews(news) });
}

export async function dismissAll(): Promise<void> {
  const shown = await (await workers?.ready)?.getNotifications();
  shown?.forEach((notification) => notification.close());
}

export function onOpen(handler: (news: News) => void): () => void {
  const open = ({ data }: MessageEvent<News>) => handler(data);
  workers?.addEventListener('message', open);
  return () => workers?.removeEventListener('message', open);
}

import type { News, StreamedNews } from '@talaan/core/notifications/api';

export type PushPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

type Unsubscribe = () => void;

/** How news reaches the signed-in student. The channel raises the system's notification itself. */
export interface PushChannel {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  getToken(): Promise<string>;
  onReceive(handler: (news: StreamedNews) => void): Unsubscribe;
  /** For a tapped notification, including the one that started the app. */
  onOpen(handler: (news: News) => void): Unsubscribe;
}

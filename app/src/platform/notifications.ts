import type { News } from '@talaan/core/notifications/api';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';

import { describeNews } from '../notifications/describeNews';
import type { PushPermission } from '../notifications/pushChannel';

const CHANNEL_ID = 'news';

export async function getPermission(): Promise<PushPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export async function requestPermission(): Promise<PushPermission> {
  // Android asks the user only once the app has a channel.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('notifications.caption'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.requestPermissionsAsync();
  return getPermission();
}

export async function showNotification(news: News): Promise<void> {
  const { title, body } = describeNews(news);
  await Notifications.scheduleNotificationAsync({
    identifier: String(news.seq),
    content: { title, body, data: news, sound: true },
    trigger: { channelId: CHANNEL_ID },
  });
}

export const dismissAll = () => Notifications.dismissAllNotificationsAsync();

export function onOpen(handler: (news: News) => void): () => void {
  function open(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    handler(response.notification.request.content.data as News);
  }
  open(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  return () => subscription.remove();
}

import type { News } from '@talaan/core/notifications/api';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';

import { describeNews } from '../notifications/describeNews';
import type { PushPermission } from '../notifications/pushChannel';

const CHANNEL_ID = 'news';

const setChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('notifications.caption'),
    importance: Notifications.AndroidImportance.HIGH,
  });

export async function getPermission(): Promise<PushPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export async function requestPermission(): Promise<PushPermission> {
  // Android asks the user only once the app has a channel.
  await setChannel();
  await Notifications.requestPermissionsAsync();
  return getPermission();
}

export async function showNotification(news: News): Promise<void> {
  const { title, body } = describeNews(news);
  // Before Android 13 there is no permission to ask for, so there may be no channel yet.
  await setChannel();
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

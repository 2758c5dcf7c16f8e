import { screen, userEvent } from '@testing-library/react-native';
import { notificationsApi } from '@talaan/core/notifications/api';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import { announcements } from '../../dev/fixtures/announcements';
import { fakeServer } from '../../dev/fixtures/fakeServer';
import { streamChannel } from '../src/notifications/streamChannel';
import { memoryStorage, startApp } from './renderApp';

// Their native halves exist only on a device, and the browser tests cover the stream.
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: async () => ({ granted: true }),
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  dismissAllNotificationsAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('eventsource-client', () => ({ createEventSource: () => ({ close() {} }) }));

test('the background task notifies once with the app closed, and a tap starts it on the announcement', async () => {
  const [{ id, title, body }] = announcements;
  const news = { seq: 7, kind: 'announcement', count: 1, yearId: null, announcementId: id, title };
  const fixtures = fakeServer();
  const send = async (endpoint, sent, options) =>
    endpoint === notificationsApi.news
      ? { reply: { news: sent.after === news.seq ? null : news } }
      : fixtures.send(endpoint, sent, options);
  const services = { api: { ...fixtures, send }, storage: memoryStorage() };
  await services.storage.keepSession(JSON.stringify({ token: 'kept', userId: 'one', isStudent: true }));
  const push = streamChannel(services);

  AppState.currentState = 'background';
  const [[taskName, runTask]] = defineTask.mock.calls;
  expect([await runTask(), await runTask()]).toEqual([1, 1]);
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: 'New announcement', body: title } }],
  ]);

  AppState.currentState = 'active';
  const [[request]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(Notifications.setNotificationChannelAsync.mock.lastCall[0]).toBe(request.trigger.channelId);
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
  startApp({ ...services, push });
  expect(await screen.findByText(body)).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  await userEvent.press(await screen.findByRole('tab', { name: 'More' }));
  await userEvent.press(await screen.findByText('Settings'));
  await userEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(taskName);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

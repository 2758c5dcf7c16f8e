import { notificationsApi } from '@talaan/core/notifications/api';

import { defineBackgroundCheck, scheduleBackgroundCheck } from '../platform/backgroundCheck';
import { newId } from '../platform/newId';
import { dismissAll, getPermission, onOpen, requestPermission } from '../platform/notifications';
import type { SessionServices } from '../services';
import { restoreSession, useSessionStore } from '../stores/session';
import { restoreSettings, useSettings } from '../stores/settings';
import { followNews } from './newsStream';
import type { PushChannel } from './pushChannel';
import { cursorOf, mayNotify, receive } from './receive';

async function checkForNews(services: SessionServices): Promise<void> {
  // The system may have started the app for this alone, with no screen.
  if (!useSessionStore.getState().session) {
    await restoreSettings(services.storage);
    await restoreSession(services);
  }
  const { session } = useSessionStore.getState();
  if (!session?.isStudent || !(await mayNotify())) return;
  const after = await cursorOf(session);
  const { reply } = await session.unattended(() => session.send(notificationsApi.news, { after }));
  if (reply.news) await receive(session, reply.news);
}

function scheduleIfWanted(): void {
  const isStudent = !!useSessionStore.getState().session?.isStudent;
  void scheduleBackgroundCheck(isStudent && useSettings.getState().notifications);
}

/** The channel with no vendor: Talaan's own event stream, and on a phone a background task too. */
export function streamChannel(services: SessionServices): PushChannel {
  defineBackgroundCheck(() => checkForNews(services));
  useSettings.subscribe((now, before) => now.notifications !== before.notifications && scheduleIfWanted());
  useSessionStore.subscribe(({ session }) => {
    scheduleIfWanted();
    if (!session) void dismissAll();
  });

  // The server reaches a device through its session, so the token only tells devices apart.
  const token = newId();
  return {
    getPermission,
    requestPermission,
    onOpen,
    getToken: async () => token,
    onReceive(handler) {
      const { session } = useSessionStore.getState();
      if (!session) return () => {};
      return followNews(services.api.address, session, (news) => {
        void receive(session, news);
        handler(news);
      });
    },
  };
}

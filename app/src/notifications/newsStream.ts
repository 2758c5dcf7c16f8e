import { focusManager, onlineManager } from '@tanstack/react-query';
import { authApi } from '@talaan/core/accounts/api';
import { requestOf } from '@talaan/core/api/endpoint';
import {
  HEARTBEAT_MS,
  notificationsApi,
  UNATTENDED_HEADER,
  type StreamedNews,
} from '@talaan/core/notifications/api';
import { createEventSource, type EventSourceClient } from 'eventsource-client';

import { queryKeyOf } from '../api/queries';
import type { Session } from '../stores/session';
import { cursorOf, mayNotify } from './receive';

/** Keeps the server's event stream open, until the function that it gives is called. */
export function followNews(address: string, session: Session, onNews: (news: StreamedNews) => void) {
  let source: EventSourceClient | undefined;
  let silence: ReturnType<typeof setTimeout> | undefined;

  // A connection that a mobile network has dropped looks open, so only its silence tells.
  function expectMore() {
    clearTimeout(silence);
    silence = setTimeout(reopen, 2.5 * HEARTBEAT_MS);
  }

  function close() {
    source?.close();
    clearTimeout(silence);
  }

  function reopen() {
    close();
    expectMore();
    source = createEventSource({
      url: address,
      headers: { Authorization: `Bearer ${session.token}`, [UNATTENDED_HEADER]: '1' },
      async fetch(_, options) {
        const { url } = requestOf(notificationsApi.news, { after: await cursorOf(session) });
        const response = await fetch(address + url, options);
        // An ordinary read tells Talaan's refusal from a Wi-Fi sign-in page's, and signs out.
        if (response.status === 401)
          void session.queryClient.invalidateQueries({ queryKey: queryKeyOf(authApi.me) });
        return response;
      },
      onComment: expectMore,
      onMessage: ({ data }) => onNews(JSON.parse(data)),
    });
  }

  reopen();
  const stops = [
    close,
    onlineManager.subscribe((online) => online && reopen()),
    focusManager.subscribe(async (inView) => {
      if (inView) reopen();
      // With nothing to show for it, an open stream only drains the battery.
      else if (!(await mayNotify()) && !focusManager.isFocused()) close();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

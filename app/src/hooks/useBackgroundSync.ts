import { notificationsApi } from '@talaan/core/notifications/api';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { prefetchYear } from '../api/prefetch';
import { useServices } from '../services';
import { sendReadMarks } from '../stores/readMarks';
import { useSession } from './useSession';
import { useYear } from './useYear';

/** Calls that come while the task runs become one more run after it. A failed run waits for the next call. */
function oneAtATime(task: () => Promise<unknown>): () => Promise<void> {
  let running = false;
  let wanted = false;
  return async () => {
    wanted = true;
    if (running) return;
    running = true;
    while (wanted) {
      wanted = false;
      await task().catch(() => {});
    }
    running = false;
  };
}

/** A student's chores. Any reply shows that there is a connection, and starts whichever are left to do. */
export function useBackgroundSync(): void {
  const session = useSession();
  const { push } = useServices();
  const { yearId } = useYear();
  const registered = useRef(false);

  useEffect(() => {
    async function registerDevice() {
      if (registered.current) return;
      await session.send(notificationsApi.registerDevice, {
        pushToken: await push.getToken(),
        platform: Platform.OS,
      });
      registered.current = true;
    }
    const chores = [registerDevice, () => sendReadMarks(session), () => prefetchYear(session, yearId)].map(
      oneAtATime,
    );
    const sync = () => chores.forEach((chore) => void chore());

    sync();
    const stops = [
      session.readMarks.subscribe(sync),
      session.queryClient.getQueryCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'success' && event.query.isActive()) sync();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [session, push, yearId]);
}

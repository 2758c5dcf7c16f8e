import type { QueryClient } from '@tanstack/react-query';
import { authApi, type Me } from '@talaan/core/accounts/api';
import type { Endpoint, ReplyOf, Sent } from '@talaan/core/api/endpoint';
import { create } from 'zustand';

import type { Answer, ApiError } from '../api/api';
import { keepOfflineCopy } from '../api/offlineCopy';
import { createQueryClient, queryKeyOf } from '../api/queries';
import type { KeyValueStore, Services, SessionServices } from '../services';
import { closeDialog } from './dialog';
import { diskKeys } from './diskKeys';
import { restoreReadMarks, type ReadMarks } from './readMarks';
import { useSettings } from './settings';
import { hideToast } from './toast';

interface StoredSession {
  token: string;
  userId: string;
  isStudent: boolean;
}

export interface Session extends StoredSession {
  /** Its own, so that a reply that arrives after sign-out lands where nobody looks. */
  queryClient: QueryClient;
  /** It ignores a write that comes after sign-out. */
  disk: KeyValueStore;
  readMarks: ReadMarks;
  send<E extends Endpoint>(
    endpoint: E,
    sent: Sent<E>,
    cached?: Answer<ReplyOf<E>>,
  ): Promise<Answer<ReplyOf<E>>>;
  /** For reads that the user didn't ask for, which must not keep an idle session alive. */
  unattended<Result>(work: () => Promise<Result>): Promise<Result>;
  signOut(): Promise<void>;
}

export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

const STAFF_MEMORY_MS = 30 * 60_000;

const clearDisk = (disk: KeyValueStore) =>
  Promise.all(Object.values(diskKeys).map((key) => disk.removeItem(key)));

async function openSession(
  { api, storage }: SessionServices,
  stored: StoredSession,
  user?: Me,
): Promise<void> {
  const queryClient = createQueryClient(stored.isStudent ? Infinity : STAFF_MEMORY_MS);
  let ended = false;
  let unattendedWork = 0;
  const disk: KeyValueStore = {
    getItem: (key) => storage.cache.getItem(key),
    removeItem: (key) => storage.cache.removeItem(key),
    setItem: (key, value) => (ended ? undefined : storage.cache.setItem(key, value)),
  };
  // What staff see of others stays in memory.
  const stopCopying = stored.isStudent ? await keepOfflineCopy(queryClient, disk, stored.userId) : null;
  if (user) queryClient.setQueryData(queryKeyOf(authApi.me), { reply: user });

  async function wipe() {
    if (useSessionStore.getState().session !== session) return;
    ended = true;
    stopCopying?.();
    useSessionStore.setState({ session: null });
    useSettings.setState({ selectedYearId: null });
    closeDialog(false);
    hideToast();
    queryClient.clear();
    await Promise.all([clearDisk(disk), storage.forgetSession()]);
  }

  const session: Session = {
    ...stored,
    queryClient,
    disk,
    readMarks: await restoreReadMarks(disk),
    send: (endpoint, sent, cached) =>
      api
        .send(endpoint, sent, {
          token: stored.token,
          language: useSettings.getState().language,
          cached,
          unattended: unattendedWork > 0,
        })
        .catch(async (error: ApiError) => {
          if (error.status === 401) await wipe();
          throw error;
        }),
    unattended(work) {
      unattendedWork += 1;
      return work().finally(() => (unattendedWork -= 1));
    },
    async signOut() {
      // The device forgets the session even if the server can't be told.
      session.send(authApi.signOut, {}).catch(() => {});
      await wipe();
    },
  };
  // A phone's background task and its first screen may both open it.
  if (useSessionStore.getState().session?.token === stored.token) stopCopying?.();
  else useSessionStore.setState({ session });
}

export async function restoreSession(services: SessionServices): Promise<void> {
  const stored = await services.storage.readSession();
  if (stored) await openSession(services, JSON.parse(stored));
}

export async function signIn(services: Services, form: Sent<typeof authApi.signIn>): Promise<void> {
  const { language, notifications } = useSettings.getState();
  const { token, user } = (await services.api.send(authApi.signIn, form, { language })).reply;
  const stored = { token, userId: user.id, isStudent: user.student !== null };
  await services.storage.keepSession(JSON.stringify(stored), {
    lasting: stored.isStudent && !!form.keepSignedIn,
  });
  await clearDisk(services.storage.cache);
  useSettings.setState({ schoolCode: user.school.code, selectedYearId: null });
  await openSession(services, stored, user);
  if (stored.isStudent && notifications) void services.push.requestPermission();
}

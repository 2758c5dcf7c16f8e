import type { QueryClient } from '@tanstack/react-query';
import { authApi, type Me } from '@talaan/core/accounts/api';
import type { Endpoint, ReplyOf, Sent } from '@talaan/core/api/endpoint';
import { create } from 'zustand';

import type { Answer, ApiError } from '../api/api';
import { CACHE_KEY, keepOfflineCopy } from '../api/offlineCopy';
import { createQueryClient, queryKeyOf } from '../api/queries';
import type { Services } from '../services';
import { closeDialog } from './dialog';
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
  send<E extends Endpoint>(
    endpoint: E,
    sent: Sent<E>,
    cached?: Answer<ReplyOf<E>>,
  ): Promise<Answer<ReplyOf<E>>>;
  signOut(): Promise<void>;
}

export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

const STAFF_MEMORY_MS = 30 * 60_000;

async function openSession({ api, storage }: Services, stored: StoredSession, user?: Me): Promise<void> {
  const queryClient = createQueryClient(stored.isStudent ? Infinity : STAFF_MEMORY_MS);
  // What staff see of others stays in memory.
  const stopCopying = stored.isStudent
    ? await keepOfflineCopy(queryClient, storage.cache, stored.userId)
    : null;
  if (user) queryClient.setQueryData(queryKeyOf(authApi.me), { reply: user });

  async function wipe() {
    if (useSessionStore.getState().session !== session) return;
    stopCopying?.();
    useSessionStore.setState({ session: null });
    useSettings.setState({ selectedYearId: null });
    closeDialog(false);
    hideToast();
    queryClient.clear();
    await Promise.all([storage.cache.removeItem(CACHE_KEY), storage.forgetSession()]);
  }

  const session: Session = {
    ...stored,
    queryClient,
    send: (endpoint, sent, cached) =>
      api
        .send(endpoint, sent, { token: stored.token, language: useSettings.getState().language, cached })
        .catch(async (error: ApiError) => {
          if (error.status === 401) await wipe();
          throw error;
        }),
    async signOut() {
      // The device forgets the session even if the server can't be told.
      session.send(authApi.signOut, {}).catch(() => {});
      await wipe();
    },
  };
  useSessionStore.setState({ session });
}

export async function restoreSession(services: Services): Promise<void> {
  const stored = await services.storage.readSession();
  if (stored) await openSession(services, JSON.parse(stored));
}

export async function signIn(services: Services, form: Sent<typeof authApi.signIn>): Promise<void> {
  const { language } = useSettings.getState();
  const { token, user } = (await services.api.send(authApi.signIn, form, { language })).reply;
  const stored = { token, userId: user.id, isStudent: user.student !== null };
  await services.storage.keepSession(JSON.stringify(stored), {
    lasting: stored.isStudent && !!form.keepSignedIn,
  });
  useSettings.setState({ schoolCode: user.school.code, selectedYearId: null });
  await openSession(services, stored, user);
}

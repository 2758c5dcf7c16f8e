import { authApi } from '@talaan/core/accounts/api';
import { Linking } from 'react-native';

import { fixtures } from '../../dev/fixtures';
import { fakeServer } from '../../dev/fixtures/fakeServer';
import { localPush } from '../../dev/fixtures/localPush';
// Compiled now, and not within the first test's time.
import '../src/navigation/StaffStack';
import { memoryStorage, startApp } from './renderApp';

/**
 * Starts a staff member's app on a link, with these replies beside the fixtures. A reply may be a function of what
 * is sent. Gives a spy on what the app sends.
 */
export async function openAs(role, path, replies) {
  const me = { ...fixtures.get(authApi.me)(), roles: [role], student: null };
  const added = new Map([[authApi.me, me], [authApi.signIn, { token: 'new', user: me }], ...replies]);
  const api = fakeServer();
  const send = jest.fn(async (endpoint, sent, options) => {
    const reply = added.get(endpoint);
    if (!reply) return api.send(endpoint, sent, options);
    return { reply: typeof reply === 'function' ? reply(sent) : reply };
  });
  const storage = memoryStorage();
  await storage.keepSession(JSON.stringify({ token: 'kept', userId: me.id, isStudent: false }));
  Linking.getInitialURL.mockResolvedValue(`talaan://${path}`);
  startApp({ api: { ...api, send }, storage, push: localPush() });
  return send;
}

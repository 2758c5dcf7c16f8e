import { render, screen, userEvent } from '@testing-library/react-native';

import { fakeServer } from '../../dev/fixtures/fakeServer';
import { localPush } from '../../dev/fixtures/localPush';
import { App } from '../App';
import { useSessionStore } from '../src/stores/session';
import { useSettings } from '../src/stores/settings';

export function memoryStorage() {
  const items = new Map();
  const store = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
  return {
    items,
    settings: store,
    cache: store,
    readSession: () => store.getItem('session'),
    keepSession: (session) => store.setItem('session', session),
    forgetSession: () => store.removeItem('session'),
  };
}

/** Starts the app as a phone would, on the fake server. Pass earlier services to start it again. */
export function startApp(services = { api: fakeServer(), storage: memoryStorage(), push: localPush() }) {
  useSessionStore.setState(useSessionStore.getInitialState());
  useSettings.setState(useSettings.getInitialState());
  render(<App services={services} />);
  return services;
}

export async function submitSignIn() {
  await userEvent.paste(await screen.findByLabelText('School code'), 'SAMPAGUITA');
  await userEvent.paste(screen.getByLabelText('Username or student ID'), '2023-00417');
  await userEvent.paste(screen.getByLabelText('Password'), 'any');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

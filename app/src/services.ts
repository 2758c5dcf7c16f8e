import { createContext, use } from 'react';

import type { Api } from './api/api';
import type { PushChannel } from './notifications/pushChannel';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null> | string | null;
  setItem(key: string, value: string): Promise<void> | void;
  removeItem(key: string): Promise<void> | void;
}

export interface DeviceStorage {
  settings: KeyValueStore;
  /** A student's offline copy. It lasts as long as the stored session. */
  cache: KeyValueStore;
  readSession(): Promise<string | null>;
  /** In a browser, a session that isn't `lasting` ends with the tab. */
  keepSession(session: string, options: { lasting: boolean }): Promise<void>;
  forgetSession(): Promise<void>;
}

export interface SessionServices {
  api: Api;
  storage: DeviceStorage;
}

/** What an entry point hands to the app. */
export interface Services extends SessionServices {
  push: PushChannel;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices is used outside App');
  return services;
}

import type { DeviceStorage } from '../services';

const SESSION_KEY = 'talaan.session';

// School computers are shared, so the token and the cache live in one storage and end together.
let home = sessionStorage;
let session: string | null = null;

// Another tab may have signed out since, or signed someone else in.
const ownHome = () => (session && home.getItem(SESSION_KEY) === session ? home : undefined);

window.addEventListener('storage', () => {
  if (session && !ownHome()) location.reload();
});

export const deviceStorage: DeviceStorage = {
  settings: localStorage,
  cache: {
    getItem: (key) => ownHome()?.getItem(key) ?? null,
    setItem: (key, value) => ownHome()?.setItem(key, value),
    removeItem: (key) => ownHome()?.removeItem(key),
  },
  async readSession() {
    home = sessionStorage.getItem(SESSION_KEY) ? sessionStorage : localStorage;
    return (session = home.getItem(SESSION_KEY));
  },
  async keepSession(kept, { lasting }) {
    home = lasting ? localStorage : sessionStorage;
    home.setItem(SESSION_KEY, (session = kept));
  },
  async forgetSession() {
    ownHome()?.removeItem(SESSION_KEY);
    session = null;
  },
};

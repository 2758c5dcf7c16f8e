import { t } from 'i18next';

import { showToast } from '../stores/toast';

/** The bundle's address holds a hash of its content. */
export const release = [...document.scripts].find(({ src }) => src.startsWith(location.origin))?.src;

/** Installs the service worker, which stores the app, and moves to a new release once all of it is stored. */
export function followReleases(): void {
  // A page without HTTPS has none.
  if (!('serviceWorker' in navigator)) return;
  const workers = navigator.serviceWorker;
  let controlled = !!workers.controller;
  let touched = false;
  for (const type of ['pointerdown', 'keydown', 'input'])
    addEventListener(type, () => (touched = true), { capture: true, once: true });

  workers.addEventListener('controllerchange', () => {
    const reload = () => location.reload();
    if (!controlled) controlled = true;
    else if (touched && document.querySelector('input, textarea, [role=dialog]'))
      showToast(t('notifications.newRelease'), 'info', { label: t('notifications.reload'), onPress: reload });
    else reload();
  });

  // Both fail with no connection, and the stored release then carries on.
  const update = () =>
    workers
      .register('/sw.js')
      .then(async (registration) => controlled && registration.update())
      .catch(() => {});
  void update();
  document.addEventListener('visibilitychange', () => document.hidden || update());
}

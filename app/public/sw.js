// The service worker's part in notifications. The build adds Workbox, which stores the app.

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('message', (event) => {
  const { news, title, body, path } = event.data;
  const data = { news, path, tabId: event.source.id };
  const options = { body, data, tag: String(news.seq), icon: '/icon-192.png', badge: '/badge.png' };
  event.waitUntil(self.registration.showNotification(title, options));
});

async function openNews({ news, path, tabId }) {
  const tabs = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const tab = tabs.find(({ id }) => id === tabId) ?? tabs[0];
  if (!tab) return self.clients.openWindow(path);
  tab.postMessage(news);
  return tab.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openNews(event.notification.data));
});

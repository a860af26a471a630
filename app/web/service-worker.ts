import { clientsClaim } from 'workbox-core';
import { cleanupOutdatedCaches, type PrecacheEntry, precacheAndRoute } from 'workbox-precaching';

declare const self: ServiceWorkerGlobalScope & { __WB_MANIFEST: PrecacheEntry[] };

// A new version waits until every tab is closed, so it never takes a screen away from someone using it.
precacheAndRoute(self.__WB_MANIFEST);
cleanupOutdatedCaches();
clientsClaim();

/** The page holds the sign-in, so it is the page that acts on a press. */
async function passOn({ action, notification }: NotificationEvent): Promise<void> {
  notification.close();
  const windows = await self.clients.matchAll({ type: 'window' });
  for (const window of windows) window.postMessage({ type: 'notification-press', action, data: notification.data });
  if (!windows[0]) await self.clients.openWindow('/');
  else if (!action) await windows[0].focus();
}

self.addEventListener('notificationclick', (event) => event.waitUntil(passOn(event)));

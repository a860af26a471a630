import type { Alerts } from './alerts.types';

/** Both are missing on plain HTTP, and Notification on an iPhone until the app is installed. */
const isSupported = 'Notification' in window && 'serviceWorker' in navigator;

async function worker(): Promise<ServiceWorkerRegistration | undefined> {
  const isAllowed = isSupported && Notification.permission === 'granted';
  return isAllowed && (await navigator.serviceWorker.getRegistration()) ? navigator.serviceWorker.ready : undefined;
}

export const alerts: Alerts = {
  async permission() {
    if (!isSupported) return 'denied';
    return Notification.permission === 'default' ? 'unasked' : Notification.permission;
  },
  async ask() {
    if (isSupported) await Notification.requestPermission();
  },
  async show({ id, title, body, data, channel, actions }) {
    const options = {
      tag: id,
      body,
      data,
      icon: '/icon-192.png',
      silent: !channel.loud,
      requireInteraction: actions.length > 0,
      actions: actions.map(({ id: action, label }) => ({ action, title: label })),
    };
    await (await worker())?.showNotification(title, options);
  },
  async withdraw(id) {
    for (const notification of (await (await worker())?.getNotifications({ tag: id })) ?? []) notification.close();
  },
  onPress(listener) {
    if (!isSupported) return;
    navigator.serviceWorker.addEventListener('message', ({ data: { type, action, data } }) => {
      if (type === 'notification-press') listener({ action: action || undefined, data });
    });
  },
};

import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type IOSNotificationCategory,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Alerts } from './alerts.types';
import { preferences } from './preferences';
import { inTurn } from './turns';

const ASKED_KEY = 'asked-for-notifications';
const BODY = 'default';

/** Android's notifications are HTML, and a visitor's name must stay text. */
function escaped(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

/** iOS replaces the whole list, so two additions at once would lose one notification's buttons. */
function addCategory(category: IOSNotificationCategory): Promise<void> {
  return inTurn('notification-categories', async () => {
    const others = (await notifee.getNotificationCategories()).filter((known) => known.id !== category.id);
    await notifee.setNotificationCategories([...others, category]);
  });
}

export const alerts: Alerts = {
  async permission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return 'granted';
    // Android reports "denied" before it has been asked, too.
    return preferences.get(ASKED_KEY) ? 'denied' : 'unasked';
  },
  async ask() {
    await notifee.requestPermission();
    preferences.set(ASKED_KEY, 'yes');
  },
  async show({ id, title, body, data, channel, actions }) {
    const sound = channel.loud ? { sound: 'default' } : {};
    const importance = channel.loud ? AndroidImportance.HIGH : AndroidImportance.LOW;
    const channelId = await notifee.createChannel({ id: channel.id, name: channel.name, importance, ...sound });
    const category = {
      id: [channel.id, ...actions.map(({ id: action }) => action)].join('.'),
      actions: actions.map(({ id: action, label }) => ({ id: action, title: label, authenticationRequired: true })),
    };
    await addCategory(category);
    const asText = Platform.OS === 'android' ? escaped : String;
    await notifee.displayNotification({
      id,
      title: asText(title),
      body: asText(body),
      data,
      ios: { categoryId: category.id, ...sound },
      android: {
        channelId,
        pressAction: { id: BODY, launchActivity: 'default' },
        actions: actions.map(({ id: action, label }) => ({ title: label, pressAction: { id: action } })),
      },
    });
  },
  withdraw: (id) => notifee.cancelNotification(id),
  onPress(listener) {
    async function onEvent({ type, detail }: Event): Promise<void> {
      if (type !== EventType.PRESS && type !== EventType.ACTION_PRESS) return;
      const action = type === EventType.ACTION_PRESS ? detail.pressAction?.id : undefined;
      await listener({ action, data: (detail.notification?.data ?? {}) as Record<string, string> });
    }
    notifee.onForegroundEvent(onEvent);
    // A press that starts the app arrives here too, so reading the initial notification would repeat it.
    notifee.onBackgroundEvent(onEvent);
  },
};

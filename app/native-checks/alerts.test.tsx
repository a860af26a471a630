import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { alerts } from '../src/platform/alerts';
import type { Notification } from '../src/platform/alerts.types';

function notification(id: string, actions: Notification['actions']): Notification {
  return { id, title: id, body: '', data: {}, channel: { id, name: id, loud: true }, actions };
}

test('a refusal counts only once the person has been asked', async () => {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });
  expect(await alerts.permission()).toBe('unasked');
  await alerts.ask();
  expect(await alerts.permission()).toBe('denied');
});

test('two notifications shown at once both keep their buttons', async () => {
  await Promise.all([
    alerts.show(notification('visit', [{ id: 'approved', label: 'Approve' }])),
    alerts.show(notification('news', [])),
  ]);
  expect((await notifee.getNotificationCategories()).map(({ id }) => id)).toEqual(['visit.approved', 'news']);
});

test('a press on the body has no action, and a dismissal is no press', async () => {
  const listener = jest.fn();
  alerts.onPress(listener);
  const [[onEvent]] = notifee.onForegroundEvent.mock.calls;
  const detail = { notification: { data: { visitId: '7' } }, pressAction: { id: 'default' } };
  await onEvent({ type: EventType.DISMISSED, detail });
  await onEvent({ type: EventType.PRESS, detail });
  expect(listener.mock.calls).toEqual([[{ action: undefined, data: { visitId: '7' } }]]);
});

import { type Alert, readInbox } from '@society-gate/core/alerts/contract';
import { exclusively } from '../../platform/locks';
import { preferences } from '../../platform/preferences';
import { send } from '../../sync/client';
import { session } from '../../sync/session';

/** By category. */
export type AlertHandlers = Record<string, (alert: Alert) => Promise<void>>;

/** Shows each alert once on this device, however many tabs are open. One that fails is tried at the next check. */
export async function showNewAlerts(handlers: AlertHandlers): Promise<void> {
  const current = session.get();
  if (!current?.memberships.some(({ role }) => role === 'resident')) return;
  const key = `alerts-shown:${current.user.id}`;
  await exclusively(key, async () => {
    const { items } = await send(readInbox, {});
    const before: string[] = JSON.parse(preferences.get(key) ?? '[]');
    const results = await Promise.allSettled(
      items.map((alert) => before.includes(alert.id) || handlers[alert.categoryId]?.(alert)),
    );
    const shown = items.filter((_, index) => results[index]?.status === 'fulfilled');
    preferences.set(key, JSON.stringify(shown.map(({ id }) => id)));
  });
}

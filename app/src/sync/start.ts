import { channelName, type SocketMessage } from '@society-gate/core/kit/realtime';
import { host } from '../platform/host';
import { forgetCache, loadCache } from './cache';
import { catchUp, plan, refreshRevised, type SyncPlan } from './catch-up';
import { online, storageFailing } from './health';
import { loadOutbox } from './outbox';
import { flushOutbox, startSending } from './sender';
import { restoreSession, type Session, session } from './session';
import { keep } from './sets';
import { type Connection, connectSocket } from './socket';

const POLL_MS = 15_000;

let connection: Connection | undefined;
let followed: Session | undefined;

function receive({ channel, event, payload }: SocketMessage): void {
  plan.onEvent?.(event, payload);
  if (event === 'ready') catchUp();
  if (event === 'revised') refreshRevised();
  if (event === 'inbox') plan.checkInbox();
  const membership = session.get()?.membership;
  if (!membership) return;
  // One socket carries all of a person's memberships. Another's rows are fetched when they switch to it.
  if (channel !== (channelName(membership) ?? `society:${membership.societyId}`) && !channel?.startsWith('user:'))
    return;
  for (const set of plan.setsOf(membership.role)) {
    if (set.event?.name === event) keep(set, set.event.rowOf(payload));
  }
}

async function follow(): Promise<void> {
  const before = followed;
  const current = session.get();
  followed = current;
  if (current?.token !== before?.token) {
    connection?.close();
    connection = current && connectSocket(current.token, receive, catchUp);
  }
  if (current?.membership && current.membership.id !== before?.membership?.id) {
    await loadCache(current.membership.id);
    catchUp();
  }
  if (before && (!current || current.user.id === before.user.id)) {
    const ended = before.memberships.filter(({ id }) => !current?.memberships.some((kept) => kept.id === id));
    await Promise.all(ended.map(({ id }) => forgetCache(id)));
  }
}

function reportStorageFault(): void {
  storageFailing.set(true);
}

/** Resolves when the device's own data is loaded. Nothing waits for the network. */
export async function startSync(given: SyncPlan): Promise<void> {
  Object.assign(plan, given);
  await Promise.all([restoreSession().then(follow), loadOutbox()].map((step) => step.catch(reportStorageFault)));
  session.subscribe(() => follow().catch(reportStorageFault));
  startSending();
  setInterval(catchUp, POLL_MS);
  host.onNetworkLost(() => online.set(false));
  host.onWake(() => {
    connection?.retryNow();
    catchUp();
    flushOutbox();
  });
}

import type { Role } from '@society-gate/core/kit/operation';
import { readRevisions } from '@society-gate/core/kit/realtime';
import { readMe } from '@society-gate/core/members/contract';
import { type Row, replaceRows, revisionOf, tableOf } from './cache';
import { send } from './client';
import { session, updateAccount } from './session';
import type { SyncedSet } from './sets';

/** What the shell gives the sync layer, which knows no feature. */
export interface SyncPlan {
  setsOf(role: Role): readonly SyncedSet[];
  /** Fetches and shows the device's alerts. */
  checkInbox(): Promise<void>;
  /** Hears every socket event, for all of the person's memberships. */
  onEvent?(event: string, payload: unknown): void;
}

export const plan: SyncPlan = { setsOf: () => [], checkInbox: async () => undefined };

/** Never runs twice at once. A call during a run causes one more, so that it sees what changed meanwhile. */
export function coalesced(job: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | undefined;
  let next: Promise<void> | undefined;
  return function run(): Promise<void> {
    if (running) {
      next ??= running.then(() => {
        next = undefined;
        return run();
      });
      return next;
    }
    // A failed request has already marked the app offline, and the next poll tries again.
    running = job()
      .catch(() => undefined)
      .finally(() => {
        running = undefined;
      });
    return running;
  };
}

function fetchSet(set: SyncedSet, membershipId: string, revision: number): Promise<void> {
  async function fetch(): Promise<Row[]> {
    const { items } = await send(set.read, {}, { membershipId });
    // A reply that comes after sign-out must not put the person's data back on the device.
    if (session.get()?.membership?.id !== membershipId) throw new Error('No longer acting');
    return items;
  }
  return replaceRows(tableOf(membershipId, set.name), revision, fetch);
}

/** Fetches the slow-changing sets whose revision has moved. */
export const refreshRevised = coalesced(async () => {
  const membership = session.get()?.membership;
  if (!membership) return;
  const revisions = await send(readRevisions, {});
  await Promise.all(
    plan.setsOf(membership.role).map((set) => {
      const revision = revisions[set.topic ?? ''] ?? 0;
      const isStale = set.topic && revision !== revisionOf(tableOf(membership.id, set.name));
      return isStale ? fetchSet(set, membership.id, revision) : undefined;
    }),
  );
});

export async function refreshAccount(): Promise<void> {
  updateAccount(await send(readMe, {}));
}

/** The one way to get up to date: at start, on waking, on reconnecting and at each poll. */
export const catchUp = coalesced(async () => {
  if (!session.get()) return;
  const membership = session.get()?.membership;
  const liveSets = membership ? plan.setsOf(membership.role).filter(({ topic }) => !topic) : [];
  await Promise.allSettled([
    refreshAccount(),
    refreshRevised(),
    plan.checkInbox(),
    ...liveSets.map((set) => membership && fetchSet(set, membership.id, 0)),
  ]);
});

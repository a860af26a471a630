import type { Operation } from '@society-gate/core/kit/operation';
import { useSyncExternalStore } from 'react';
import type * as v from 'valibot';
import { useValue } from '../state/value';
import { cache, mergeRow, type Row, revisionOf, rowsIn, tableOf } from './cache';
import { online } from './health';
import { type OutboxEntry, outbox } from './outbox';
import { acting, useActing } from './session';

/** Rows that a role keeps on the device, so that its screens open at once and work offline. */
export interface SyncedSet<Item extends Row = Row> {
  name: string;
  read: Operation<v.GenericSchema, v.GenericSchema<unknown, { items: Item[] }>>;
  /** With a topic, the set is fetched only when the server has revised it. Without, at every catch-up. */
  topic?: string;
  /** A socket event that carries one changed row. */
  event?: { name: string; rowOf(payload: unknown): Item };
  /** Shows a waiting write as if the server had taken it. */
  overlay?(rows: Map<string, Item>, entry: OutboxEntry): void;
}

export type SetStatus = 'loading' | 'offline' | 'ready';

const overlaid = new Map<string, { stored: readonly Row[]; waiting: readonly OutboxEntry[]; rows: readonly Row[] }>();

/** The acting membership's rows, with its society's waiting writes laid over them. */
export function rowsOf<Item extends Row>(
  set: SyncedSet<Item>,
  { id, societyId, role } = acting().membership,
): readonly Item[] {
  const table = tableOf(id, set.name);
  const stored = rowsIn(table) as readonly Item[];
  if (!set.overlay) return stored;
  const waiting = outbox.get();
  const known = overlaid.get(table);
  if (known?.stored === stored && known.waiting === waiting) return known.rows as readonly Item[];

  // Guards share a phone, so each sees what the others have yet to send.
  const isOwn = (entry: OutboxEntry): boolean =>
    role === 'guard' ? entry.societyId === societyId : entry.membershipId === id;
  const byId = new Map(stored.map((row) => [row.id, row]));
  for (const entry of waiting) if (!entry.refusal && isOwn(entry)) set.overlay(byId, entry);
  const rows = [...byId.values()];
  overlaid.set(table, { stored, waiting, rows });
  return rows;
}

export function keep<Item extends Row>(set: SyncedSet<Item>, row: Item, membershipId = acting().membership.id): void {
  mergeRow(tableOf(membershipId, set.name), row);
}

function onAnyChange(listener: () => void): () => void {
  const listenerId = cache.addDidFinishTransactionListener(listener);
  const unsubscribe = outbox.subscribe(listener);
  return () => {
    cache.delListener(listenerId);
    unsubscribe();
  };
}

export function useRows<Item extends Row>(set: SyncedSet<Item>): readonly Item[] {
  const { membership } = useActing();
  return useSyncExternalStore(onAnyChange, () => rowsOf(set, membership));
}

export function useSetStatus(set: SyncedSet): SetStatus {
  const table = tableOf(useActing().membership.id, set.name);
  const isFetched = useSyncExternalStore(onAnyChange, () => revisionOf(table) !== undefined);
  const isOnline = useValue(online);
  return isFetched ? 'ready' : isOnline ? 'loading' : 'offline';
}

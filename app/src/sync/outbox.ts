import type { Instant } from '@society-gate/core/kit/time';
import { createStore } from 'tinybase/store';
import { openShelf } from '../platform/storage';
import { createValue } from '../state/value';
import { toDisk } from './health';

/** A write that waits on this device. This is a stored format: later releases must read it. */
export interface OutboxEntry<Input = unknown> {
  /** Also the idempotency key. */
  id: string;
  /** The operation's name. */
  name: string;
  input: Input;
  userId: string;
  membershipId: string;
  societyId: string;
  /** Entries of one lane are sent in order. */
  lane: string;
  order: number;
  createdAt: Instant;
  /** What the person would call it, such as a visitor's name and flat. */
  label: string;
  /** Until then, by this device's clock, it can be undone. */
  heldUntilMs?: number;
  /** Set when the server said no. The entry then waits for a person. */
  refusal?: string;
}

const TABLE = 'outbox';

const shelf = openShelf('outbox');

/** Mirrors the disk, which has one record for each entry, so that two tabs never overwrite each other's. */
const store = createStore();
let parsed = new Map<string, OutboxEntry>();

/** Oldest first. */
export const outbox = createValue<readonly OutboxEntry[]>([]);

store.addTableListener(TABLE, () => {
  const texts = Object.values(store.getTable(TABLE)).map(({ json }) => json as string);
  parsed = new Map(texts.map((json) => [json, parsed.get(json) ?? JSON.parse(json)]));
  outbox.set([...parsed.values()].sort((a, b) => a.order - b.order));
});

function mirror(records: Iterable<readonly [string, string | null | undefined]>): void {
  store.transaction(() => {
    for (const [id, json] of records) {
      if (json) store.setRow(TABLE, id, { json });
      else store.delRow(TABLE, id);
    }
  });
}

/** The disk comes first: nothing is shown as saved unless it is. */
async function write(changes: Record<string, string | null>): Promise<void> {
  await toDisk(() => shelf.write(changes));
  mirror(Object.entries(changes));
}

export function saveEntries(entries: readonly OutboxEntry[]): Promise<void> {
  return write(Object.fromEntries(entries.map((entry) => [entry.id, JSON.stringify(entry)])));
}

export function removeEntries(entries: readonly OutboxEntry[]): Promise<void> {
  return write(Object.fromEntries(entries.map(({ id }) => [id, null])));
}

/** Reads entries again that another tab may have sent or undone. */
export async function rereadEntries(ids: readonly string[]): Promise<void> {
  mirror(await Promise.all(ids.map(async (id) => [id, await shelf.read(id)] as const)));
}

export async function loadOutbox(): Promise<void> {
  shelf.onChange(rereadEntries);
  mirror(await shelf.readAll());
}

import {
  type InputOf,
  type Operation,
  type OutputOf,
  type ParsedOf,
  parseInput,
} from '@society-gate/core/kit/operation';
import { v4 as uuid } from 'uuid';
import { now } from './clock';
import { type OutboxEntry, outbox, removeEntries, saveEntries } from './outbox';
import { acting } from './session';

export const UNDO_MS = 5000;

/** How one operation behaves in the outbox. */
export interface QueuedWrite<Op extends Operation = Operation> {
  operation: Op;
  /** For this long after it is made, someone is waiting on it, so it goes ahead of the backlog. */
  urgentForMs?: number;
  /** Goes last and holds nothing up. */
  bulky?: boolean;
  /** Changes the input at the last moment, in the light of what follows it in its lane. */
  amend?(input: ParsedOf<Op>, followers: readonly OutboxEntry[]): ParsedOf<Op>;
  /** Puts the server's reply in the cache. */
  onSent(reply: OutputOf<Op>, membershipId: string): void;
}

export type Draft = Pick<OutboxEntry, 'name' | 'input' | 'lane' | 'label'>;

export const queuedWrites = new Map<string, QueuedWrite>();

/** Registers a write, and gives a function that checks an input and makes a draft of it for `enqueue`. */
export function defineWrite<Op extends Operation>(
  write: QueuedWrite<Op>,
): (input: InputOf<Op>, place: Pick<Draft, 'lane' | 'label'>) => Draft {
  const { operation } = write;
  if (!operation.queues) throw new Error(`${operation.name} may not wait in the outbox`);
  queuedWrites.set(operation.name, write);
  return (input, place) => ({ name: operation.name, input: parseInput(operation, input), ...place });
}

export function isFor<Op extends Operation>(op: Op, entry: OutboxEntry): entry is OutboxEntry<ParsedOf<Op>> {
  return entry.name === op.name;
}

let lastOrder = 0;

async function save(drafts: readonly Draft[], heldUntilMs?: number): Promise<OutboxEntry[]> {
  const { user, membership } = acting();
  const author = { userId: user.id, membershipId: membership.id, societyId: membership.societyId };
  // Never behind a waiting entry, even if the phone's clock was set back.
  lastOrder = Math.max(lastOrder, Date.now() * 1000, outbox.get().at(-1)?.order ?? 0);
  const entries = drafts.map((draft) => ({
    ...draft,
    ...author,
    id: uuid(),
    order: ++lastOrder,
    createdAt: now(),
    heldUntilMs,
  }));
  await saveEntries(entries);
  return entries;
}

/** Resolves once the drafts are on disk. Throws a StorageFault if they are not. */
export async function enqueue(drafts: readonly Draft[]): Promise<void> {
  await save(drafts);
}

/** Saves at once but sends only after UNDO_MS, and gives the function that takes it back. */
export async function enqueueUndoable(drafts: readonly Draft[]): Promise<() => Promise<void>> {
  // A second's grace, so that an Undo tapped at the last moment still wins.
  const entries = await save(drafts, Date.now() + UNDO_MS + 1000);
  return () => removeEntries(entries);
}

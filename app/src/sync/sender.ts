import { Refusal } from '@society-gate/core/kit/refusal';
import { exclusively } from '../platform/locks';
import { saveCache } from './cache';
import { NotSent, send } from './client';
import { now } from './clock';
import { backoffMs, online } from './health';
import { type OutboxEntry, outbox, removeEntries, rereadEntries, saveEntries } from './outbox';
import { nextTurn, type Turn } from './queue-order';
import { session } from './session';
import { queuedWrites, UNDO_MS } from './writes';

const LONGEST_HOLD_MS = 2 * UNDO_MS;

/** Entries that the server failed on. Each waits by itself, so that one cannot hold up the rest. */
const setbacks = new Map<string, { failures: number; untilMs: number }>();
let networkFailures = 0;
let draining: Promise<void> | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

function sendable(): OutboxEntry[] {
  const userId = session.get()?.user.id;
  return outbox.get().filter((entry) => !entry.refusal && entry.userId === userId && queuedWrites.has(entry.name));
}

function isReady({ id, heldUntilMs = 0 }: OutboxEntry): boolean {
  const heldForMs = heldUntilMs - Date.now();
  // A longer hold means that the phone's clock was set back.
  return (heldForMs <= 0 || heldForMs > LONGEST_HOLD_MS) && (setbacks.get(id)?.untilMs ?? 0) <= Date.now();
}

function whoseTurn(): Turn | undefined {
  return nextTurn(sendable(), ({ name }) => queuedWrites.get(name), isReady, Date.parse(now()));
}

async function deliver({ entry, followers }: Turn): Promise<void> {
  await rereadEntries([entry.id]);
  const write = queuedWrites.get(entry.name);
  if (!write || !sendable().includes(entry)) return;
  const input = write.amend?.(entry.input, followers) ?? entry.input;
  const idempotencyKey = input === entry.input ? entry.id : `${entry.id}:amended`;
  try {
    const reply = await send(write.operation, input, { idempotencyKey, membershipId: entry.membershipId });
    write.onSent(reply, entry.membershipId);
    // The reply is stored before the entry goes, so a restart in between still shows the visitor.
    await saveCache();
    await removeEntries([entry]);
    setbacks.delete(entry.id);
  } catch (error) {
    const isRefusal = error instanceof Refusal;
    if (isRefusal && !['signed_out', 'too_many_requests'].includes(error.code)) {
      return saveEntries([{ ...entry, refusal: error.code }]);
    }
    if (!isRefusal && !(error instanceof NotSent && error.reached)) throw error;
    const failures = (setbacks.get(entry.id)?.failures ?? 0) + 1;
    setbacks.set(entry.id, { failures, untilMs: Date.now() + backoffMs(failures) });
  }
}

async function drain(): Promise<void> {
  try {
    for (let turn = whoseTurn(); turn; turn = whoseTurn()) await deliver(turn);
    networkFailures = 0;
  } catch {
    networkFailures += 1;
  }
}

/** Sends whatever can be sent now, and keeps trying for as long as anything waits. */
export function flushOutbox(): Promise<void> {
  if (sendable().length === 0) return Promise.resolve();
  clearTimeout(timer);
  draining ??= exclusively(`outbox:${session.get()?.user.id}`, drain).finally(() => {
    draining = undefined;
    if (sendable().length) timer = setTimeout(flushOutbox, backoffMs(networkFailures));
  });
  return draining;
}

export function startSending(): void {
  outbox.subscribe(flushOutbox);
  session.subscribe(flushOutbox);
  online.subscribe(() => online.get() && flushOutbox());
  flushOutbox();
}

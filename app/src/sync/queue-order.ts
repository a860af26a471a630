import type { OutboxEntry } from './outbox';
import type { QueuedWrite } from './writes';

export interface Turn {
  entry: OutboxEntry;
  /** What waits behind it in its lane, bulky entries aside. */
  followers: OutboxEntry[];
}

/** Whose turn it is: each lane in order, a live visitor ahead of the backlog, and bulky entries last. */
export function nextTurn(
  waiting: readonly OutboxEntry[],
  writeOf: (entry: OutboxEntry) => Pick<QueuedWrite, 'urgentForMs' | 'bulky'> | undefined,
  isReady: (entry: OutboxEntry) => boolean,
  nowMs: number,
): Turn | undefined {
  const lanes = new Map<string, Turn>();
  let bulky: Turn | undefined;
  for (const entry of waiting) {
    const lane = lanes.get(entry.lane);
    if (writeOf(entry)?.bulky) bulky ??= !lane && isReady(entry) ? { entry, followers: [] } : undefined;
    else if (lane) lane.followers.push(entry);
    else lanes.set(entry.lane, { entry, followers: [] });
  }
  const ready = [...lanes.values()].filter(({ entry }) => isReady(entry));
  const isLive = ({ entry, followers }: Turn): boolean =>
    followers.length === 0 && nowMs - Date.parse(entry.createdAt) < (writeOf(entry)?.urgentForMs ?? -Infinity);
  return ready.find(isLive) ?? ready[0] ?? bulky;
}

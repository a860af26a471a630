import { MINUTE_MS } from '@society-gate/core/kit/time';
import {
  attachPhoto,
  changeVisit,
  createVisit,
  listCurrentVisits,
  type Visit,
  type VisitUpdate,
} from '@society-gate/core/visits/contract';
import { startVisit } from '@society-gate/core/visits/entry';
import { applyChange, type Change } from '@society-gate/core/visits/rules';
import { now } from '../../sync/clock';
import { online } from '../../sync/health';
import type { OutboxEntry } from '../../sync/outbox';
import { acting } from '../../sync/session';
import { keep, rowsOf, type SyncedSet } from '../../sync/sets';
import { type Draft, defineWrite, isFor } from '../../sync/writes';
import { joinDetails } from '../../ui/format';
import { flatSet } from '../flats/data';

function overlay(visits: Map<string, Visit>, entry: OutboxEntry): void {
  const { societyId, userId, createdAt } = entry;
  if (isFor(createVisit, entry)) {
    const { id = entry.id, gateId = '', flatId } = entry.input;
    if (visits.has(id)) return;
    const flatLabel = rowsOf(flatSet).find((flat) => flat.id === flatId)?.label ?? null;
    const { answerSeconds } = acting().membership;
    visits.set(
      id,
      startVisit({ ...entry.input, id, gateId, flatLabel, societyId, answerSeconds, loggedBy: userId }, createdAt),
    );
  } else if (isFor(changeVisit, entry)) {
    const visit = visits.get(entry.input.id);
    try {
      if (visit) visits.set(visit.id, applyChange(visit, entry.input, { userId, role: 'guard' }, createdAt));
    } catch {
      // The visit has moved on since. The server will say the same, and the entry will then ask for attention.
    }
  }
}

export const visitSet: SyncedSet<Visit> = {
  name: 'visits',
  read: listCurrentVisits,
  event: { name: 'visit_update', rowOf: (update) => (update as VisitUpdate).visit },
  overlay,
};

function onSent(visit: Visit, membershipId: string): void {
  keep(visitSet, visit, membershipId);
}

export const draftVisit = defineWrite({
  operation: createVisit,
  urgentForMs: 5 * MINUTE_MS,
  amend: (input, followers) => (followers.length ? { ...input, settledAtGate: true } : input),
  onSent,
});

export const draftPhoto = defineWrite({ operation: attachPhoto, bulky: true, onSent });

const draftOfChange = defineWrite({ operation: changeVisit, onSent });

/** When a guard's act happened, and whether the phone had a network then. */
export function hereAndNow(): { occurredAt: string; offline: boolean } {
  return { occurredAt: now(), offline: !online.get() };
}

export function draftChange(visit: Visit, change: Change): Draft {
  const label = joinDetails(visit.flatLabel, visit.visitorName);
  return draftOfChange({ id: visit.id, ...change, ...hereAndNow() }, { lane: visit.id, label });
}

import type { Role } from '../kit/operation';
import { badField, Refusal } from '../kit/refusal';
import { clamp, type Instant, later } from '../kit/time';
import type { Decision, RequestedState, Visit, VisitFlag } from './contract';
import { APPROVAL_LIFE_MS, asOf } from './deadlines';
import { canStep } from './machine';

export interface Change {
  state: RequestedState;
  reason?: string | null;
  /** Makes a guard's change a record of what happened then, rather than a request to act now. */
  occurredAt?: Instant;
  offline?: boolean;
}

export interface Actor {
  userId: string;
  role: Role;
}

/** The fields that a change sets. Undefined means that it is a repeat, which succeeds and does nothing. */
type Update = Partial<Visit> | undefined;

export function isParcel(visit: Pick<Visit, 'purpose'>): boolean {
  return visit.purpose === 'delivery' || visit.purpose === 'courier';
}

/** A guard speaks for the flat only when the flat cannot answer in the app. */
export function guardMayDecide(visit: Visit, offline: boolean): boolean {
  return visit.state === 'expired' || (visit.state === 'pending' && (offline || visit.offline || !visit.reachable));
}

/** The visit after a change, or the same object if the change is a repeat. Throws a Refusal if it is not allowed. */
export function applyChange<Row extends Visit>(stored: Row, change: Change, actor: Actor, now: Instant): Row {
  const visit = asOf(stored, now);
  const update =
    actor.role === 'guard'
      ? guardUpdate(visit, change, actor, clamp(change.occurredAt ?? now, visit.createdAt, now))
      : residentUpdate(visit, change.state, actor, now);
  if (!update) return stored;
  return { ...visit, ...update, offline: visit.offline || (actor.role === 'guard' && change.offline === true) };
}

function residentUpdate(visit: Visit, state: RequestedState, actor: Actor, now: Instant): Update {
  if (state === 'collected') return collect(visit, now);
  if (!isDecision(state)) throw new Refusal('forbidden');
  if (visit.decision === state && visit.decidedBy === actor.userId) return undefined;
  if (visit.state === 'expired') throw new Refusal('visit_expired');
  requireUndecided(visit, state);
  return { state, decision: state, decidedBy: actor.userId, decidedAt: now };
}

function guardUpdate(visit: Visit, change: Change, actor: Actor, at: Instant): Update {
  const { state } = change;
  if (isDecision(state)) return recordDecision(visit, { ...change, state }, actor, at);
  if (state === 'inside') return letIn(visit, at, change.occurredAt !== undefined);
  if (state === 'collected') return collect(visit, at);
  if (visit.state === state) return undefined;
  // Nothing is left to cancel once the flat has said no or the approval has run out.
  if (state === 'cancelled' && change.occurredAt && ['declined', 'lapsed'].includes(visit.state)) return undefined;
  requireStep(visit, state);
  return state === 'exited' ? { state, exitAt: visit.entryAt && visit.entryAt > at ? visit.entryAt : at } : { state };
}

function recordDecision(visit: Visit, change: Change & { state: Decision }, actor: Actor, at: Instant): Update {
  const { state, reason } = change;
  if (visit.decision === state && (visit.decidedBy === actor.userId || change.occurredAt)) return undefined;
  // Keeping a parcel lets nobody in, so it needs no word from the flat.
  const keepsParcel = state === 'left_at_gate';
  if (keepsParcel && visit.state === state) return undefined;
  if (keepsParcel && visit.state === 'approved' && isParcel(visit)) return { state };
  requireUndecided(visit, state);
  if (!keepsParcel && !guardMayDecide(visit, change.offline === true)) throw new Refusal('flat_may_answer');
  if (!keepsParcel && !reason) throw badField('reason', 'required');
  return { state, decision: state, decidedBy: actor.userId, decidedAt: at, reason: reason ?? 'parcel_kept' };
}

/** Someone who has walked in is never missing from the register: a conflict is flagged, not refused. */
function letIn(visit: Visit, at: Instant, hasHappened: boolean): Update {
  if (visit.entryAt) return undefined;
  if (!hasHappened) requireStep(visit, 'inside');
  const wasApproved = visit.decision === 'approved' && at < later(visit.decidedAt ?? at, APPROVAL_LIFE_MS);
  if (wasApproved && visit.state !== 'cancelled') return { state: 'inside', entryAt: at };
  const flag: VisitFlag = visit.decision === 'declined' ? 'entered_after_decline' : 'entered_without_approval';
  return { state: 'inside', entryAt: at, flags: [...visit.flags, flag] };
}

function collect(visit: Visit, at: Instant): Update {
  if (visit.state === 'collected') return undefined;
  requireStep(visit, 'collected');
  return { state: 'collected', exitAt: at };
}

function isDecision(state: RequestedState): state is Decision {
  return state === 'approved' || state === 'declined' || state === 'left_at_gate';
}

function requireUndecided(visit: Visit, decision: Decision): void {
  if (visit.state === 'cancelled') throw new Refusal('visit_cancelled');
  if (visit.decision || visit.entryAt) throw new Refusal('already_decided', { state: visit.state });
  if (decision === 'left_at_gate' && !isParcel(visit)) throw new Refusal('wrong_state', { state: visit.state });
  requireStep(visit, decision);
}

function requireStep(visit: Visit, state: RequestedState): void {
  if (!canStep(visit.state, state)) throw new Refusal('wrong_state', { state: visit.state });
}

import { DAY_MS, HOUR_MS, type Instant, later } from '../kit/time';
import type { Visit, VisitState } from './contract';

export const APPROVAL_LIFE_MS = HOUR_MS;
export const LONGEST_STAY_MS = DAY_MS;

/** States in which someone or something is still at or past the gate. */
export const OPEN_STATES: readonly VisitState[] = ['pending', 'approved', 'inside', 'left_at_gate'];

interface Deadline {
  at: Instant;
  state: VisitState;
}

/** When the visit moves on by itself, and where to. */
export function nextDeadline(visit: Visit): Deadline | undefined {
  if (visit.state === 'pending') return { at: visit.answerBy, state: 'expired' };
  if (visit.state === 'approved' && visit.decidedAt) {
    return { at: later(visit.decidedAt, APPROVAL_LIFE_MS), state: 'lapsed' };
  }
  if (visit.state === 'inside' && visit.entryAt) {
    return { at: later(visit.entryAt, LONGEST_STAY_MS), state: 'exit_not_recorded' };
  }
  return undefined;
}

/** The visit as it stands at a moment, whether or not the sweeper has met its deadline yet. */
export function asOf<Row extends Visit>(visit: Row, now: Instant): Row {
  const deadline = nextDeadline(visit);
  return deadline && deadline.at <= now ? { ...visit, state: deadline.state } : visit;
}

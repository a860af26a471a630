import { setup } from 'xstate';
import type { RequestedState, VisitState } from './contract';

/** The steps that a person may take from each state. Who may take them, and when, is in the rules. */
export const visitMachine = setup({ types: { events: {} as { type: RequestedState } } }).createMachine({
  id: 'visit',
  initial: 'pending',
  states: {
    pending: {
      on: { approved: 'approved', declined: 'declined', left_at_gate: 'left_at_gate', cancelled: 'cancelled' },
    },
    expired: {
      on: { approved: 'approved', declined: 'declined', left_at_gate: 'left_at_gate', cancelled: 'cancelled' },
    },
    approved: { on: { inside: 'inside', left_at_gate: 'left_at_gate', cancelled: 'cancelled' } },
    inside: { on: { exited: 'exited' } },
    exit_not_recorded: { on: { exited: 'exited' } },
    left_at_gate: { on: { collected: 'collected', cancelled: 'cancelled' } },
    declined: {},
    lapsed: {},
    exited: {},
    collected: {},
    cancelled: {},
  } satisfies Record<VisitState, object>,
});

export function canStep(from: VisitState, to: RequestedState): boolean {
  return visitMachine.resolveState({ value: from, context: {} }).can({ type: to });
}

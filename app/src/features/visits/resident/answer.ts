import { changeVisit, type RequestedState, type Visit } from '@society-gate/core/visits/contract';
import { assign, fromPromise, setup } from 'xstate';
import { problemOf } from '../../../forms/problems';
import { catchUp } from '../../../sync/catch-up';
import { send } from '../../../sync/client';
import { keep } from '../../../sync/sets';
import { visitSet } from '../data';

export interface Answer {
  visitId: string;
  membershipId: string;
  state: RequestedState;
}

/** Never queued: a late yes could let in someone who was turned away. The server takes a repeat quietly. */
export async function sendAnswer({ visitId, membershipId, state }: Answer): Promise<Visit> {
  const visit = await send(changeVisit, { id: visitId, state }, { membershipId });
  keep(visitSet, visit, membershipId);
  return visit;
}

/** A resident's side of a visit. While an answer is on its way, further taps do nothing. */
export const answerMachine = setup({
  types: { context: {} as { answer?: Answer; problem?: string }, events: {} as { type: 'answer'; answer: Answer } },
  actors: { sendAnswer: fromPromise<Visit, Answer>(({ input }) => sendAnswer(input)) },
}).createMachine({
  context: {},
  initial: 'asking',
  states: {
    asking: {
      on: {
        answer: { target: 'sending', actions: assign(({ event }) => ({ answer: event.answer, problem: undefined })) },
      },
    },
    sending: {
      invoke: {
        src: 'sendAnswer',
        input: ({ event }) => event.answer,
        onDone: 'asking',
        onError: {
          target: 'asking',
          actions: [assign({ problem: ({ event }) => problemOf(event.error) }), () => catchUp()],
        },
      },
    },
  },
});

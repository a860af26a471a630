import type { InputOf, Operation, OutputOf, RefusalOf } from '@society-gate/core/kit/operation';
import { useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { NotSent, send } from '../sync/client';
import { type Explanations, problemOf, useExplanation } from './problems';

export interface Action {
  /** Runs the job unless one is running. A failure becomes `problem` instead of being thrown. */
  run(job: () => Promise<unknown>): Promise<void>;
  busy: boolean;
  /** What went wrong, in the user's language. */
  problem?: string;
  explanations?: Explanations;
}

export function useAction(explanations?: Explanations): Action {
  const [state, setState] = useState<{ busy: boolean; problem?: string }>({ busy: false });
  // State changes only at the next render, and a double tap can be quicker than that.
  const isRunning = useRef(false);
  async function run(job: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ busy: true });
    const problem = await job().then(() => undefined, problemOf);
    isRunning.current = false;
    setState({ busy: false, problem });
  }
  return { run, busy: state.busy, problem: useExplanation(state.problem, explanations), explanations };
}

export interface Request<Op extends Operation> extends Action {
  /** Call it inside `run` or a form's submit. Repeating an unanswered request reuses its key, so it happens once. */
  send(input: InputOf<Op>): Promise<OutputOf<Op>>;
}

/** A write whose answer the person needs now. The compiler asks for words for each of its refusals. */
export function useRequest<Op extends Operation>(op: Op, explanations: Record<RefusalOf<Op>, string>): Request<Op> {
  const unanswered = useRef<{ json: string; key: string }>(undefined);
  return {
    ...useAction(explanations),
    async send(input) {
      // An import is safe to repeat by itself, and its file is too large to compare.
      if (op.maxUploadBytes) return send(op, input);
      const json = JSON.stringify(input);
      const attempt = unanswered.current?.json === json ? unanswered.current : { json, key: uuid() };
      unanswered.current = undefined;
      return send(op, input, { idempotencyKey: attempt.key }).catch((error: unknown) => {
        if (error instanceof NotSent) unanswered.current = attempt;
        throw error;
      });
    },
  };
}

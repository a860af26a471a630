import type { Language } from '@society-gate/core/auth/contract';
import type { Access, Operation, OutputOf, ParsedOf, Role } from '@society-gate/core/kit/operation';
import { Refusal } from '@society-gate/core/kit/refusal';
import type { Bearer } from './tokens';
import type { Work } from './work';

export interface Stranger {
  address: string;
}

export interface Person extends Stranger, Bearer {}

export interface Member extends Person {
  membershipId: string;
  societyId: string;
  role: Role;
  flatId: string | null;
  tenancyId: string | null;
}

type CallerOf<Who extends Access> = Who extends 'anyone' ? Stranger : Who extends 'user' ? Person : Member;

export interface Handler {
  operation: Operation;
  run(work: Work, input: never, caller: never): Promise<unknown>;
}

export function handle<Op extends Operation>(
  operation: Op,
  run: (work: Work, input: ParsedOf<Op>, caller: CallerOf<Op['access']>) => Promise<OutputOf<Op>>,
): Handler {
  return { operation, run };
}

/** A refusal whose transaction still commits, so that a wrong guess is counted. */
export class CountedRefusal extends Refusal {}

/** A chore that sees every society. It returns true if it stopped at its batch size with more to do. */
export interface Sweep {
  everyMs: number;
  run(work: Work): Promise<boolean>;
}

/** The words of a push. They pass through Google or Apple, so they name no person or flat. */
export type AlertWords = Record<Language, { title: string; body: string }>;

export interface Feature {
  handlers: Handler[];
  sweeps?: Sweep[];
  /** By category. */
  alertWords?: Record<string, AlertWords>;
}

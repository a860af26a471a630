import { parseInput } from '@society-gate/core/kit/operation';
import * as v from 'valibot';
import { authenticate } from './authenticate';
import { CountedRefusal, type Handler, type Member, type Person, type Stranger } from './feature';
import { fingerprint, once } from './idempotency';
import type { Services } from './services';
import { transact, type Work } from './work';

export interface Call {
  input: unknown;
  address: string;
  token?: string;
  membershipId?: string;
  idempotencyKey?: string;
}

/** The one way in: authenticate, check the role, parse, and run the handler in a single scoped transaction. */
export async function runOperation(services: Services, handler: Handler, call: Call): Promise<unknown> {
  const { access } = handler.operation;
  const bearer = access === 'anyone' ? undefined : await services.tokens.verify(call.token);
  const outcome = await transact(services, async (work) => {
    const stranger = { address: call.address };
    const caller =
      access === 'anyone' || !bearer
        ? stranger
        : await authenticate(work, access, { ...stranger, ...bearer }, call.membershipId);
    return answer(work, handler, call, caller).catch((error: unknown) => {
      if (error instanceof CountedRefusal) return error;
      throw error;
    });
  });
  if (outcome instanceof CountedRefusal) throw outcome;
  return outcome;
}

async function answer(work: Work, handler: Handler, call: Call, caller: Stranger | Person | Member): Promise<unknown> {
  const { operation } = handler;
  const input = parseInput(operation, call.input);
  const run = async (): Promise<unknown> =>
    v.parse(operation.output, await handler.run(work, input as never, caller as never));
  if (operation.method === 'GET' || !call.idempotencyKey) return run();

  const request = fingerprint(operation.name, input);
  // A stranger has no identity, so only the very same request may have the reply again.
  const owner = 'membershipId' in caller ? caller.membershipId : 'userId' in caller ? caller.userId : request;
  return once(work, [owner, call.idempotencyKey], request, run);
}

import { randomUUID } from 'node:crypto';
import { audience } from '../../kit/audience';
import { accessChanged } from '../../kit/sockets';
import type { Work } from '../../kit/work';

/** Signs a device in and gives its token. */
export async function startSignIn(work: Work, userId: string): Promise<string> {
  const signInId = randomUUID();
  await work.db.insertInto('signIn').values({ id: signInId, userId, createdAt: work.now }).execute();
  work.actorId = userId;
  work.audit('sign_in.start', signInId);
  return work.services.tokens.issue({ userId, signInId });
}

export async function endSignIn(work: Work, signInId: string): Promise<void> {
  await work.db.updateTable('signIn').set({ endedAt: work.now }).where('id', '=', signInId).execute();
  work.audit('sign_in.end', signInId);
  accessChanged(work, audience.device(signInId));
}

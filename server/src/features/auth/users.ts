import { randomUUID } from 'node:crypto';
import type { User } from '@society-gate/core/auth/contract';
import type { Work } from '../../kit/work';

export async function findUser(work: Work, userId: string): Promise<User> {
  return work.db
    .selectFrom('appUser')
    .selectAll()
    .where('id', '=', userId)
    .$narrowType<{ phone: string }>()
    .executeTakeFirstOrThrow();
}

/** The user who holds a phone, made on the phone's first sign-in. */
export async function userIdFor(work: Work, phone: string): Promise<string> {
  const { id } = await work.db
    .insertInto('appUser')
    .values({ id: randomUUID(), phone, name: '', language: 'hi', createdAt: work.now })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet({ phone }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** A person takes their name from the first invitation that they accept. */
export async function nameIfNameless(work: Work, userId: string, name: string): Promise<void> {
  await work.db.updateTable('appUser').set({ name }).where('id', '=', userId).where('name', '=', '').execute();
}

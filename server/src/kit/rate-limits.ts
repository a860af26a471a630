import { Refusal } from '@society-gate/core/kit/refusal';
import { later, MINUTE_MS, SECOND_MS } from '@society-gate/core/kit/time';
import { sql } from 'kysely';
import type { Sweep } from './feature';
import type { Work } from './work';

export interface Limit {
  name: string;
  most: number;
  perMs: number;
}

/** Counts one use, or refuses. The count commits with the transaction, and holds across every node. */
export async function spend(work: Work, limit: Limit, who: string): Promise<void> {
  const lapsed = sql<boolean>`rate_limit.resets_at <= ${work.now}`;
  const { used, resetsAt } = await work.db
    .insertInto('rateLimit')
    .values({ subject: work.services.keyed('limit', limit.name, who), used: 1, resetsAt: later(work.now, limit.perMs) })
    .onConflict((conflict) =>
      conflict.column('subject').doUpdateSet({
        used: sql`case when ${lapsed} then 1 else rate_limit.used + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else rate_limit.resets_at end`,
      }),
    )
    .returning(['used', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (used <= limit.most) return;
  const retryAfterSeconds = Math.ceil((Date.parse(resetsAt) - Date.parse(work.now)) / SECOND_MS);
  throw new Refusal('too_many_requests', { retryAfterSeconds });
}

export async function forgive(work: Work, limit: Limit, who: string): Promise<void> {
  await work.db
    .deleteFrom('rateLimit')
    .where('subject', '=', work.services.keyed('limit', limit.name, who))
    .execute();
}

export const forgetLapsedLimits: Sweep = {
  everyMs: 10 * MINUTE_MS,
  async run({ db, now }) {
    await db.deleteFrom('rateLimit').where('resetsAt', '<', now).execute();
    return false;
  },
};

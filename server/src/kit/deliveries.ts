import type { Instant } from '@society-gate/core/kit/time';
import { later, MINUTE_MS, SECOND_MS } from '@society-gate/core/kit/time';
import { type ExpressionBuilder, type ExpressionWrapper, type SqlBool, sql } from 'kysely';
import { anyId } from './database/database';
import type { Tables } from './database/tables';
import type { AlertWords, Sweep } from './feature';
import type { PushMessage, Services } from './services';
import { seeAllSocieties, transact, type Work } from './work';

const BATCH = 200;
const FIRST_RETRY_MS = 5 * SECOND_MS;

/** The hub audience on which a commit announces new deliveries. */
export const DISPATCHER = 'dispatcher';

export interface NewAlert {
  categoryId: string;
  /** Identifiers only. */
  data: Record<string, string>;
  expiresAt: Instant;
}

type Recipients = (
  members: ExpressionBuilder<Tables, 'membership'>,
) => ExpressionWrapper<Tables, 'membership', SqlBool>;

export function household(tenancyId: string): Recipients {
  return (members) => members('membership.tenancyId', '=', tenancyId);
}

/** Queues an alert for every signed-in device of these active members, and says how many devices that is. */
export async function alert(work: Work, recipients: Recipients, message: NewAlert): Promise<number> {
  const members = work.db
    .selectFrom('membership')
    .select(['membership.id', 'membership.userId'])
    .where('membership.societyId', '=', work.societyId)
    .where('membership.status', '=', 'active')
    .where(recipients);
  const { numAffectedRows } = await sql`
    insert into delivery (society_id, user_id, sign_in_id, membership_id, category_id, data, expires_at, send_at)
    select ${work.societyId}::uuid, member.user_id, sign_in.id, member.id, ${message.categoryId}::text,
      ${JSON.stringify(message.data)}::jsonb, ${message.expiresAt}::timestamptz, ${work.now}::timestamptz
    from ${members} as member join sign_in on sign_in.user_id = member.user_id and sign_in.ended_at is null
  `.execute(work.db);
  if (numAffectedRows) work.tell(DISPATCHER, 'queued');
  return Number(numAffectedRows);
}

/** Claims what is due by moving its next try on, so that a crash while sending only delays it. */
async function claim(work: Work, words: Record<string, AlertWords>): Promise<(PushMessage & { id: string })[]> {
  await seeAllSocieties(work);
  const { rows } = await sql<{
    id: string;
    signInId: string;
    categoryId: string;
    data: PushMessage['data'];
    language: keyof AlertWords;
  }>`
    with due as materialized (
      select society_id, id from delivery where send_at <= ${work.now} and expires_at > ${work.now}
      order by send_at limit ${sql.lit(BATCH)} for update skip locked
    )
    update delivery
    set tries = tries + 1, send_at = ${work.now}::timestamptz + ${sql.lit(`${FIRST_RETRY_MS} ms`)}::interval * 2 ^ least(tries, 8)
    from due, app_user
    where (delivery.society_id, delivery.id) = (due.society_id, due.id) and app_user.id = delivery.user_id
    returning delivery.id, sign_in_id, category_id, data, language`.execute(work.db);
  return rows.map(({ id, signInId, categoryId, data, language }) => {
    const { title, body } = words[categoryId]?.[language] ?? { title: 'Society Gate', body: '' };
    return { id, to: signInId, title, body, data, categoryId };
  });
}

/** Hands due deliveries to the push sender, outside any transaction. Returns true if more may be waiting. */
export async function dispatch(services: Services, words: Record<string, AlertWords>): Promise<boolean> {
  const due = await transact(services, (work) => claim(work, words));
  const results = await Promise.allSettled(due.map(({ id, ...message }) => services.pushSender.send(message)));
  const sent = due.filter((_, index) => results[index]?.status === 'fulfilled').map(({ id }) => id);
  if (sent.length < due.length) services.log.warn({ failed: due.length - sent.length }, 'pushes will be retried');
  if (sent.length === 0) return false;
  await transact(services, async (work) => {
    await seeAllSocieties(work);
    await work.db
      .updateTable('delivery')
      .set({ sendAt: null })
      .where('sendAt', 'is not', null)
      .where('id', '=', anyId(sent))
      .execute();
  });
  return due.length === BATCH;
}

export const forgetExpiredDeliveries: Sweep = {
  everyMs: MINUTE_MS,
  async run({ db, now }) {
    await db.deleteFrom('delivery').where('expiresAt', '<', later(now, -MINUTE_MS)).execute();
    return false;
  },
};

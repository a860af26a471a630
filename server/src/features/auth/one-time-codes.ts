import { randomInt, timingSafeEqual } from 'node:crypto';
import { type Language, RESEND_WAIT_SECONDS } from '@society-gate/core/auth/contract';
import { Refusal } from '@society-gate/core/kit/refusal';
import { DAY_MS, HOUR_MS, later, MINUTE_MS, SECOND_MS } from '@society-gate/core/kit/time';
import { CountedRefusal, type Sweep } from '../../kit/feature';
import { forgive, type Limit, spend } from '../../kit/rate-limits';
import type { Work } from '../../kit/work';

const CODE_LIFE_MS = 5 * MINUTE_MS;
const MAX_TRIES = 5;

const RESEND_WAIT: Limit = { name: 'code wait', most: 1, perMs: RESEND_WAIT_SECONDS * SECOND_MS };
const HOURLY: Limit = { name: 'codes an hour', most: 8, perMs: HOUR_MS };
const DAILY: Limit = { name: 'codes a day', most: 20, perMs: DAY_MS };
/** Loose, because a whole society signs in from one carrier address on its first evening. */
const PER_ADDRESS: Limit = { name: 'codes an address', most: 1000, perMs: HOUR_MS };

/** A code proves a phone for one purpose only. */
export interface CodeSubject {
  phone: string;
  purpose: string;
}

export async function sendCode(
  work: Work,
  { phone, purpose }: CodeSubject,
  from: { address: string; language: Language },
): Promise<{ resendAfterSeconds: number }> {
  const { keyed, otpSender, smsPerDay, log } = work.services;
  await spend(work, RESEND_WAIT, `${purpose} ${phone}`);
  await spend(work, HOURLY, phone);
  await spend(work, DAILY, phone);
  await spend(work, PER_ADDRESS, from.address);
  await spend(work, { name: 'sms budget', most: smsPerDay, perMs: DAY_MS }, 'server');

  const code = randomInt(1_000_000).toString().padStart(6, '0');
  const fresh = { codeHash: keyed('code', purpose, phone, code), tries: 0, expiresAt: later(work.now, CODE_LIFE_MS) };
  await work.db
    .insertInto('oneTimeCode')
    .values({ subject: keyed('code subject', purpose, phone), ...fresh })
    .onConflict((conflict) => conflict.column('subject').doUpdateSet(fresh))
    .execute();
  work.afterCommit(() =>
    otpSender.send({ phone, code, language: from.language }).catch((error: Error) => {
      log.error({ reason: error.message }, 'one-time code not sent');
      throw new Refusal('sms_unavailable');
    }),
  );
  return { resendAfterSeconds: RESEND_WAIT_SECONDS };
}

/** Uses the code up, or refuses with `wrong_code`. Call it before any other write, since a miss commits. */
export async function spendCode(work: Work, { phone, purpose }: CodeSubject, code: string): Promise<void> {
  const { keyed } = work.services;
  const subject = keyed('code subject', purpose, phone);
  const stored = await work.db
    .updateTable('oneTimeCode')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('subject', '=', subject)
    .where('tries', '<', MAX_TRIES)
    .where('expiresAt', '>', work.now)
    .returning('codeHash')
    .executeTakeFirst();
  if (!stored || !timingSafeEqual(stored.codeHash, keyed('code', purpose, phone, code))) {
    throw new CountedRefusal('wrong_code');
  }
  await work.db.deleteFrom('oneTimeCode').where('subject', '=', subject).execute();
  await forgive(work, RESEND_WAIT, `${purpose} ${phone}`);
}

export const forgetExpiredCodes: Sweep = {
  everyMs: 10 * MINUTE_MS,
  async run({ db, now }) {
    await db.deleteFrom('oneTimeCode').where('expiresAt', '<', now).execute();
    return false;
  },
};

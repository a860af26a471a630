import { createHash } from 'node:crypto';
import { Refusal } from '@society-gate/core/kit/refusal';
import { DAY_MS, later, MINUTE_MS } from '@society-gate/core/kit/time';
import { sql } from 'kysely';
import type { Sweep } from './feature';
import { seal, unseal } from './keys';
import type { Work } from './work';

const KEPT_MS = 7 * DAY_MS;
const BATCH = 2000;

export function fingerprint(operationName: string, input: unknown): string {
  const { file } = input as { file?: Uint8Array };
  return createHash('sha256')
    .update(operationName)
    .update(file ?? JSON.stringify(input))
    .digest('base64');
}

/**
 * Runs a write once for its key and gives every repeat the first reply. The reply is sealed under the
 * caller's key, which is never stored, so these rows keep no readable name, phone or token.
 */
export async function once(
  work: Work,
  key: string[],
  request: string,
  write: () => Promise<unknown>,
): Promise<unknown> {
  const keyHash = work.services.keyed('idempotency', ...key);
  const sealingKey = work.services.keyed('reply', ...key);
  const { rows } = await sql<{ sealed: Buffer | null }>`select earlier_reply(${keyHash}) as sealed`.execute(work.db);
  if (rows[0]?.sealed) {
    const earlier = JSON.parse(unseal(sealingKey, rows[0].sealed).toString());
    if (earlier.request !== request) throw new Refusal('idempotency_key_reused');
    return earlier.reply;
  }
  const reply = await write();
  const sealedReply = seal(sealingKey, Buffer.from(JSON.stringify({ request, reply })));
  await work.db.insertInto('idempotency').values({ keyHash, sealedReply, createdAt: work.now }).execute();
  return reply;
}

export const forgetOldReplies: Sweep = {
  everyMs: MINUTE_MS,
  async run({ db, now }) {
    const old = db.selectFrom('idempotency').select('keyHash').where('createdAt', '<', later(now, -KEPT_MS));
    const deleted = await db.deleteFrom('idempotency').where('keyHash', 'in', old.limit(BATCH)).executeTakeFirst();
    return Number(deleted.numDeletedRows) === BATCH;
  },
};

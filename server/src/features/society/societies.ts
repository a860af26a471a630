import { randomUUID } from 'node:crypto';
import type { SocietyDetails } from '@society-gate/core/society/contract';
import type { Work } from '../../kit/work';

/** Makes a society with its first gate, and leaves the transaction inside it. */
export async function addSociety(work: Work, { name, city, pinCode }: SocietyDetails): Promise<string> {
  const societyId = randomUUID();
  await work.enter(societyId);
  await work.db.insertInto('society').values({ societyId, name, city, pinCode, createdAt: work.now }).execute();
  await work.db.insertInto('gate').values({ societyId, id: randomUUID(), createdAt: work.now }).execute();
  work.audit('society.create', societyId);
  return societyId;
}

/** Makes office bearers' changes to flats and members take turns. The gate's writes do not wait for it. */
export async function lockSociety(work: Work): Promise<void> {
  await work.db
    .selectFrom('society')
    .select('societyId')
    .where('societyId', '=', work.societyId)
    .forNoKeyUpdate()
    .execute();
}

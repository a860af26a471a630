import { randomUUID } from 'node:crypto';
import { anyId, manyRows } from '../../kit/database/database';
import type { Work } from '../../kit/work';
import { setOccupancy } from './flats';

/** Closes tenancies and opens a vacant one in each flat, so that whoever comes next sees nothing of the last family. */
export async function endTenancies(work: Work, ids: readonly string[]): Promise<void> {
  const { db, societyId, now } = work;
  const ended = await db
    .updateTable('tenancy')
    .set({ endedAt: now })
    .where('societyId', '=', societyId)
    .where('id', '=', anyId(ids))
    .where('endedAt', 'is', null)
    .returning(['id', 'flatId'])
    .execute();
  const next = ended.map(({ flatId }) => ({ societyId, id: randomUUID(), flatId, startedAt: now }));
  await db.insertInto('tenancy').expression(manyRows('tenancy', next)).execute();
  for (const { id, flatId } of ended) work.audit('tenancy.end', id, { flatId });
  await setOccupancy(
    work,
    ended.map(({ flatId }) => flatId),
    'vacant',
  );
}

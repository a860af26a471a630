import { readRevisions } from '@society-gate/core/kit/realtime';
import { sql } from 'kysely';
import { audiencesOf } from './audience';
import { handle } from './feature';
import type { Work } from './work';

/** Marks a slow-changing set as changed for these audiences, whose phones then fetch it again. */
export async function revise(work: Work, topic: string, audiences: readonly string[]): Promise<void> {
  // Sorted, so that two transactions lock the rows in the same order.
  const sorted = [...new Set(audiences)].sort();
  await sql`
    insert into revision select ${work.societyId}::uuid, unnest(${sorted}::text[]), ${topic}::text, 1
    on conflict (society_id, audience, topic) do update set version = revision.version + 1`.execute(work.db);
  for (const to of sorted) work.tell(to, 'revised', { topic });
}

export const revisionsHandler = handle(readRevisions, async (work, _, caller) => {
  const rows = await work.db
    .selectFrom('revision')
    .select((eb) => ['topic', eb.fn.sum<number>('version').as('version')])
    .where('societyId', '=', work.societyId)
    .where('audience', 'in', audiencesOf(caller))
    .groupBy('topic')
    .execute();
  return Object.fromEntries(rows.map(({ topic, version }) => [topic, version]));
});

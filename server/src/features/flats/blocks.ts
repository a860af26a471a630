import { randomUUID } from 'node:crypto';
import type { Block } from '@society-gate/core/flats/contract';
import { placeKey } from '@society-gate/core/kit/flat-names';
import { audience } from '../../kit/audience';
import { manyRows } from '../../kit/database/database';
import { revise } from '../../kit/revisions';
import type { Work } from '../../kit/work';

export async function allBlocks({ db, societyId }: Work): Promise<Block[]> {
  return db.selectFrom('block').select(['id', 'name']).where('societyId', '=', societyId).orderBy('key').execute();
}

/** Adds the blocks that do not exist yet, and gives only those. */
export async function insertBlocks(work: Work, names: readonly string[]): Promise<Block[]> {
  const rows = names.map((name) => ({ societyId: work.societyId, id: randomUUID(), name, key: placeKey(name) }));
  const added = await work.db
    .insertInto('block')
    .expression(manyRows('block', rows))
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'name'])
    .execute();
  for (const block of added) work.audit('block.create', block.id);
  if (added.length) await revise(work, 'blocks', [audience.office(work.societyId)]);
  return added;
}

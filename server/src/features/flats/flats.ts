import { randomUUID } from 'node:crypto';
import { type Block, type Flat, MAX_FLATS, type Occupancy } from '@society-gate/core/flats/contract';
import { flatLabel, placeKey } from '@society-gate/core/kit/flat-names';
import { notFound, Refusal } from '@society-gate/core/kit/refusal';
import { instant } from '@society-gate/core/kit/time';
import { audience } from '../../kit/audience';
import { anyId, manyRows, noteBulkLoad } from '../../kit/database/database';
import { revise } from '../../kit/revisions';
import type { Work } from '../../kit/work';

export interface StoredFlat extends Flat {
  key: string;
  /** The tenancy that is open now. */
  tenancyId: string;
}

export interface NewFlat {
  block: Block | null;
  number: string;
  extension: string | null;
}

/** The society's flats, or only those with the given identifiers. */
export async function findFlats({ db, societyId }: Work, ids?: readonly string[]): Promise<StoredFlat[]> {
  return db
    .selectFrom('flat')
    .innerJoin('tenancy', (join) =>
      join.onRef('tenancy.societyId', '=', 'flat.societyId').onRef('flatId', '=', 'flat.id'),
    )
    .leftJoin('block', (join) => join.onRef('block.societyId', '=', 'flat.societyId').onRef('block.id', '=', 'blockId'))
    .selectAll('flat')
    .select(['block.name as block', 'tenancy.id as tenancyId'])
    .where('flat.societyId', '=', societyId)
    .where('tenancy.endedAt', 'is', null)
    .$if(ids !== undefined, (query) => query.where('flat.id', '=', anyId(ids ?? [])))
    .orderBy('flat.key')
    .execute();
}

export async function findFlat(work: Work, id: string): Promise<StoredFlat> {
  const [flat] = await findFlats(work, [id]);
  if (!flat) throw notFound();
  return flat;
}

export function flatsChanged(work: Work): Promise<void> {
  return revise(work, 'flats', [audience.gate(work.societyId), audience.office(work.societyId)]);
}

/** Adds the flats that do not exist yet, each with its first tenancy, and gives the identifiers of those. */
export async function insertFlats(work: Work, flats: readonly NewFlat[]): Promise<string[]> {
  const { db, societyId } = work;
  const rows = flats.map(({ block, number, extension }) => {
    const label = flatLabel(block?.name ?? null, number);
    const names = { number, label, key: placeKey(label) };
    return { societyId, id: randomUUID(), blockId: block?.id, ...names, extension, occupancy: 'vacant' };
  });
  const added = await db
    .insertInto('flat')
    .expression(manyRows('flat', rows))
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  if (added.length === 0) return [];
  await noteBulkLoad(db, 'flat', added.length);

  const { total } = await db
    .selectFrom('flat')
    .select((eb) => eb.fn.countAll<number>().as('total'))
    .where('societyId', '=', societyId)
    .executeTakeFirstOrThrow();
  if (total > MAX_FLATS) throw new Refusal('too_many_flats');

  // The first tenancy reaches back for ever, so an entry of any date belongs to one.
  const tenancies = added.map(({ id }) => ({ societyId, id: randomUUID(), flatId: id, startedAt: instant(0) }));
  await db.insertInto('tenancy').expression(manyRows('tenancy', tenancies)).execute();
  await noteBulkLoad(db, 'tenancy', added.length);
  for (const { id } of added) work.audit('flat.create', id);
  await flatsChanged(work);
  return added.map(({ id }) => id);
}

export async function setOccupancy(work: Work, flatIds: readonly string[], occupancy: Occupancy): Promise<void> {
  const changed = await work.db
    .updateTable('flat')
    .set({ occupancy })
    .where('societyId', '=', work.societyId)
    .where('id', '=', anyId(flatIds))
    .where('occupancy', '<>', occupancy)
    .returning('id')
    .execute();
  for (const { id } of changed) work.audit('flat.update', id, { fields: ['occupancy'] });
  if (changed.length) await flatsChanged(work);
}

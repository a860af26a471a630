import { addBlock, addFlats, editFlat, listBlocks, listFlats } from '@society-gate/core/flats/contract';
import { flatLabel, placeKey } from '@society-gate/core/kit/flat-names';
import { notFound, Refusal } from '@society-gate/core/kit/refusal';
import { type Feature, handle } from '../../kit/feature';
import { lockSociety } from '../society/societies';
import { allBlocks, insertBlocks } from './blocks';
import { findFlat, findFlats, flatsChanged, insertFlats } from './flats';

export const flats: Feature = {
  handlers: [
    handle(listBlocks, async (work) => ({ items: await allBlocks(work) })),

    handle(addBlock, async (work, { name }) => {
      await lockSociety(work);
      const [block] = await insertBlocks(work, [name]);
      if (!block) throw new Refusal('block_exists');
      return block;
    }),

    handle(listFlats, async (work, _, { flatId }) => ({ items: await findFlats(work, flatId ? [flatId] : undefined) })),

    handle(addFlats, async (work, { blockId, flats }) => {
      await lockSociety(work);
      const block = blockId ? (await allBlocks(work)).find(({ id }) => id === blockId) : null;
      if (block === undefined) throw notFound();
      const added = await insertFlats(
        work,
        flats.map((flat) => ({ ...flat, block })),
      );
      if (added.length === 0) throw new Refusal('flat_exists');
      return { items: await findFlats(work, added) };
    }),

    handle(editFlat, async (work, { id, ...fields }) => {
      await lockSociety(work);
      const flat = await findFlat(work, id);
      const label = flatLabel(flat.block, fields.number);
      const key = placeKey(label);
      const namesake = await work.db
        .selectFrom('flat')
        .select('id')
        .where((eb) => eb.and({ societyId: work.societyId, key }))
        .executeTakeFirst();
      if (namesake && namesake.id !== id) throw new Refusal('flat_exists');
      await work.db
        .updateTable('flat')
        .set({ ...fields, label, key })
        .where((eb) => eb.and({ societyId: work.societyId, id }))
        .execute();
      const changed = (['number', 'extension', 'occupancy'] as const).filter((name) => flat[name] !== fields[name]);
      work.audit('flat.update', id, { fields: changed });
      await flatsChanged(work);
      return { ...flat, ...fields, label };
    }),
  ],
};

import { placeKey } from '@society-gate/core/kit/flat-names';
import { importRoster, previewRoster, type RosterResult } from '@society-gate/core/roster/contract';
import { type Feature, handle } from '../../kit/feature';
import type { Work } from '../../kit/work';
import { allBlocks, insertBlocks } from '../flats/blocks';
import { findFlats, insertFlats, setOccupancy } from '../flats/flats';
import { invite } from '../members/invitations';
import { findMembers } from '../members/members';
import { lockSociety } from '../society/societies';
import { flatKeyOf, planRoster, type RosterPlan } from './plan';
import { readRoster } from './read-roster';

async function plan(work: Work, file: Uint8Array): Promise<RosterPlan> {
  const roster = await readRoster(file);
  const stored = { blocks: await allBlocks(work), flats: await findFlats(work), members: await findMembers(work) };
  return planRoster(roster, stored, work.now);
}

function resultOf({ rows, errors, missingBlocks, missingFlats }: RosterPlan): RosterResult {
  return { rows, errors, newBlocks: missingBlocks.length, newFlats: missingFlats.length };
}

async function carryOut(work: Work, { rows, missingBlocks, missingFlats }: RosterPlan): Promise<void> {
  await insertBlocks(work, missingBlocks);
  const blocks = new Map((await allBlocks(work)).map((block) => [placeKey(block.name), block]));
  await insertFlats(
    work,
    missingFlats.map(({ block, number }) => ({
      number,
      extension: null,
      block: blocks.get(placeKey(block ?? '')) ?? null,
    })),
  );

  const flats = new Map((await findFlats(work)).map((flat) => [flat.key, flat]));
  const newcomers = rows.filter(({ isNew }) => isNew).map((row) => ({ ...row, home: flats.get(flatKeyOf(row) ?? '') }));
  await invite(
    work,
    newcomers.map(({ name, phone, role, home }) => ({
      name,
      phone,
      role,
      flatId: home?.id ?? null,
      tenancyId: home?.tenancyId ?? null,
    })),
  );

  // Tenants are set last, so that their family, listed as plain residents, does not make the flat an owner's.
  const owned = newcomers.filter(({ occupancy, home }) => occupancy === 'owner' || home?.occupancy === 'vacant');
  const rented = newcomers.filter(({ occupancy }) => occupancy === 'tenant');
  await setOccupancy(
    work,
    owned.flatMap(({ home }) => home?.id ?? []),
    'owner',
  );
  await setOccupancy(
    work,
    rented.flatMap(({ home }) => home?.id ?? []),
    'tenant',
  );
  work.audit('roster.import', work.societyId, { invited: newcomers.length });
}

export const roster: Feature = {
  handlers: [
    handle(previewRoster, async (work, { file }) => resultOf(await plan(work, file))),

    handle(importRoster, async (work, { file }) => {
      await lockSociety(work);
      const planned = await plan(work, file);
      await carryOut(work, planned);
      return resultOf(planned);
    }),
  ],
};

import type { Block } from '@society-gate/core/flats/contract';
import { flatLabel, placeKey } from '@society-gate/core/kit/flat-names';
import type { Instant } from '@society-gate/core/kit/time';
import type { RosterError, RosterResult, RosterRow } from '@society-gate/core/roster/contract';
import type { RowProblem } from '@society-gate/core/roster/problems';
import type { StoredFlat } from '../flats/flats';
import type { StoredMember } from '../members/members';

export interface Stored {
  blocks: Block[];
  flats: StoredFlat[];
  members: StoredMember[];
}

export interface RosterPlan extends Pick<RosterResult, 'rows' | 'errors'> {
  missingBlocks: string[];
  missingFlats: { block: string | null; number: string }[];
}

export function flatKeyOf(row: RosterRow): string | undefined {
  return row.flat === null ? undefined : placeKey(flatLabel(row.block, row.flat));
}

/** Compares a roster with what is stored: who is new, who conflicts, and which blocks and flats are missing. */
export function planRoster(
  file: { rows: RosterRow[]; errors: RosterError[] },
  stored: Stored,
  now: Instant,
): RosterPlan {
  const flats = new Map(stored.flats.map((flat) => [flat.key, flat]));
  const blockKeys = new Set(stored.blocks.map(({ name }) => placeKey(name)));
  const livedIn = new Set(
    stored.members.filter(({ status }) => status !== 'removed').map(({ tenancyId }) => tenancyId),
  );
  // Removed ones first, so that a later invitation to the same place is the one that the map keeps.
  const byStanding = stored.members.toSorted((a, b) => Number(b.status === 'removed') - Number(a.status === 'removed'));
  const members = new Map(byStanding.map((member) => [`${member.phone} ${member.role} ${member.flatId}`, member]));
  const missingFlats = new Map<string, RosterPlan['missingFlats'][number]>();
  const plan: RosterPlan = { rows: [], errors: [...file.errors], missingBlocks: [], missingFlats: [] };

  for (const row of file.rows) {
    const key = flatKeyOf(row);
    const flat = key ? flats.get(key) : undefined;
    const member = key && !flat ? undefined : members.get(`${row.phone} ${row.role} ${flat?.id ?? null}`);
    const code = conflict(row, member, flat && livedIn.has(flat.tenancyId) ? flat : undefined);
    if (code) {
      plan.errors.push({ line: row.line, code });
      continue;
    }
    plan.rows.push({ ...row, isNew: !member || (member.status === 'invited' && member.invitedUntil <= now) });
    if (!key || !row.flat || flat || missingFlats.has(key)) continue;
    missingFlats.set(key, { block: row.block, number: row.flat });
    if (row.block && !blockKeys.has(placeKey(row.block))) {
      blockKeys.add(placeKey(row.block));
      plan.missingBlocks.push(row.block);
    }
  }
  plan.errors.sort((a, b) => a.line - b.line);
  return { ...plan, missingFlats: [...missingFlats.values()] };
}

function conflict(row: RosterRow, member?: StoredMember, livedInFlat?: StoredFlat): RowProblem | undefined {
  if (member) return member.status === 'removed' ? 'removed_earlier' : undefined;
  if (row.occupancy === 'tenant' && livedInFlat?.occupancy === 'owner') return 'owner_lives_here';
  if (row.occupancy === 'owner' && livedInFlat?.occupancy === 'tenant') return 'tenant_lives_here';
  return undefined;
}

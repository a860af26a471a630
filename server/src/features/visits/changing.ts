import { later, SECOND_MS } from '@society-gate/core/kit/time';
import { REASONS } from '@society-gate/core/visits/contract';
import { APPROVAL_LIFE_MS, asOf } from '@society-gate/core/visits/deadlines';
import { applyChange, type Change } from '@society-gate/core/visits/rules';
import { alert, household } from '../../kit/deliveries';
import type { Member, Sweep } from '../../kit/feature';
import type { Work } from '../../kit/work';
import { lockVisit } from './reading';
import { groupOf, saveVisit } from './store';
import type { StoredVisit } from './tables';

const BATCH = 100;

export async function change(work: Work, id: string, wanted: Change, caller: Member): Promise<StoredVisit> {
  const before = await lockVisit(work, caller, id);
  const changed = applyChange(before, wanted, caller, work.now);
  if (changed === before) return asOf(before, work.now);

  // A reason in another client's own words may name someone, so only a tile's code is audited.
  const reason = REASONS.find((tile) => tile === wanted.reason);
  const detail = { by: caller.role, reason, flags: changed.flags, offline: wanted.offline };
  const visit = await saveVisit(work, changed, `visit.${wanted.state}`, detail);
  if (caller.role === 'guard' && visit.decision !== before.decision) await tellFlat(work, visit);
  return visit.state === 'approved' ? followGroupInside(work, visit) : visit;
}

/** A flat hears of a decision made in its name, unless the news is stale. */
async function tellFlat(work: Work, { id, tenancyId, decidedAt }: StoredVisit): Promise<void> {
  const expiresAt = later(decidedAt ?? work.now, APPROVAL_LIFE_MS);
  if (!tenancyId || expiresAt <= work.now) return;
  await alert(work, household(tenancyId), { categoryId: 'visit_decided', data: { visitId: id }, expiresAt });
}

/** A rider who is already inside for one flat needs no second Let in when another flat says yes. */
async function followGroupInside(work: Work, visit: StoredVisit): Promise<StoredVisit> {
  const inside = await groupOf(work, visit).where('state', '=', 'inside').executeTakeFirst();
  return inside ? saveVisit(work, { ...visit, state: 'inside', entryAt: visit.decidedAt }, 'visit.inside') : visit;
}

export const meetDeadlines: Sweep = {
  everyMs: SECOND_MS,
  async run(work) {
    const due = await work.db
      .selectFrom('visit')
      .selectAll()
      .where('dueAt', '<=', work.now)
      .orderBy('dueAt')
      .limit(BATCH)
      .forUpdate()
      .skipLocked()
      .execute();
    for (const visit of due.map((stored) => asOf(stored, work.now))) {
      await work.enter(visit.societyId);
      await saveVisit(work, visit, `visit.${visit.state}`);
    }
    return due.length === BATCH;
  },
};

import { randomUUID } from 'node:crypto';
import type { ParsedOf } from '@society-gate/core/kit/operation';
import { notFound, Refusal } from '@society-gate/core/kit/refusal';
import { earlier, type Instant } from '@society-gate/core/kit/time';
import type { createVisit } from '@society-gate/core/visits/contract';
import { asOf } from '@society-gate/core/visits/deadlines';
import { startVisit } from '@society-gate/core/visits/entry';
import { sql } from 'kysely';
import { alert, household } from '../../kit/deliveries';
import type { Member } from '../../kit/feature';
import type { Work } from '../../kit/work';
import { lockVisit } from './reading';
import { insertVisit } from './store';
import type { StoredVisit } from './tables';

interface Place {
  flatLabel: string;
  tenancyId: string;
  gateId: string;
  gateName: string | null;
  answerSeconds: number;
  reachable: boolean;
}

/** The flat as it was at a moment, and the gate: the given one, or else the first. One statement, as every entry needs it. */
export async function placeOf(work: Work, flatId: string, gateId: string | undefined, at: Instant): Promise<Place> {
  const { rows } = await sql<Place>`
    select flat.label as flat_label, tenancy.id as tenancy_id, gate.id as gate_id, gate.name as gate_name, answer_seconds,
      exists (
        select from membership join sign_in using (user_id)
        where society_id = flat.society_id and tenancy_id = tenancy.id and status = 'active' and sign_in.ended_at is null
      ) as reachable
    from flat join society using (society_id) join gate using (society_id) join tenancy using (society_id)
    where society_id = ${work.societyId} and flat.id = ${flatId} and gate.id = coalesce(${gateId ?? null}, gate.id)
      and tenancy.flat_id = flat.id and started_at <= ${at} and (ended_at is null or ended_at > ${at})
    order by gate.created_at limit 1`.execute(work.db);
  if (!rows[0]) throw notFound();
  return rows[0];
}

export async function logVisitor(work: Work, input: ParsedOf<typeof createVisit>, guard: Member): Promise<StoredVisit> {
  const { id = randomUUID(), occurredAt = work.now, flatId } = input;
  const { tenancyId, ...place } = await placeOf(work, flatId, input.gateId, earlier(occurredAt, work.now));
  const entry = { ...input, ...place, id, societyId: work.societyId, loggedBy: guard.userId };
  const visit = { ...startVisit(entry, work.now), tenancyId };

  if (!(await insertVisit(work, visit))) {
    const first = await lockVisit(work, guard, id);
    if (first.flatId !== flatId || first.loggedBy !== guard.userId) throw new Refusal('id_in_use');
    return asOf(first, work.now);
  }
  if (visit.state === 'pending' && visit.reachable) {
    await alert(work, household(tenancyId), { categoryId: 'visit', data: { visitId: id }, expiresAt: visit.answerBy });
  }
  return visit;
}

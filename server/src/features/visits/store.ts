import { Visit, type VisitUpdate } from '@society-gate/core/visits/contract';
import { nextDeadline } from '@society-gate/core/visits/deadlines';
import * as v from 'valibot';
import { audience } from '../../kit/audience';
import type { Work } from '../../kit/work';
import type { StoredVisit, VisitQuery } from './tables';

function announce(work: Work, stored: StoredVisit): void {
  const visit = v.parse(Visit, stored);
  const { id: visitId, state, visitorName, purpose } = visit;
  const update: VisitUpdate = { visitId, state, visitorName, purpose, visit };
  work.tell(audience.gate(visit.societyId), 'visit_update', update);
  if (stored.tenancyId) work.tell(audience.household(stored.tenancyId), 'visit_update', update);
}

/** Stores a new visit and tells its gate and flat. Returns false if a visit with its identifier exists. */
export async function insertVisit(work: Work, visit: StoredVisit): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await work.db
    .insertInto('visit')
    .values({ ...visit, dueAt: nextDeadline(visit)?.at ?? null })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  if (!numInsertedOrUpdatedRows) return false;
  work.audit('visit.create', visit.id, { flatId: visit.flatId, source: visit.source, state: visit.state });
  announce(work, visit);
  return true;
}

/** Stores the next version of a visit that this transaction has locked, and tells its gate and flat. */
export async function saveVisit(
  work: Work,
  changed: StoredVisit,
  action: string,
  detail?: object,
): Promise<StoredVisit> {
  const visit = { ...changed, version: changed.version + 1 };
  const { societyId, id, ...fields } = visit;
  await work.db
    .updateTable('visit')
    .set({ ...fields, dueAt: nextDeadline(visit)?.at ?? null })
    .where((eb) => eb.and({ societyId, id }))
    .execute();
  work.audit(action, id, detail);
  announce(work, visit);
  return visit;
}

/** The other visits of one person who came for several flats. */
export function groupOf({ db, societyId }: Work, visit: StoredVisit): VisitQuery {
  return db
    .selectFrom('visit')
    .selectAll()
    .where('societyId', '=', societyId)
    .where('id', '<>', visit.id)
    .where((eb) =>
      eb('id', '=', visit.groupId).or(eb('groupId', '=', visit.groupId).and('groupId', '<>', eb.ref('id'))),
    );
}

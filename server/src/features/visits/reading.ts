import { notFound } from '@society-gate/core/kit/refusal';
import { DAY_MS, HOUR_MS, later } from '@society-gate/core/kit/time';
import type { VisitState } from '@society-gate/core/visits/contract';
import { asOf, OPEN_STATES } from '@society-gate/core/visits/deadlines';
import { sql } from 'kysely';
import type { Member } from '../../kit/feature';
import type { Work } from '../../kit/work';
import type { StoredVisit, VisitQuery } from './tables';

const PAGE_SIZE = 100;
const LATEST_KEPT = 40;

/** Written out rather than passed as parameters, so that the planner can use the index of open visits. */
const isOpen = sql<boolean>`state in (${sql.join(OPEN_STATES.map((state) => sql.lit(state)))})`;

/** The society's visits, or for a resident only their own tenancy's. */
export function withinReach({ db, societyId }: Work, { tenancyId }: Member): VisitQuery {
  const visits = db.selectFrom('visit').selectAll().where('societyId', '=', societyId);
  return tenancyId ? visits.where('tenancyId', '=', tenancyId) : visits;
}

function lastDay(work: Work, caller: Member): VisitQuery {
  return withinReach(work, caller).where('createdAt', '>', later(work.now, -DAY_MS));
}

function newestFirst(visits: VisitQuery): VisitQuery {
  return visits.orderBy('createdAt', 'desc').orderBy('id', 'desc');
}

export async function findVisit(work: Work, caller: Member, id: string): Promise<StoredVisit> {
  const visit = await withinReach(work, caller).where('id', '=', id).executeTakeFirstOrThrow(notFound);
  const isOld = visit.createdAt <= later(work.now, -DAY_MS) && !OPEN_STATES.includes(visit.state);
  if (caller.role === 'guard' && isOld) throw notFound();
  return asOf(visit, work.now);
}

/** Of any age, since a phone may send a change days late. Whoever locks first wins a race. */
export function lockVisit(work: Work, caller: Member, id: string): Promise<StoredVisit> {
  return withinReach(work, caller).where('id', '=', id).forUpdate().executeTakeFirstOrThrow(notFound);
}

export async function pageOfVisits(
  work: Work,
  caller: Member,
  { state, after }: { state?: VisitState; after?: string },
): Promise<{ items: StoredVisit[]; next?: string }> {
  let query = withinReach(work, caller);
  if (caller.role === 'guard') {
    const open = withinReach(work, caller).where(isOpen).where('createdAt', '<=', later(work.now, -DAY_MS));
    query = work.db.selectFrom(lastDay(work, caller).unionAll(open).as('visit')).selectAll();
  }
  if (state) {
    // A visit past its deadline may be in the wanted state before the sweeper has stored that.
    query = query.where((eb) => eb('state', '=', state).or('dueAt', '<=', work.now));
    if (OPEN_STATES.includes(state)) query = query.where(isOpen);
  }
  if (after) {
    const last = await withinReach(work, caller).where('id', '=', after).executeTakeFirstOrThrow(notFound);
    query = query.where(sql<boolean>`(created_at, id) < (${last.createdAt}::timestamptz, ${last.id}::uuid)`);
  }
  const page = await newestFirst(query).limit(PAGE_SIZE).execute();
  return {
    items: page.map((visit) => asOf(visit, work.now)).filter((visit) => !state || visit.state === state),
    next: page[PAGE_SIZE - 1]?.id,
  };
}

export async function currentVisits(work: Work, caller: Member): Promise<StoredVisit[]> {
  const open = withinReach(work, caller).where(isOpen);
  const unsettled = withinReach(work, caller)
    .where('createdAt', '>', later(work.now, -2 * HOUR_MS))
    .where('state', 'in', ['expired', 'declined']);
  const latest = newestFirst(caller.role === 'guard' ? lastDay(work, caller) : withinReach(work, caller)).limit(
    LATEST_KEPT,
  );
  const visits = await open
    .union(unsettled)
    .union(work.db.selectFrom(latest.as('latest')).selectAll())
    .execute();
  return visits.map((visit) => asOf(visit, work.now));
}

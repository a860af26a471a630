import type { Visit } from '@society-gate/core/visits/contract';

/** The visits of one person, who may have come for several flats. */
export type Group = [Visit, ...Visit[]];

export function newestFirst(a: Visit, b: Visit): number {
  return Date.parse(b.createdAt) - Date.parse(a.createdAt) || (a.id < b.id ? -1 : 1);
}

/** The people of whom at least one visit is wanted, newest first. */
export function groupsWith(visits: readonly Visit[], isWanted: (visit: Visit) => boolean): Group[] {
  const wanted = new Set(visits.filter(isWanted).map(({ groupId }) => groupId));
  const groups = new Map<string, Group>();
  for (const visit of visits.filter(({ groupId }) => wanted.has(groupId)).sort(newestFirst)) {
    groups.set(visit.groupId, [...(groups.get(visit.groupId) ?? []), visit] as Group);
  }
  return [...groups.values()];
}

export function flatsOf(visits: readonly Visit[]): string {
  return visits.map(({ flatLabel }) => flatLabel).join(', ');
}

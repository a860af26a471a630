import { notFound, Refusal } from '@society-gate/core/kit/refusal';
import { audience } from '../../kit/audience';
import { anyId } from '../../kit/database/database';
import type { Tables } from '../../kit/database/tables';
import { revise } from '../../kit/revisions';
import { accessChanged } from '../../kit/sockets';
import type { Work } from '../../kit/work';
import { endTenancies } from '../flats/tenancies';
import { lockSociety } from '../society/societies';

export type StoredMember = Tables['membership'] & {
  flatLabel: string | null;
  societyName: string;
  answerSeconds: number;
};

/** The society's memberships, removed ones included, or only those with the given identifiers. */
export async function findMembers({ db, societyId }: Work, ids?: readonly string[]): Promise<StoredMember[]> {
  return db
    .selectFrom('membership')
    .innerJoin('society', 'society.societyId', 'membership.societyId')
    .leftJoin('flat', (join) =>
      join.onRef('flat.societyId', '=', 'membership.societyId').onRef('flat.id', '=', 'flatId'),
    )
    .selectAll('membership')
    .select(['flat.label as flatLabel', 'society.name as societyName', 'society.answerSeconds'])
    .where('membership.societyId', '=', societyId)
    .$if(ids !== undefined, (query) => query.where('membership.id', '=', anyId(ids ?? [])))
    .execute();
}

export async function findMember(work: Work, id: string): Promise<StoredMember> {
  const [member] = await findMembers(work, [id]);
  if (!member) throw notFound();
  return member;
}

export function membersChanged(work: Work): Promise<void> {
  return revise(work, 'members', [audience.office(work.societyId)]);
}

/** Ends memberships and invitations at once, on every device. A society always keeps an active office bearer. */
export async function endMemberships(work: Work, ids: readonly string[]): Promise<void> {
  const { db, societyId } = work;
  await lockSociety(work);
  const ended = await db
    .updateTable('membership')
    .set({ status: 'removed', removedAt: work.now })
    .where('societyId', '=', societyId)
    .where('id', '=', anyId(ids))
    .where('status', '<>', 'removed')
    .returning(['id', 'userId', 'role', 'tenancyId'])
    .execute();
  if (ended.some(({ role, userId }) => role === 'admin' && userId)) await requireOfficeBearer(work);
  await db
    .deleteFrom('inviteCode')
    .where('membershipId', '=', anyId(ended.map(({ id }) => id)))
    .execute();
  for (const { id, userId, role } of ended) {
    work.audit('membership.remove', id, { role });
    if (userId) accessChanged(work, audience.user(userId));
  }
  await endEmptyTenancies(
    work,
    ended.flatMap(({ tenancyId }) => tenancyId ?? []),
  );
  await membersChanged(work);
}

/** A family has moved out when its last member is gone. */
async function endEmptyTenancies(work: Work, ids: readonly string[]): Promise<void> {
  const remaining = await work.db
    .selectFrom('membership')
    .select('tenancyId')
    .where('societyId', '=', work.societyId)
    .where('tenancyId', '=', anyId(ids))
    .where('status', '<>', 'removed')
    .execute();
  const livedIn = new Set(remaining.map(({ tenancyId }) => tenancyId));
  await endTenancies(
    work,
    ids.filter((id) => !livedIn.has(id)),
  );
}

async function requireOfficeBearer({ db, societyId }: Work): Promise<void> {
  const admin = await db
    .selectFrom('membership')
    .select('id')
    .where((eb) => eb.and({ societyId, role: 'admin', status: 'active' }))
    .executeTakeFirst();
  if (!admin) throw new Refusal('last_admin');
}

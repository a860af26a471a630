import { randomUUID } from 'node:crypto';
import type { User } from '@society-gate/core/auth/contract';
import { notFound } from '@society-gate/core/kit/refusal';
import { later } from '@society-gate/core/kit/time';
import { INVITATION_LIFE_MS } from '@society-gate/core/members/contract';
import { sql } from 'kysely';
import { audience } from '../../kit/audience';
import { manyRows, noteBulkLoad } from '../../kit/database/database';
import type { Tables } from '../../kit/database/tables';
import { accessChanged } from '../../kit/sockets';
import type { Work } from '../../kit/work';
import { nameIfNameless } from '../auth/users';
import { findMember, findMembers, membersChanged, type StoredMember } from './members';

export type Invitee = Pick<Tables['membership'], 'name' | 'phone' | 'role' | 'flatId' | 'tenancyId'>;

/** Invites everyone who is not a member yet, renews invitations that have lapsed, and gives the identifiers of both. */
export async function invite(work: Work, invitees: readonly Invitee[]): Promise<string[]> {
  const invitedUntil = later(work.now, INVITATION_LIFE_MS);
  const rows = invitees.map((invitee) => ({
    ...invitee,
    societyId: work.societyId,
    id: randomUUID(),
    status: 'invited',
    invitedUntil,
  }));
  const invited = await work.db
    .insertInto('membership')
    .expression(manyRows('membership', rows))
    .onConflict((conflict) =>
      conflict
        .columns(['societyId', 'phone', 'role', 'tenancyId'])
        .where('status', '<>', sql.lit('removed'))
        .doUpdateSet((eb) => ({ invitedUntil, name: eb.ref('excluded.name') }))
        .where('membership.status', '=', 'invited')
        .where('membership.invitedUntil', '<=', work.now),
    )
    .returning(['id', 'role'])
    .execute();
  await noteBulkLoad(work.db, 'membership', invited.length);
  for (const { id, role } of invited) work.audit('membership.invite', id, { role });
  if (invited.length) await membersChanged(work);
  return invited.map(({ id }) => id);
}

export async function accept(work: Work, id: string, user: User): Promise<StoredMember> {
  const accepted = await work.db
    .updateTable('membership')
    .set({ status: 'active', userId: user.id, phone: user.phone })
    .where((eb) => eb.and({ societyId: work.societyId, id, status: 'invited' }))
    .returning('name')
    .executeTakeFirst();
  if (!accepted) throw notFound();
  await work.db.deleteFrom('inviteCode').where('membershipId', '=', id).execute();
  await nameIfNameless(work, user.id, accepted.name);
  work.audit('membership.accept', id);
  accessChanged(work, audience.user(user.id));
  await membersChanged(work);
  return findMember(work, id);
}

/** A person's active memberships and live invitations, over every society. */
export async function membershipsOf(work: Work, user: User): Promise<StoredMember[]> {
  const own = await work.db
    .selectFrom('membership')
    .select(['societyId', 'id'])
    .where((eb) =>
      eb.or([
        eb.and({ userId: user.id, status: 'active' }),
        eb.and({ phone: user.phone, status: 'invited' }).and('invitedUntil', '>', work.now),
      ]),
    )
    .orderBy('societyId')
    .execute();
  const memberships: StoredMember[] = [];
  for (const societyId of new Set(own.map((membership) => membership.societyId))) {
    await work.enter(societyId);
    memberships.push(
      ...(await findMembers(
        work,
        own.map(({ id }) => id),
      )),
    );
  }
  return memberships.sort((a, b) =>
    `${a.role} ${a.flatLabel} ${a.id}`.localeCompare(`${b.role} ${b.flatLabel} ${b.id}`),
  );
}

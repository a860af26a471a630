import { notFound, Refusal } from '@society-gate/core/kit/refusal';
import {
  acceptInvitation,
  inviteMember,
  listMembers,
  makeInviteCode,
  readMe,
  redeemInviteCode,
  removeMember,
} from '@society-gate/core/members/contract';
import { type Feature, handle } from '../../kit/feature';
import { findUser } from '../auth/users';
import { findFlat, setOccupancy } from '../flats/flats';
import { lockSociety } from '../society/societies';
import { accept, invite, membershipsOf } from './invitations';
import { acceptByCode, issueInviteCode } from './invite-codes';
import { endMemberships, findMember, findMembers } from './members';

export const members: Feature = {
  handlers: [
    handle(readMe, async (work, _, { userId }) => {
      const user = await findUser(work, userId);
      return { user, memberships: await membershipsOf(work, user) };
    }),

    handle(acceptInvitation, async (work, { id }, { userId }) => {
      const user = await findUser(work, userId);
      const membership = (await membershipsOf(work, user)).find((own) => own.id === id);
      if (!membership) throw notFound();
      if (membership.status === 'active') return membership;
      await work.enter(membership.societyId);
      return accept(work, id, user);
    }),

    handle(redeemInviteCode, async (work, { code }, { userId }) =>
      acceptByCode(work, code, await findUser(work, userId)),
    ),

    handle(listMembers, async (work) => ({
      items: (await findMembers(work)).filter(({ status }) => status !== 'removed'),
    })),

    handle(inviteMember, async (work, { flatId, ...person }) => {
      await lockSociety(work);
      const flat = person.role === 'resident' && flatId ? await findFlat(work, flatId) : undefined;
      const [id] = await invite(work, [{ ...person, flatId: flat?.id ?? null, tenancyId: flat?.tenancyId ?? null }]);
      if (!id) throw new Refusal('already_member');
      if (flat?.occupancy === 'vacant') await setOccupancy(work, [flat.id], 'owner');
      return findMember(work, id);
    }),

    handle(makeInviteCode, (work, { id }) => issueInviteCode(work, id)),

    handle(removeMember, async (work, { id }) => {
      await endMemberships(work, [id]);
      return findMember(work, id);
    }),
  ],
};

import * as v from 'valibot';
import { User } from '../auth/contract';
import { compact } from '../kit/digits';
import { ById, Id, listOf, Name, Nothing, Phone, parsed } from '../kit/fields';
import { operation, ROLES } from '../kit/operation';
import { DAY_MS } from '../kit/time';

/** Operators reissue dead numbers, so an invitation does not wait for ever. */
export const INVITATION_LIFE_MS = 30 * DAY_MS;
export const INVITE_CODE_LIFE_MS = 7 * DAY_MS;
/** Without the letters and digits that are mistaken for each other. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 10;

const InviteCode = parsed((text) => /^[A-Z0-9]{10}$/.exec(compact(text).toUpperCase())?.[0], 'bad_invite_code');

const membershipFields = {
  id: v.string(),
  societyId: v.string(),
  role: v.picklist(ROLES),
  status: v.picklist(['invited', 'active', 'removed']),
  name: v.string(),
  flatId: v.nullable(v.string()),
  flatLabel: v.nullable(v.string()),
};

/** A membership as its holder sees it. */
export const Membership = v.object({ ...membershipFields, societyName: v.string(), answerSeconds: v.number() });
export type Membership = v.InferOutput<typeof Membership>;

/** A membership as the office sees it. */
export const Member = v.object({ ...membershipFields, phone: v.string(), invitedUntil: v.string() });
export type Member = v.InferOutput<typeof Member>;

export const readMe = operation({
  name: 'user.read',
  summary: 'The signed-in person, with their memberships and invitations',
  method: 'GET',
  path: '/me',
  access: 'user',
  input: Nothing,
  output: v.object({ user: User, memberships: v.array(Membership) }),
});

export const acceptInvitation = operation({
  name: 'membership.accept',
  summary: 'Accept an invitation made to this phone',
  method: 'POST',
  path: '/memberships/:id/accept',
  access: 'user',
  input: ById,
  output: Membership,
});

export const redeemInviteCode = operation({
  name: 'membership.redeem_code',
  summary: 'Accept an invitation by its code, from any phone',
  method: 'POST',
  path: '/invite-codes/redeem',
  access: 'user',
  input: v.object({ code: InviteCode }),
  output: Membership,
  refusals: { wrong_invite_code: 404, already_member: 409 },
});

export const listMembers = operation({
  name: 'membership.list',
  summary: 'Everyone who is invited or active',
  method: 'GET',
  path: '/memberships',
  access: ['admin'],
  input: Nothing,
  output: listOf(Member),
});

export const inviteMember = operation({
  name: 'membership.invite',
  summary: 'Invite a resident to a flat, or a guard or office bearer to the society',
  method: 'POST',
  path: '/memberships',
  access: ['admin'],
  input: v.pipe(
    v.object({
      name: Name,
      phone: Phone,
      role: v.picklist(ROLES, 'required'),
      flatId: v.optional(v.nullable(Id), null),
    }),
    v.forward(
      v.partialCheck([['role'], ['flatId']], ({ role, flatId }) => role !== 'resident' || flatId !== null, 'required'),
      ['flatId'],
    ),
  ),
  output: Member,
  refusals: { already_member: 409 },
});

export const makeInviteCode = operation({
  name: 'membership.make_code',
  summary: 'Make a one-use code for an invitation, in place of any earlier one',
  method: 'POST',
  path: '/memberships/:id/invite-code',
  access: ['admin'],
  input: ById,
  output: v.object({ code: v.string(), expiresAt: v.string() }),
  refusals: { already_member: 409 },
});

export const removeMember = operation({
  name: 'membership.remove',
  summary: 'Remove a member or withdraw an invitation',
  method: 'DELETE',
  path: '/memberships/:id',
  access: ['admin'],
  input: ById,
  output: Member,
  refusals: { last_admin: 409 },
});

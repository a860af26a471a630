import { randomInt } from 'node:crypto';
import type { User } from '@society-gate/core/auth/contract';
import { notFound, Refusal } from '@society-gate/core/kit/refusal';
import { HOUR_MS, type Instant, later } from '@society-gate/core/kit/time';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH, INVITE_CODE_LIFE_MS } from '@society-gate/core/members/contract';
import { CountedRefusal } from '../../kit/feature';
import { type Limit, spend } from '../../kit/rate-limits';
import type { Work } from '../../kit/work';
import { lockSociety } from '../society/societies';
import { accept } from './invitations';
import { endMemberships, findMember, type StoredMember } from './members';

const GUESSES: Limit = { name: 'invite codes', most: 10, perMs: HOUR_MS };

export async function issueInviteCode(work: Work, membershipId: string): Promise<{ code: string; expiresAt: Instant }> {
  const { status } = await findMember(work, membershipId);
  if (status === 'removed') throw notFound();
  if (status === 'active') throw new Refusal('already_member');
  const code = Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
  const fresh = { codeHash: work.services.keyed('invite code', code), expiresAt: later(work.now, INVITE_CODE_LIFE_MS) };
  await work.db
    .insertInto('inviteCode')
    .values({ ...fresh, forSociety: work.societyId, membershipId })
    .onConflict((conflict) => conflict.column('membershipId').doUpdateSet(fresh))
    .execute();
  work.audit('membership.make_code', membershipId);
  return { code, expiresAt: fresh.expiresAt };
}

export async function acceptByCode(work: Work, code: string, user: User): Promise<StoredMember> {
  await spend(work, GUESSES, user.id);
  const found = await work.db
    .selectFrom('inviteCode')
    .select(['forSociety', 'membershipId'])
    .where('codeHash', '=', work.services.keyed('invite code', code))
    .where('expiresAt', '>', work.now)
    .executeTakeFirst();
  if (!found) throw new CountedRefusal('wrong_invite_code');

  await work.enter(found.forSociety);
  await lockSociety(work);
  const { id, role, tenancyId } = await findMember(work, found.membershipId);
  const twin = await work.db
    .selectFrom('membership')
    .select(['id', 'status'])
    .where((eb) => eb.and({ societyId: work.societyId, phone: user.phone, role }))
    .where('tenancyId', 'is not distinct from', tenancyId)
    .where('status', '<>', 'removed')
    .where('id', '<>', id)
    .executeTakeFirst();
  if (twin?.status === 'active') throw new Refusal('already_member');
  // The same place was also offered to this phone, and one person holds it once.
  if (twin) await endMemberships(work, [twin.id]);
  return accept(work, id, user);
}

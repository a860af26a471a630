import { Id } from '@society-gate/core/kit/fields';
import type { Access } from '@society-gate/core/kit/operation';
import { Refusal } from '@society-gate/core/kit/refusal';
import { sql } from 'kysely';
import * as v from 'valibot';
import { NO_SOCIETY } from './database/database';
import type { Member, Person } from './feature';
import type { Work } from './work';

/** Checks that the sign-in and the membership are live, and scopes the transaction to the person or their society. */
export async function authenticate(
  work: Work,
  access: Exclude<Access, 'anyone'>,
  person: Person,
  membershipId?: string,
): Promise<Person | Member> {
  const wanted = membershipId === undefined || v.is(Id, membershipId) ? membershipId : NO_SOCIETY;
  const { rows } = await sql<Omit<Member, 'address' | 'signInId'> & { choices: number | null }>`
    select * from authenticate(${person.signInId}, ${wanted ?? null}, ${access !== 'user'})`.execute(work.db);
  if (!rows[0]) throw new Refusal('signed_out');
  work.actorId = person.userId;
  if (access === 'user') return person;

  const { choices, ...member } = rows[0];
  if (choices && choices > 1) throw new Refusal('membership_required');
  if (!choices || !access.includes(member.role)) throw new Refusal('forbidden');
  work.societyId = member.societyId;
  return { ...person, ...member };
}

import type { SocietyDetails } from '@society-gate/core/society/contract';
import type { Keyed } from '../../kit/keys';
import { seeAllSocieties, type Work } from '../../kit/work';
import { invite } from '../members/invitations';
import { addSociety } from '../society/societies';

/** Derived rather than stored, so every node and every restart prints the same link. */
export function setupToken(keyed: Keyed): string {
  return keyed('setup link').subarray(0, 18).toString('base64url');
}

export async function serverIsEmpty(work: Work): Promise<boolean> {
  await seeAllSocieties(work);
  return !(await work.db.selectFrom('society').select('societyId').limit(1).executeTakeFirst());
}

/** Makes a society and invites its first office bearer. */
export async function foundSociety(
  work: Work,
  details: SocietyDetails,
  admin: { name: string; phone: string },
): Promise<{ societyId: string; membershipId: string }> {
  const societyId = await addSociety(work, details);
  const [membershipId] = await invite(work, [{ ...admin, role: 'admin', flatId: null, tenancyId: null }]);
  return { societyId, membershipId: membershipId as string };
}

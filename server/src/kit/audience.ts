import type { Role } from '@society-gate/core/kit/operation';

/** Who hears an event. A flat is addressed by its tenancy, so the next family never hears of the last one. */
export const audience = {
  device: (signInId: string): string => `device:${signInId}`,
  user: (userId: string): string => `user:${userId}`,
  household: (tenancyId: string): string => `tenancy:${tenancyId}`,
  gate: (societyId: string): string => `gate:${societyId}`,
  office: (societyId: string): string => `office:${societyId}`,
  society: (societyId: string): string => `society:${societyId}`,
};

export function audiencesOf(member: { role: Role; societyId: string; tenancyId: string | null }): string[] {
  const everyone = audience.society(member.societyId);
  if (member.tenancyId) return [everyone, audience.household(member.tenancyId)];
  if (member.role === 'guard') return [everyone, audience.gate(member.societyId)];
  return member.role === 'admin' ? [everyone, audience.office(member.societyId)] : [everyone];
}

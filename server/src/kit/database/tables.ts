import type { Language } from '@society-gate/core/auth/contract';
import type { Role } from '@society-gate/core/kit/operation';
import type { Instant } from '@society-gate/core/kit/time';
import type { Generated } from 'kysely';

/** The tables that the kit reads. Each feature adds its own to this interface, in its `tables.ts`. */
export interface Tables {
  appUser: {
    id: string;
    phone: string | null;
    name: string;
    language: Language;
    createdAt: Instant;
    deletedAt: Instant | null;
  };
  signIn: { id: string; userId: string; createdAt: Instant; endedAt: Instant | null };
  membership: {
    societyId: string;
    id: string;
    userId: string | null;
    role: Role;
    status: 'invited' | 'active' | 'removed';
    name: string;
    phone: string;
    flatId: string | null;
    tenancyId: string | null;
    invitedUntil: Instant;
    removedAt: Instant | null;
  };
  rateLimit: { subject: Buffer; used: number; resetsAt: Instant };
  idempotency: { keyHash: Buffer; sealedReply: Buffer; createdAt: Instant };
  photo: { societyId: string; id: string; createdAt: Instant };
  delivery: {
    societyId: string;
    id: Generated<string>;
    userId: string;
    signInId: string;
    membershipId: string;
    categoryId: string;
    data: Record<string, string>;
    expiresAt: Instant;
    tries: Generated<number>;
    sendAt: Instant | null;
  };
  revision: { societyId: string; audience: string; topic: string; version: number };
  auditEntry: {
    societyId: string;
    id: Generated<number>;
    actorId: string | null;
    action: string;
    targetType: string;
    targetId: string;
    at: Instant;
    detail: Record<string, unknown>;
  };
}

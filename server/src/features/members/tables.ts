import type { Instant } from '@society-gate/core/kit/time';

declare module '../../kit/database/tables' {
  interface Tables {
    inviteCode: { codeHash: Buffer; forSociety: string; membershipId: string; expiresAt: Instant };
  }
}

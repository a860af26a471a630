import type { Instant } from '@society-gate/core/kit/time';

declare module '../../kit/database/tables' {
  interface Tables {
    oneTimeCode: { subject: Buffer; codeHash: Buffer; tries: number; expiresAt: Instant };
  }
}

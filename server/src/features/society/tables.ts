import type { Instant } from '@society-gate/core/kit/time';
import type { Generated } from 'kysely';

declare module '../../kit/database/tables' {
  interface Tables {
    society: {
      societyId: string;
      name: string;
      city: string;
      pinCode: string;
      answerSeconds: Generated<number>;
      createdAt: Instant;
    };
    gate: { societyId: string; id: string; name: string | null; createdAt: Instant };
  }
}

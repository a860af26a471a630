import type { Occupancy } from '@society-gate/core/flats/contract';
import type { Instant } from '@society-gate/core/kit/time';

declare module '../../kit/database/tables' {
  interface Tables {
    block: { societyId: string; id: string; name: string; key: string };
    flat: {
      societyId: string;
      id: string;
      blockId: string | null;
      number: string;
      label: string;
      key: string;
      extension: string | null;
      occupancy: Occupancy;
    };
    tenancy: { societyId: string; id: string; flatId: string; startedAt: Instant; endedAt: Instant | null };
  }
}

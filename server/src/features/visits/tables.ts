import type { Instant } from '@society-gate/core/kit/time';
import type { Visit } from '@society-gate/core/visits/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Tables } from '../../kit/database/tables';

export type VisitQuery = SelectQueryBuilder<Tables, 'visit', Tables['visit']>;

export interface StoredVisit extends Visit {
  tenancyId: string | null;
}

declare module '../../kit/database/tables' {
  interface Tables {
    /** `dueAt` is the next deadline, kept for the sweeper's index. */
    visit: StoredVisit & { dueAt: Instant | null };
  }
}

import { type Instant, instant } from '@society-gate/core/kit/time';
import { sql } from 'kysely';
import { type Database, NO_SOCIETY } from './database/database';
import type { HubEvent } from './hub';
import type { Services } from './services';

interface AuditRecord {
  action: string;
  target_type: string;
  target_id: string;
  detail: object;
}

/** One transaction, with the audit entries that commit inside it and the events that follow it. */
export class Work {
  readonly now: Instant;
  /** The society whose rows the database lets this transaction see. */
  societyId = NO_SOCIETY;
  /** Null when the server or its operator acts. */
  actorId: string | null = null;
  readonly events: HubEvent[] = [];
  readonly followUps: (() => Promise<void>)[] = [];
  private unsavedAudit: AuditRecord[] = [];

  constructor(
    readonly db: Database,
    readonly services: Services,
  ) {
    this.now = instant(services.clock());
  }

  /** Moves the transaction into a society. Only work that spans societies needs this. */
  async enter(societyId: string): Promise<void> {
    if (societyId === this.societyId) return;
    await this.saveAudit();
    await sql`select set_config('app.society', ${societyId}, true)`.execute(this.db);
    this.societyId = societyId;
  }

  /** `action` is `<target type>.<verb>`. `detail` holds identifiers, states and field names, never personal data. */
  audit(action: string, targetId: string, detail: object = {}): void {
    this.unsavedAudit.push({ action, target_type: action.split('.')[0] ?? action, target_id: targetId, detail });
  }

  /** Sent to the audience's sockets, only if the transaction commits. */
  tell(to: string, event: string, payload?: unknown): void {
    this.events.push({ to, event, payload });
  }

  afterCommit(followUp: () => Promise<void>): void {
    this.followUps.push(followUp);
  }

  async saveAudit(): Promise<void> {
    const records = this.unsavedAudit.splice(0);
    if (records.length === 0) return;
    await sql`
      insert into audit_entry (society_id, actor_id, at, action, target_type, target_id, detail)
      select ${this.societyId}::uuid, ${this.actorId}::uuid, ${this.now}::timestamptz, *
      from json_to_recordset(${JSON.stringify(records)}::json)
        as record(action text, target_type text, target_id uuid, detail jsonb)`.execute(this.db);
  }
}

export async function transact<Result>(services: Services, job: (work: Work) => Promise<Result>): Promise<Result> {
  const { work, result } = await services.db.transaction().execute(async (db) => {
    const work = new Work(db, services);
    const result = await job(work);
    await work.saveAudit();
    return { work, result };
  });
  services.hub.publish(work.events);
  for (const followUp of work.followUps) await followUp();
  return result;
}

/** Opens every society's rows to the rest of this transaction. For the server's own chores. */
export async function seeAllSocieties(work: Work): Promise<void> {
  await sql`select set_config('app.sweeper', 'on', true)`.execute(work.db);
}

import pg from 'pg';

export interface Engine {
  pool: pg.Pool;
  /** Housekeeping that the engine does not do by itself. */
  maintain(): Promise<void>;
  close(): Promise<void>;
}

const MAX_PREPARED = 1000;
const { TIMESTAMPTZ, DATE, INT8 } = pg.types.builtins;

const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);
const types = new pg.TypeOverrides();
types.setTypeParser(TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString());
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);

/** A superuser ignores row-level security, so such a login works as an ordinary owner instead. */
const ACT_AS_ORDINARY_OWNER = `
  set time zone 'UTC';
  do $$ begin
    if (select rolsuper or rolbypassrls from pg_roles where rolname = current_user) then
      perform pg_advisory_xact_lock(hashtext('society_gate'));
      if not exists (select from pg_roles where rolname = 'society_gate') then create role society_gate; end if;
      if not has_schema_privilege('society_gate', 'public', 'create') then
        grant usage, create on schema public to society_gate;
      end if;
      set role society_gate;
    end if;
  end $$`;

const statementNames = new Map<string, string>();

/** Names each statement that has parameters, so that a connection parses and plans it once. */
function prepareStatements(client: pg.ClientBase): void {
  const query = client.query.bind(client) as (...args: unknown[]) => unknown;
  client.query = ((text: unknown, values: unknown, ...rest: unknown[]) => {
    if (typeof text !== 'string' || !Array.isArray(values) || values.length === 0) return query(text, values, ...rest);
    if (!statementNames.has(text) && statementNames.size < MAX_PREPARED)
      statementNames.set(text, `s${statementNames.size}`);
    return query({ text, values, name: statementNames.get(text) }, undefined, ...rest);
  }) as typeof client.query;
}

/** A pool that behaves alike on both engines. */
export function createPool(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    ...config,
    types,
    async onConnect(client) {
      // A broken connection fails the query in hand and is then replaced. Unheard, its event would end the process.
      client.on('error', () => undefined);
      prepareStatements(client);
      // The embedded session outlives its clients, and still holds the statements that the last one prepared.
      await client.query('deallocate all');
      await client.query(ACT_AS_ORDINARY_OWNER);
    },
  });
  return pool.on('error', () => undefined);
}

import { CamelCasePlugin, type Expression, Kysely, PostgresDialect, type RawBuilder, sql } from 'kysely';
import type { Engine } from './engine';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

/** The scope of whatever belongs to no society, such as signing in. */
export const NO_SOCIETY = '00000000-0000-0000-0000-000000000000';

export function connect(engine: Engine): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: engine.pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** Like `in`, but the statement's text is the same for any number of identifiers, none included. */
export function anyId(ids: readonly string[]): Expression<string> {
  return sql<string>`any(${ids}::uuid[])`;
}

/**
 * Rows for `insertInto(table).expression(…)`, sent as one parameter so that thousands cost one short statement.
 * A column that a row leaves out is null, not its default.
 */
export function manyRows(table: keyof Tables, rows: readonly object[]): RawBuilder<unknown> {
  const snakeCase = (name: string): string => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  const records = rows.map((row) => Object.fromEntries(Object.entries(row).map(([k, value]) => [snakeCase(k), value])));
  return sql`select * from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)}::json)`;
}

const BULK_ROWS = 100;

/** After a bulk load the planner still takes a table for empty, and picks joins whose time grows with its square. */
export async function noteBulkLoad(db: Database, table: keyof Tables, rowsAdded: number): Promise<void> {
  if (rowsAdded >= BULK_ROWS) await sql`analyze (skip_locked) ${sql.table(table)}`.execute(db);
}

import { createStore } from 'tinybase/store';
import { openShelf } from '../platform/storage';
import { toDisk } from './health';

export interface Row {
  id: string;
  version?: number;
}

const SAVE_DELAY_MS = 200;

const shelf = openShelf('cache');

/** The server's rows as last seen, with one table for each set of each membership. Its value is the set's revision. */
export const cache = createStore();

const snapshots = new Map<string, readonly Row[]>();
const parsed = new Map<string, Map<string, Row>>();
/** Rows that arrived on their own, by when, so that a fetch which began earlier cannot drop them. */
const arrivals = new Map<string, number>();
let tick = 0;
const unsaved = new Set<string>();
let saveTimer: ReturnType<typeof setTimeout> | undefined;

cache.addTableListener(null, (_, table) => snapshots.delete(table));

export function tableOf(membershipId: string, setName: string): string {
  return `${membershipId}/${setName}`;
}

/** The same array until the table changes, and the same object for each row until that row does. */
export function rowsIn(table: string): readonly Row[] {
  let rows = snapshots.get(table);
  if (!rows) {
    const before = parsed.get(table);
    const texts = Object.values(cache.getTable(table)).map(({ json }) => json as string);
    const byText = new Map<string, Row>(texts.map((json) => [json, before?.get(json) ?? JSON.parse(json)]));
    parsed.set(table, byText);
    rows = [...byText.values()];
    snapshots.set(table, rows);
  }
  return rows;
}

/** Undefined until the set has been fetched once. */
export function revisionOf(table: string): number | undefined {
  return cache.getValue(table) as number | undefined;
}

function put(table: string, row: Row): void {
  const version = row.version ?? 0;
  if (version >= Number(cache.getCell(table, row.id, 'version') ?? 0)) {
    cache.setRow(table, row.id, { version, json: JSON.stringify(row) });
  }
}

function saveSoon(table: string): void {
  unsaved.add(table);
  // A failure is already on screen, and the tables stay marked for the next try.
  saveTimer ??= setTimeout(() => saveCache().catch(() => undefined), SAVE_DELAY_MS);
}

export async function saveCache(): Promise<void> {
  clearTimeout(saveTimer);
  saveTimer = undefined;
  const tables = [...unsaved];
  if (tables.length === 0) return;
  unsaved.clear();
  const records = tables.map((table) => [table, JSON.stringify({ revision: revisionOf(table), rows: rowsIn(table) })]);
  await toDisk(() => shelf.write(Object.fromEntries(records))).catch((fault) => {
    for (const table of tables) unsaved.add(table);
    throw fault;
  });
}

export function mergeRow(table: string, row: Row): void {
  arrivals.set(`${table}/${row.id}`, ++tick);
  put(table, row);
  saveSoon(table);
}

/** Fetches a whole set and puts it in the table's place. A newer version of a row is never overwritten. */
export async function replaceRows(
  table: string,
  revision: number,
  fetch: () => Promise<readonly Row[]>,
): Promise<void> {
  const startedAt = tick;
  const rows = await fetch();
  const fetched = new Set(rows.map(({ id }) => id));
  cache.transaction(() => {
    for (const id of cache.getRowIds(table)) {
      if ((arrivals.get(`${table}/${id}`) ?? 0) > startedAt) continue;
      arrivals.delete(`${table}/${id}`);
      if (!fetched.has(id)) cache.delRow(table, id);
    }
    for (const row of rows) put(table, row);
    cache.setValue(table, revision);
  });
  saveSoon(table);
}

export async function loadCache(membershipId: string): Promise<void> {
  const records = await shelf.readAll(tableOf(membershipId, ''));
  cache.transaction(() => {
    for (const [table, record] of records) {
      if (cache.hasValue(table)) continue;
      const { revision, rows } = JSON.parse(record) as { revision?: number; rows: Row[] };
      for (const row of rows) put(table, row);
      if (revision !== undefined) cache.setValue(table, revision);
    }
  });
}

/** Takes a membership's data off this device. */
export async function forgetCache(membershipId: string): Promise<void> {
  const prefix = tableOf(membershipId, '');
  const tables = new Set([...cache.getTableIds(), ...cache.getValueIds(), ...(await shelf.readAll(prefix)).keys()]);
  const own = [...tables].filter((table) => table.startsWith(prefix));
  for (const table of own) {
    cache.delTable(table).delValue(table);
    unsaved.delete(table);
    parsed.delete(table);
  }
  await shelf.write(Object.fromEntries(own.map((table) => [table, null])));
}

import { afterAll, beforeAll, expect, test } from 'vitest';
import { freshDatabaseUrl } from '../../testing/test-server';
import { openEmbedded } from './embedded';
import type { Engine } from './engine';
import { openPostgres } from './postgres';

let engine: Engine;

beforeAll(async () => {
  const url = await freshDatabaseUrl();
  engine = await (url ? openPostgres(url) : openEmbedded(undefined));
});
afterAll(() => engine.close());

async function rowsOf(text: string, values?: unknown[]): Promise<unknown[]> {
  return (await engine.pool.query(text, values)).rows;
}

test('values come back in the same shapes on either engine', async () => {
  const [names, detail, bytes] = [['उमा', 'a,"b"', null], { gate: [1, null] }, Buffer.from([0, 92, 255])];
  expect(
    await rowsOf(
      `select $1::timestamptz as at, $1::timestamptz::date as day, $2::int8 as count,
        $3::text[] as names, $4::jsonb as detail, $5::bytea as bytes`,
      ['2027-03-10T02:00:00.25+05:30', 2 ** 40, names, detail, bytes],
    ),
  ).toEqual([{ at: '2027-03-09T20:30:00.250Z', day: '2027-03-09', count: 2 ** 40, names, detail, bytes }]);
});

test('a duplicate names its constraint, and the rollback undoes the whole transaction', async () => {
  await engine.pool.query('create table seat (n integer constraint one_each unique)');
  const insert = 'insert into seat values ($1)';
  const client = await engine.pool.connect();
  try {
    await client.query('begin');
    await client.query(insert, [1]);
    await expect(client.query(insert, [1])).rejects.toMatchObject({ code: '23505', constraint: 'one_each' });
    await client.query('rollback');
    await client.query(insert, [2]);
    const prepared = await client.query('select from pg_prepared_statements where statement = $1', [insert]);
    expect(prepared.rowCount).toBe(1);
  } finally {
    client.release();
  }
  expect(await rowsOf('select n from seat')).toEqual([{ n: 2 }]);
});

test('row-level security binds the owner, also after upkeep and on a replaced connection', async () => {
  await engine.pool.query(`
    create table letter as select generate_series(1, 2) as n;
    alter table letter enable row level security, force row level security;
    create policy only_first on letter using (n = 1)`);
  expect(await rowsOf('select n from letter')).toEqual([{ n: 1 }]);
  await engine.maintain();
  expect(await rowsOf('select n from letter')).toEqual([{ n: 1 }]);

  const below = 'select n from letter where n < $1';
  await rowsOf(below, [9]);
  // The pool discards a connection on which its own query failed.
  await expect(rowsOf('insert into letter values ($1)', [3])).rejects.toMatchObject({ code: '42501' });
  expect(await rowsOf(below, [9])).toEqual([{ n: 1 }]);
});

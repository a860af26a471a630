import fs from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { tempFolder } from '../../testing/server-process';
import { openEmbedded } from './embedded';

const parent = tempFolder();
afterAll(() => fs.rmSync(parent, { recursive: true }));

test('a first start that was cut short is done again, and then every commit is flushed', async () => {
  const folder = join(parent, 'cut-short');
  fs.mkdirSync(`${folder}.new`);
  fs.writeFileSync(join(`${folder}.new`, 'PG_VERSION'), '19');
  const engine = await openEmbedded(folder);
  await engine.pool.query('create table note (n integer)');
  const flushes = vi.spyOn(fs, 'fsyncSync');
  for (let n = 0; n < 20; n++) await engine.pool.query('insert into note values ($1)', [n]);
  expect(flushes.mock.calls.length).toBeGreaterThanOrEqual(20);

  await engine.maintain();
  const { rows } = await engine.pool.query("select current_user, reltuples from pg_class where relname = 'note'");
  expect(rows).toEqual([{ current_user: 'society_gate', reltuples: 20 }]);
  await engine.close();
});

test('a folder from another version is refused by name', async () => {
  const folder = join(parent, 'older');
  fs.mkdirSync(folder);
  fs.writeFileSync(join(folder, 'PG_VERSION'), '17\n');
  await expect(openEmbedded(folder)).rejects.toThrow('holds a PostgreSQL 17 database');
});

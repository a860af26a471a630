import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { tempFolder } from '../../testing/server-process';
import { FolderInUse, openEmbedded } from './embedded';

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

/** Runs `script` in a process of its own until it prints, and returns a way to kill it. */
async function runElsewhere(folder: string, script: string): Promise<() => Promise<unknown>> {
  const source = `
    import fs from 'node:fs';
    import { openEmbedded } from ${JSON.stringify(new URL('./embedded.ts', import.meta.url))};
    const folder = ${JSON.stringify(folder)};
    const halt = () => {
      fs.writeSync(1, 'halted');
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
    };
    ${script}`;
  const child = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '--eval', source], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(child, 'exit');
  const kill = (): Promise<unknown> => {
    child.kill('SIGKILL');
    return ended;
  };
  onTestFinished(async () => void (await kill()));
  expect(String(await Promise.race([once(child.stdout, 'data'), ended]))).toBe('halted');
  return kill;
}

test('a folder outlives a kill in its first start and another after a commit, and admits one process', async () => {
  const folder = join(parent, 'killed');
  const killFirstStart = await runElsewhere(
    folder,
    `const { writeSync } = fs;
     fs.writeSync = (descriptor, ...rest) =>
       descriptor > 2 && fs.existsSync(folder + '.new/base') ? halt() : writeSync(descriptor, ...rest);
     await openEmbedded(folder);`,
  );
  await killFirstStart();
  expect(fs.existsSync(folder)).toBe(false);

  const killServer = await runElsewhere(
    folder,
    `await (await openEmbedded(folder)).pool.query('create table note as select 7 as n');
     halt();`,
  );
  await expect(openEmbedded(folder)).rejects.toThrow(FolderInUse);
  await killServer();

  const engine = await openEmbedded(folder);
  expect((await engine.pool.query('select n from note')).rows).toEqual([{ n: 7 }]);
  expect(fs.statSync(folder).mode & 0o777).toBe(0o700);
  await engine.close();
});

import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface LocalPostgres {
  /** For an ordinary login that may create databases. */
  url: string;
  superuserUrl: string;
  binFolder: string;
  stop(): void;
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function output(program: string, ...args: string[]): string {
  return execFileSync(program, args, { encoding: 'utf8' }).trim();
}

/** Starts a private PostgreSQL on loopback, with its default durability, from the binaries that pg_config names. */
export async function startLocalPostgres(): Promise<LocalPostgres> {
  const binFolder = output('pg_config', '--bindir');
  const folder = mkdtempSync(join(tmpdir(), 'society-gate-postgres-'));
  // PostgreSQL refuses to run as root.
  const owner =
    process.getuid?.() === 0
      ? { uid: Number(output('id', '-u', 'postgres')), gid: Number(output('id', '-g', 'postgres')) }
      : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]): void => {
    execFileSync(join(binFolder, program), args, { ...owner, cwd: folder, stdio: ['ignore', 'ignore', 'inherit'] });
  };
  const port = await freePort();
  const superuserUrl = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const settings = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=200`;
  run('initdb', '-D', 'data', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C.UTF-8', '--no-sync');
  run('pg_ctl', 'start', '-w', '-D', 'data', '-l', 'log', '-o', settings);
  run('psql', '-c', 'create role gate login createdb', superuserUrl);
  return {
    url: `postgres://gate@127.0.0.1:${port}/postgres`,
    superuserUrl,
    binFolder,
    stop() {
      run('pg_ctl', 'stop', '-m', 'immediate', '-D', 'data');
      rmSync(folder, { recursive: true });
    },
  };
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const MAIN = fileURLToPath(new URL('../main.ts', import.meta.url));

export interface Command {
  /** The first group of the first match in what it prints. Rejects if it ends first. */
  printed(pattern: RegExp): Promise<string>;
  ended: Promise<{ code: number | null; output: string }>;
  stop(signal?: NodeJS.Signals): Command['ended'];
}

export function tempFolder(): string {
  return mkdtempSync(join(tmpdir(), 'society-gate-'));
}

/** Runs the real command line in a process of its own, on a free loopback port unless told otherwise. */
export function runCommand(args: string[], settings: Record<string, string | undefined> = {}): Command {
  const env = { ...process.env, HOST: '127.0.0.1', PORT: '0', DATABASE_URL: '', ...settings };
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN, ...args], { env });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  return {
    ended,
    async printed(pattern) {
      while (!pattern.test(output)) {
        if (await Promise.race([once(child.stdout, 'data').then(() => false), ended]))
          throw new Error(`It ended with: ${output}`);
      }
      return pattern.exec(output)?.[1] ?? '';
    },
    stop(signal) {
      child.kill(signal);
      return ended;
    },
  };
}

export const ADDRESS = /at (http:\/\/127\.0\.0\.1:\d+)/;

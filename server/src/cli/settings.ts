import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { wholeNumber } from '@society-gate/core/kit/fields';
import envPaths from 'env-paths';
import * as v from 'valibot';

const Environment = v.object({
  PORT: v.optional(wholeNumber(0, 65_535), 3000),
  HOST: v.optional(v.string(), '127.0.0.1'),
  DATA_DIR: v.pipe(
    v.optional(v.string(), envPaths('society-gate', { suffix: '' }).data),
    // npm runs a script in the checkout, but a relative path means the folder where the command was typed.
    v.transform((path) => resolve(process.env.INIT_CWD ?? '.', path)),
  ),
  DATABASE_URL: v.optional(v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//))),
  SECRET: v.optional(v.pipe(v.string(), v.minLength(32))),
  SMS_PER_DAY: v.optional(wholeNumber(1, 100_000_000), 5000),
});
export type Settings = v.InferOutput<typeof Environment>;

const EXPECTED: Record<string, string> = {
  PORT: 'a number from 0 to 65535',
  DATABASE_URL: 'an address that starts with postgres://',
  SECRET: 'at least 32 characters long',
  SMS_PER_DAY: 'a whole number above 0',
};

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const result = v.safeParse(Environment, Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (result.success) return result.output;
  const names = new Set(result.issues.map((issue) => v.getDotPath(issue) ?? ''));
  throw new Error([...names].map((name) => `${name} must be ${EXPECTED[name]}.`).join('\n'));
}

/** The supplied secret, or the one in the data folder, which is made on first start. */
export async function loadSecret({ SECRET, DATA_DIR }: Settings): Promise<string> {
  if (SECRET) return SECRET;
  const path = join(DATA_DIR, 'secret');
  if (!existsSync(path)) {
    await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
    // Linked into place whole: a crash leaves no half secret, and of two first starts only one writes it.
    const draft = `${path}.${process.pid}`;
    await writeFile(draft, randomBytes(32).toString('base64url'), { mode: 0o600, flush: true });
    await link(draft, path).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST') throw error;
    });
    await rm(draft);
  }
  return (await readFile(path, 'utf8')).trim();
}

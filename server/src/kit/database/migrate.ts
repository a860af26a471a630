import { readdir, readFile } from 'node:fs/promises';
import { type Migration, Migrator, sql } from 'kysely';
import type { Database } from './database';

const FOLDER = new URL('../../../migrations/', import.meta.url);

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const name of await readdir(FOLDER)) {
    migrations[name] = {
      async up(db) {
        await sql.raw(await readFile(new URL(name, FOLDER), 'utf8')).execute(db);
      },
    };
  }
  return migrations;
}

export async function migrate(db: Database): Promise<void> {
  const { error } = await new Migrator({ db: db.withoutPlugins(), provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
}

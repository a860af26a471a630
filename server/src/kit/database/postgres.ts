import { createPool, type Engine } from './engine';

export async function openPostgres(connectionString: string): Promise<Engine> {
  const pool = createPool({ connectionString, max: 16, statement_timeout: 30_000, connectionTimeoutMillis: 10_000 });
  return { pool, maintain: async () => undefined, close: () => pool.end() };
}

import { spawnSync } from 'node:child_process';
import { startLocalPostgres } from './local-postgres';

const postgres = await startLocalPostgres();
const filters = process.argv.length > 2 ? process.argv.slice(2) : ['server/'];
const { status } = spawnSync('npx', ['vitest', 'run', ...filters], {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});
postgres.stop();
process.exitCode = status ?? 1;

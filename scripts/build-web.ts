import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

const SOURCES = ['app/src', 'app/web', 'app/vite.config.mts', 'core/src', 'package-lock.json'];
const WRITTEN_LAST = 'app/dist/service-worker.js';

function changedAtMs(path: string): number {
  const stats = statSync(path, { throwIfNoEntry: false });
  const inside = stats?.isDirectory() ? readdirSync(path).map((name) => changedAtMs(join(path, name))) : [];
  return Math.max(stats?.mtimeMs ?? 0, ...inside);
}

if (Math.max(...SOURCES.map(changedAtMs)) > changedAtMs(WRITTEN_LAST)) {
  console.error('Building the web app…');
  const { build } = await import('vite');
  await build({ configFile: 'app/vite.config.mts', logLevel: 'error' });
}

import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** Within each list, a part may import only itself and what stands after it. */
const LAYERS: Record<string, string[]> = {
  'server/src': ['testing', 'main', 'cli', 'demo', 'server', 'senders', 'features', 'kit'],
  'app/src': ['shell', 'features', 'forms', 'sync', 'ui', 'navigation', 'state', 'platform'],
  'core/src': [],
};
const CORE_PACKAGES = ['valibot', 'xstate'];
/** Type imports are erased, so they make no dependency at run time. */
const IMPORTS = /^(?:import|export) (?!type )(?:[^;']*? from )?'([^']+)'|\bimport\('([^']+)'\)/gm;

const faults: string[] = [];
const featureImports = new Map<string, Set<string>>();

function partsOf(root: string, path: string): string[] {
  return path
    .slice(root.length + 1)
    .replace(/\.tsx?$/, '')
    .split('/');
}

function checkImport(root: string, file: string, specifier: string): void {
  if (!specifier.startsWith('.')) {
    const isForeign =
      root === 'core/src' ? !CORE_PACKAGES.includes(specifier) : /^@society-gate\/(app|server)/.test(specifier);
    if (isForeign) faults.push(`${file} must not import ${specifier}`);
    return;
  }
  const target = join(dirname(file), specifier);
  const [layer = '', feature] = partsOf(root, file);
  const [targetLayer = '', targetFeature] = partsOf(root, target);
  const layers = LAYERS[root] ?? [];
  if (!target.startsWith(root) || layers.indexOf(targetLayer) < layers.indexOf(layer))
    faults.push(`${file} must not import ${specifier}`);
  // Naming another feature's screen loads none of its code.
  if (
    layer === 'features' &&
    targetLayer === 'features' &&
    feature &&
    feature !== targetFeature &&
    !target.endsWith('/screens')
  ) {
    const from = `${root}/${feature}`;
    featureImports.set(from, (featureImports.get(from) ?? new Set()).add(`${root}/${targetFeature}`));
  }
}

function checkCycles(path: string[]): void {
  for (const next of featureImports.get(path.at(-1) ?? '') ?? []) {
    if (next === path[0]) faults.push(`Features import each other: ${[...path, next].join(' → ')}`);
    else if (!path.includes(next)) checkCycles([...path, next]);
  }
}

for (const root of Object.keys(LAYERS)) {
  const files = readdirSync(root, { recursive: true, encoding: 'utf8' }).filter((name) =>
    /(?<!\.test)\.tsx?$/.test(name),
  );
  for (const file of files.map((name) => join(root, name))) {
    for (const [, named, lazy] of readFileSync(file, 'utf8').matchAll(IMPORTS))
      checkImport(root, file, named ?? lazy ?? '');
  }
}
for (const feature of featureImports.keys()) checkCycles([feature]);

console.log(faults.join('\n') || 'Imports run one way.');
process.exitCode = faults.length ? 1 : 0;

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync, statSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { ADDRESS, runCommand, tempFolder } from '../../server/src/testing/server-process';

const PLATFORMS = ['android', 'ios'];
const MODULES = resolve('../node_modules');
const HERMESC = join(
  MODULES,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function run(program: string, args: string[], env: object = {}): string {
  return execFileSync(program, args, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, ...env },
  });
}

function compileBundles(): void {
  const folder = tempFolder();
  for (const platform of PLATFORMS) {
    const bundle = join(folder, `${platform}.js`);
    run('npx', [
      'react-native',
      'bundle',
      '--platform',
      platform,
      '--dev',
      'false',
      '--entry-file',
      'index.js',
      '--bundle-output',
      bundle,
    ]);
    run(HERMESC, ['-w', '-O', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
    console.log(`${platform}: ${Math.round(statSync(`${bundle}.hbc`).size / 1024)} KiB of Hermes bytecode`);
  }
  rmSync(folder, { recursive: true });
}

function checkLinking(): void {
  const linked = JSON.parse(run('npx', ['react-native', 'config'])).dependencies;
  const names = Object.keys(JSON.parse(readFileSync('package.json', 'utf8')).dependencies);
  const native = names.filter((name) => existsSync(join(MODULES, name, 'android')));
  assert(native.length > 0, 'no native library was found');
  for (const name of native) {
    for (const platform of PLATFORMS) assert(linked[name]?.platforms[platform], `${name} is not linked on ${platform}`);
  }
  for (const file of ['android/settings.gradle', 'android/app/build.gradle']) {
    for (const [, path = ''] of readFileSync(file, 'utf8').matchAll(/^(?!\s*\/\/).*\(["'](\.\.\/[^"']+)["']\)/gm)) {
      assert(existsSync(resolve(dirname(file), path)), `${file} names ${path}, which is missing`);
    }
  }
  console.log(`${native.length} native libraries link on both platforms`);
}

async function renderScreens(): Promise<void> {
  const demo = runCommand(['demo']);
  try {
    const API_URL = await demo.printed(ADDRESS);
    for (const PLATFORM of PLATFORMS) run('npx', ['jest', '--forceExit'], { API_URL, PLATFORM });
  } finally {
    await demo.stop();
  }
}

await renderScreens();
checkLinking();
compileBundles();

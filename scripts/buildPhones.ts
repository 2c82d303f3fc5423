import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = '.build/phones';
const PHONE_PLATFORMS = ['ios', 'android'];
/** React Native ships no Hermes compiler for Linux on Arm. */
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

function runExpo(args: string[]): void {
  const env = { ...process.env, EXPO_OFFLINE: '1' };
  execFileSync('npx', ['expo', ...args], { env, stdio: 'inherit' });
}

/** Reads the source maps in `directory`, which name each module by its path from the root. */
function listDevModules(directory: string): string[] {
  const modulePaths = readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .map(
      (name) => JSON.parse(readFileSync(`${directory}/${name}`, 'utf8')) as { sources: string[] },
    )
    .flatMap((sourceMap) => sourceMap.sources);
  assert(modulePaths.includes('/src/shell/createApp.tsx'), `No app source map in ${directory}`);
  return modulePaths.filter((modulePath) => modulePath.startsWith('/dev/'));
}

function checkProductionBundles(): void {
  // dist/ has no source maps, so the web entry is exported again here with them.
  const platforms = [...PHONE_PLATFORMS, 'web'];
  runExpo([
    ...['export', '--output-dir', OUTPUT_DIRECTORY, '--source-maps', 'true'],
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ]);
  for (const platform of platforms) {
    const devModules = listDevModules(`${OUTPUT_DIRECTORY}/_expo/static/js/${platform}`);
    assert(devModules.length === 0, `The ${platform} bundle holds ${devModules.join(', ')}`);
  }
}

/** Bundles from the root project and not from dev/, because Metro's cache is keyed by project root. */
function checkDevBundle(platform: string): void {
  const directory = `${OUTPUT_DIRECTORY}/dev-${platform}`;
  mkdirSync(directory);
  runExpo([
    ...['export:embed', '--entry-file', 'dev/index.ts', '--platform', platform, '--dev', 'false'],
    ...['--bundle-output', `${directory}/index`, '--sourcemap-output', `${directory}/index.map`],
    ...(canCompileBytecode ? ['--bytecode'] : []),
  ]);
  assert(listDevModules(directory).length > 0, `No dev/ module detected in ${directory}`);
}

checkProductionBundles();
PHONE_PLATFORMS.forEach(checkDevBundle);
console.log('Both entries bundle for iOS and Android. No production bundle holds a dev/ module.');

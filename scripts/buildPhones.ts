import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Source maps name each module by its path from the workspace root. */
const DEV_MODULE_PATTERN = /^\/?dev\//;
/** React Native ships no Hermes compiler for Linux on Arm. */
const BYTECODE_ARGS =
  process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

/** Exports an entry's bundles, and returns the dev/ modules that they hold. */
function exportEntry(projectDirectory: string, platforms: string[]): string[] {
  const outputDirectory = path.resolve(projectDirectory, '.build/phones');
  const args = [
    ...['expo', 'export', '--output-dir', outputDirectory, ...BYTECODE_ARGS],
    ...platforms.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
  ];
  const env = { ...process.env, EXPO_OFFLINE: '1' };
  execFileSync('npx', args, { cwd: projectDirectory, env, stdio: 'inherit' });

  const sourceMapPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.map'))
    .map((name) => path.join(outputDirectory, name));
  for (const platform of platforms) {
    const hasSourceMap = sourceMapPaths.some(
      (mapPath) => path.basename(path.dirname(mapPath)) === platform,
    );
    assert(hasSourceMap, `No ${platform} source map in ${outputDirectory}`);
  }
  return sourceMapPaths
    .flatMap(
      (mapPath) => (JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] }).sources,
    )
    .filter((source) => DEV_MODULE_PATTERN.test(source));
}

// dist/ has no source maps, so the same web entry is exported again here with them.
const leakedModules = exportEntry('.', ['ios', 'android', 'web']);
assert.deepEqual(leakedModules, [], `Production bundles hold ${leakedModules.join(', ')}`);

const devModules = exportEntry('dev', ['ios', 'android']);
assert(devModules.length > 0, 'DEV_MODULE_PATTERN matches no module of the dev entry');

console.log('Both entries bundle for iOS and Android. No production bundle holds a dev/ module.');

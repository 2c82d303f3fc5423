import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { generateSW } from 'workbox-build';

const REGISTRATION_SCRIPT =
  "<script>addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'))</script>";

function exportProject(projectDirectory: string, outputDirectory: string): void {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(
    process.execPath,
    [expoCli, 'export', '--platform', 'web', '--output-dir', outputDirectory],
    {
      cwd: projectDirectory,
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_DEV_OFFLINE: '1' },
    },
  );
}

/** Precaches every file, so that the app and its lazily loaded parts open with no network. */
async function addServiceWorker(outputDirectory: string): Promise<void> {
  const indexPath = path.join(outputDirectory, 'index.html');
  const html = readFileSync(indexPath, 'utf8');
  writeFileSync(indexPath, html.replace('</body>', `${REGISTRATION_SCRIPT}</body>`));
  const { warnings } = await generateSW({
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    // Replaces the default, which would skip the fonts under assets/node_modules.
    globIgnores: ['**/*.map'],
    maximumFileSizeToCacheInBytes: 20_000_000,
    navigateFallback: '/index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: path.join(outputDirectory, 'sw.js'),
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

const { values: options } = parseArgs({ options: { project: { type: 'string', default: '.' } } });
const outputDirectory = path.resolve(options.project, 'dist');
exportProject(options.project, outputDirectory);
void addServiceWorker(outputDirectory);

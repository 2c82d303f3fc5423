// Metro cannot bundle maplibre-gl's worker, so each Expo project serves a copy as a static file.
import { copyFileSync, mkdirSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const { version } = require('maplibre-gl/package.json');

for (const directory of ['public/maplibre', 'dev/public/maplibre']) {
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
  // Many static hosts have no JavaScript MIME type for the .mjs extension.
  const workerPath = `${directory}/worker-${version}.js`;
  copyFileSync(require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'), workerPath);
}

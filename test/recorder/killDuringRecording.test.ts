import { PARCEL } from '../fieldCases';
import { bundleChild, runChild } from '../storage/killHarness';
import { createTemporaryDirectory } from '../storage/openTestServices';
import { createWalk } from '../storage/sampleItems';
import { createStorageAdapters } from '../storage/storageAdapters';
import { openRecorder } from './testRecorder';

const KILL_COUNT = 100;
const KILL_TEST_TIMEOUT_MS = 300_000;

let bundlePath;

beforeAll(async () => {
  bundlePath = await bundleChild(require.resolve('./recordChild.ts'));
});

async function runInApp(directory, task) {
  const app = await openRecorder(createStorageAdapters(directory));
  const result = await task(app);
  await app.waitUntilIdle();
  await app.store.close();
  return result;
}

test(
  `${KILL_COUNT} SIGKILLs while recording lose no counted point and tear no Item`,
  async () => {
    const directory = createTemporaryDirectory();
    await runInApp(directory, async (app) => {
      await app.settings.updateSettings({ autoTrack: true });
      await app.recorder.start('path');
    });

    // The version that was last counted, or the one that was being written after it.
    let allowedVersions = null;
    for (let run = 0; run <= KILL_COUNT; run++) {
      const { lines } = await runChild(bundlePath, [directory], 2 + ((run * 7) % 23));
      const versions = lines.map((line) => line.split(' ')[1]);
      expect(allowedVersions ?? versions).toContain(versions[0]);
      allowedVersions = versions.slice(lines.findLastIndex((line) => !line.startsWith('writing')));
    }

    const { vertices } = await runInApp(directory, async ({ recorder, items }) =>
      items.loadItem((await recorder.finish()).id),
    );
    const latitudes = vertices.map((vertex) => vertex.lat);
    expect(latitudes.length).toBeGreaterThan(300);
    expect(latitudes).toEqual([...new Set(latitudes)].sort((a, b) => a - b));
  },
  KILL_TEST_TIMEOUT_MS,
);

async function startNewPath({ recorder }) {
  await recorder.start('path');
}

async function continueSavedPath({ recorder, addPoints }) {
  await recorder.start('path');
  await addPoints(...PARCEL);
  await recorder.continueItem((await recorder.finish()).id, 'extend');
}

test.each([
  ['a new Item', startNewPath, 600],
  ['a continued Item', continueSavedPath, 604],
])(
  'death at any step of finishing %s leaves one Item with all its points',
  async (_name, startRecording, expectedCount) => {
    let wasKilled = true;
    let writeIndex = 0;
    for (; wasKilled; writeIndex++) {
      const directory = createTemporaryDirectory();
      await runInApp(directory, async (app) => {
        await startRecording(app);
        const tail = { keepCount: 0, appended: createWalk(600) };
        await app.unfinishedItems.updateTail(app.getRecording().itemId, tail);
      });

      ({ wasKilled } = await runChild(bundlePath, [directory, String(writeIndex)]));

      await runInApp(directory, async (app) => {
        if (app.getRecording()) await app.recorder.finish();
        const savedItems = await app.items.listAllItems();
        expect(savedItems).toHaveLength(1);
        expect(await app.loadCoordinates(savedItems[0].id)).toHaveLength(expectedCount);
      });
    }
    expect(writeIndex).toBeGreaterThan(1);
  },
);

import { createInProcessLocks } from '../../src/adapters/native/locks';
import { getAreaBreakdown } from '../../src/core/items/areaBreakdown';
import { createManualPoint } from '../../src/core/recording/placedPoint';
import { createStorageAdapters } from '../storage/storageAdapters';
import { launchRecorder } from './launchRecorder';

const openStores = [];

afterEach(() => Promise.all(openStores.splice(0).map((store) => store.close())));

/** A recorder on in-memory SQLite by default, closed after the test. */
export async function openRecorder(adapters = createStorageAdapters()) {
  const app = await launchRecorder(adapters);
  openStores.push(app.store);
  return {
    ...app,
    checkArea: () => getAreaBreakdown(app.getRecording().getVerticesToCheck()),
    /** Adds typed points, each [lat, lon]. */
    async addPoints(...coordinates) {
      for (const [lat, lon] of coordinates) {
        await app.recorder.addPoint(createManualPoint({ lat, lon }, 'manual'));
      }
    },
    async addPhotoAtLastPoint() {
      const photo = await app.photos.importPhoto('image', await app.recorder.pinLastVertex());
      await app.items.addPhotos(app.getRecording().itemId, [photo]);
      return photo;
    },
    async loadCoordinates(itemId) {
      return (await app.items.loadItem(itemId)).vertices.map(({ lat, lon }) => [lat, lon]);
    },
    /** Keeps only the database and the files, as the end of a process does. */
    async relaunch() {
      await app.store.close();
      return openRecorder({ ...adapters, locks: createInProcessLocks() });
    },
  };
}

export async function startRecording(kind, settings = {}) {
  const app = await openRecorder();
  await app.settings.updateSettings(settings);
  await app.recorder.start(kind);
  await app.waitUntilIdle();
  return app;
}

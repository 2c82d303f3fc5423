import { createMemoryAdapters } from '../../../dev/standIns/createMemoryAdapters';
import { createParcel, launchCloudApp } from '../../../test/cloud/exportFixtures';
import { getCloudStatus } from '../../core/sharing/cloudStatus';
import { ExportStoreError } from '../../ports/exportStore';

const LINK = { url: 'http://127.0.0.1/s/token', expiresAt: '2100-01-01T00:00:00.000Z' };
let adapters, app, exportStore, item, remoteFiles;

const storeFile = async (key, bytes) => void remoteFiles.set(key, Buffer.from(bytes).toString());
const getSentFileNames = () => exportStore.put.mock.calls.map(([key]) => key.split('/').at(-1));
const getStatus = async () =>
  getCloudStatus([await app.items.getItem(item.id)], app.cloud.records.getState());
const waitForDoneJob = () =>
  app.waitForRecords(({ jobs }) => [...jobs.values()].some((job) => job.state === 'done'));
const ALL_CONTENTS = ['photo A', 'photo B', expect.stringContaining('North field,summary')];

/** Runs `action` after the next upload has started and before it is stored. */
function runDuringNextUpload(action) {
  exportStore.put.mockImplementationOnce(async (key, bytes) => {
    await action();
    await storeFile(key, bytes);
  });
}

function runWhileRemovalsFail(action) {
  const rejectRemoval = () => Promise.reject(new ExportStoreError(503));
  return exportStore.remove.withImplementation(rejectRemoval, action);
}

/** The new process is online, holds no lock, and has none of the old listeners. */
async function relaunchApp() {
  await app.store.close();
  const { locks, network } = createMemoryAdapters();
  adapters = { ...adapters, locks, network };
  app = await launchCloudApp(adapters);
}

beforeEach(async () => {
  remoteFiles = new Map();
  exportStore = {
    put: jest.fn(storeFile),
    remove: jest.fn(async (key) => void remoteFiles.delete(key)),
    createLink: jest.fn(async () => LINK),
    revokeLink: jest.fn(async () => {}),
  };
  adapters = { ...createMemoryAdapters(), exportStore };
  app = await launchCloudApp(adapters);
  item = await createParcel(app, ['photo A', 'photo B']);
});

afterEach(async () => {
  await app.cloud.drainQueue();
  await app.store.close();
  jest.restoreAllMocks();
});

describe('an export', () => {
  test('stores the photos and the CSV, and makes no link', async () => {
    expect(await app.runExport(item)).toMatchObject({ state: 'done', error: null });
    expect([...remoteFiles.values()]).toEqual(ALL_CONTENTS);
    expect(exportStore.createLink).not.toHaveBeenCalled();
  });

  test("sets each photo's remoteKey and uploadState", async () => {
    await app.runExport(item);
    const [photo] = (await app.items.getItem(item.id)).photos;
    expect(photo.uploadState).toBe('uploaded');
    expect(photo.remoteKey).toMatch(
      new RegExp(`^exports/\\w{32}/${item.id}/photos/${photo.id}.jpg$`),
    );
  });

  test('reports progress by file across Items', async () => {
    const steps = [];
    app.cloud.state.subscribe(({ progress }) => {
      if (progress) steps.push(`${progress.sentFileCount}/${progress.totalFileCount}`);
    });
    await app.runExport(item, await createParcel(app));
    expect(steps).toEqual(['0/4', '1/4', '2/4', '3/4']);
  });

  test('is out of date after an edit', async () => {
    await app.runExport(item);
    expect((await getStatus()).kind).toBe('current');
    await app.items.updateItem(item.id, { name: 'South field' });
    expect((await getStatus()).kind).toBe('outdated');
  });

  test.each([
    [{ name: 'South field' }, ['item.csv']],
    [{ notes: 'Not in the CSV' }, []],
  ])('after the change %j sends only %j', async (change, expectedFileNames) => {
    await app.runExport(item);
    exportStore.put.mockClear();
    await app.runExport(await app.items.updateItem(item.id, change));
    expect(getSentFileNames()).toEqual(expectedFileNames);
    expect((await getStatus()).kind).toBe('current');
  });

  test('stays pending offline and runs on reconnection', async () => {
    adapters.network.setOnline(false);
    expect((await app.runExport(item)).state).toBe('pending');
    expect(exportStore.put).not.toHaveBeenCalled();
    adapters.network.setOnline(true);
    await waitForDoneJob();
    expect([...remoteFiles.values()]).toEqual(ALL_CONTENTS);
  });

  test('resumes at the interrupted file after a relaunch', async () => {
    await new Promise((resolve) => {
      exportStore.put.mockImplementationOnce(storeFile);
      runDuringNextUpload(() => new Promise(() => resolve()));
      void app.cloud.exportItems([item.id]);
    });
    exportStore.put.mockClear();
    await relaunchApp();
    await waitForDoneJob();
    expect(getSentFileNames()).toEqual([`${item.photos[1].id}.jpg`, 'item.csv']);
  });

  test('that fails gives its reason and marks the photo', async () => {
    exportStore.put.mockRejectedValue(new ExportStoreError(500));
    await app.runExport(item);
    expect(await getStatus()).toEqual({ kind: 'failed', reason: expect.stringContaining('500') });
    const { photos } = await app.items.getItem(item.id);
    expect(photos.map((photo) => photo.uploadState)).toEqual(['failed', 'local']);
  });

  test('names the Item whose photo file is missing', async () => {
    await adapters.files.removeFile(item.photos[0].localUri);
    expect((await app.runExport(item)).error).toContain('A photo of "North field" cannot be read');
  });

  test('stops after the current file when cancelled', async () => {
    runDuringNextUpload(() => app.cloud.cancelExport([item.id]));
    await app.runExport(item);
    expect([...remoteFiles.values()]).toEqual(['photo A']);
  });

  test('that is requested twice at once runs once', async () => {
    await Promise.all([app.runExport(item), app.runExport(item)]);
    expect(getSentFileNames()).toHaveLength(3);
  });
});

describe('the cloud copy is removed', () => {
  test('for an Item deleted offline, after a relaunch', async () => {
    await app.runExport(item);
    adapters.network.setOnline(false);
    await app.items.deleteItem(item.id);
    await relaunchApp();
    await app.waitForRecords(({ copies }) => copies.size === 0);
    expect(remoteFiles.size).toBe(0);
  });

  test('on request, while the Item stays', async () => {
    await app.runExport(item);
    await app.cloud.removeCopies([item.id]);
    await app.cloud.drainQueue();
    expect(remoteFiles.size).toBe(0);
    expect((await getStatus()).kind).toBe('notExported');
  });

  test('unless the Item is exported again before the removal runs', async () => {
    await app.runExport(item);
    adapters.network.setOnline(false);
    await app.cloud.removeCopies([item.id]);
    await app.runExport(item);
    await relaunchApp();
    await app.cloud.drainQueue();
    expect([...remoteFiles.values()]).toEqual(ALL_CONTENTS);
  });

  test('for a deleted photo', async () => {
    await app.runExport(item);
    await app.items.removePhoto(item.id, item.photos[0].id);
    await app.waitForRecords(({ copies }) => copies.get(item.id).attemptedPhotoIds.length === 1);
    expect([...remoteFiles.values()]).toEqual(ALL_CONTENTS.slice(1));
  });

  test('for an Item deleted during its upload', async () => {
    runDuringNextUpload(() => app.items.deleteItem(item.id));
    await app.runExport(item);
    expect(remoteFiles.size).toBe(0);
  });

  test('for a photo deleted during its upload', async () => {
    runDuringNextUpload(() => app.items.removePhoto(item.id, item.photos[0].id));
    await app.runExport(item);
    expect([...remoteFiles.values()]).toEqual(ALL_CONTENTS.slice(1));
  });

  test('for a file whose upload was stored but never acknowledged', async () => {
    exportStore.put.mockImplementation(async (key, bytes) => {
      await storeFile(key, bytes);
      throw new TypeError('Network request failed');
    });
    await app.runExport(item);
    await app.items.deleteItem(item.id);
    await app.cloud.drainQueue();
    expect(remoteFiles.size).toBe(0);
  });

  test("before the next file of another Item's export", async () => {
    const otherItem = await createParcel(app);
    await app.runExport(otherItem);
    exportStore.put.mockClear();
    runDuringNextUpload(() => app.items.deleteItem(otherItem.id));
    await app.runExport(item);
    const [removalOrder] = exportStore.remove.mock.invocationCallOrder;
    expect(removalOrder).toBeLessThan(exportStore.put.mock.invocationCallOrder[1]);
  });

  test('after a delay when the server was down', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await app.runExport(item);
    await runWhileRemovalsFail(() => app.items.deleteItem(item.id).then(app.cloud.drainQueue));
    await app.waitForRecords(({ copies }) => copies.size === 0);
    expect(remoteFiles.size).toBe(0);
  });
});

test('a copy that still holds a deleted photo is out of date', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await app.runExport(item);
  await runWhileRemovalsFail(async () => {
    await app.runExport(await app.items.removePhoto(item.id, item.photos[0].id));
    expect((await getStatus()).kind).toBe('outdated');
  });
});

test('the photos of a removed copy are local again', async () => {
  await app.runExport(item);
  await app.cloud.removeCopies([item.id]);
  await app.cloud.drainQueue();
  expect((await app.items.getItem(item.id)).photos).toEqual(item.photos);
});

describe('a link', () => {
  test('is reused while it is active', async () => {
    await app.cloud.exportWithLinks([item.id]);
    expect(await app.cloud.exportWithLinks([item.id])).toEqual(new Map([[item.id, LINK]]));
    expect(exportStore.createLink).toHaveBeenCalledTimes(1);
  });

  test('is replaced once it has expired', async () => {
    exportStore.createLink.mockResolvedValueOnce({ ...LINK, expiresAt: '2020-01-01T00:00:00Z' });
    await app.cloud.exportWithLinks([item.id]);
    expect(await app.cloud.ensureLink(item.id)).toEqual(LINK);
  });

  test('is still shown after a revocation fails offline', async () => {
    await app.cloud.exportWithLinks([item.id]);
    adapters.network.setOnline(false);
    await expect(app.cloud.revokeLink(item.id)).rejects.toThrow('Offline – try later');
    expect(app.cloud.records.getState().copies.get(item.id).link).toEqual(LINK);
  });

  test('that the server refuses for lack of files causes a full export', async () => {
    exportStore.createLink.mockRejectedValueOnce(new ExportStoreError(404));
    await expect(app.cloud.exportWithLinks([item.id])).rejects.toThrow('cloud copy is missing');
    remoteFiles.clear();
    await app.runExport(item);
    expect([...remoteFiles.values()]).toEqual(ALL_CONTENTS);
  });
});

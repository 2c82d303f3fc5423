import { createSampleDraft } from '../../dev/sampleItems';
import { createCloudService } from '../../src/services/cloud/createCloudService';
import { createStorageServices } from '../../src/services/createStorageServices';
import { openExportRecordStore } from '../../src/services/sharing/exportRecordStore';
import { PARCEL } from '../fieldCases';

const QUICK_RETRY_POLICY = { timeoutMs: 100, backoffDelaysMs: [1, 1, 1], removalRetryDelayMs: 50 };

/** Starts the services that cloud export needs. A second call on `adapters` is a relaunch. */
export async function launchCloudApp(adapters, retryPolicy = QUICK_RETRY_POLICY) {
  const services = await createStorageServices(adapters);
  const records = await openExportRecordStore(services.store);
  const cloud = createCloudService({ ...adapters, ...services, records, retryPolicy });
  return {
    ...services,
    cloud,
    /** Resolves with the job once the queue is idle. */
    async runExport(...items) {
      const jobId = await cloud.exportItems(items.map((item) => item.id));
      await cloud.drainQueue();
      return cloud.records.getState().jobs.get(jobId);
    },
    /** Unlike `drainQueue`, this only observes the queue. */
    waitForRecords: (predicate) =>
      new Promise((resolve) => {
        const checkRecords = (state) => predicate(state) && resolve(state);
        cloud.records.subscribe(checkRecords);
        checkRecords(cloud.records.getState());
      }),
  };
}

/** The memory ImageEncoder uses a photo's source URI as its content. */
export async function createParcel({ items, photos }, photoContents = [], name = 'North field') {
  const draft = createSampleDraft({ kind: 'area', name, parts: [PARCEL] });
  const result = await photos.importPhotos(photoContents, { vertexId: null, photoCount: 0 });
  return items.createItem({ ...draft, photos: result.photos });
}

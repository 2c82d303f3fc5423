import path from 'node:path';
import { createMemoryFiles } from '../../dev/standIns/memoryFiles';
import { createInProcessLocks } from '../../src/adapters/native/locks';
import type { StorageAdapters } from '../../src/services/createStorageServices';
import { createDiskFiles } from './diskFiles';
import { createSqliteStorage } from './sqliteStorage';

/**
 * Adapters for `createStorageServices` on real SQLite: inside `directory`, or else in memory.
 * An encoded image is the text "<sourceUri>@<maxSidePx>".
 */
export function createStorageAdapters(directory?: string) {
  const adapters = {
    storage: createSqliteStorage(directory && path.join(directory, 'database.db')),
    files: directory ? createDiskFiles(directory) : createMemoryFiles(),
    locks: createInProcessLocks(),
    camera: { releaseImage() {} },
    device: { getRegionCode: () => 'DE' },
    imageEncoder: {
      encodeJpeg: (sourceUri: string, maxSidePx: number) =>
        Promise.resolve({
          bytes: Buffer.from(`${sourceUri}@${maxSidePx}`),
          width: maxSidePx,
          height: maxSidePx * 0.75,
        }),
    },
  };
  return adapters as unknown as StorageAdapters & Pick<typeof adapters, 'storage'>;
}

import { UserError } from '../../src/core/userError';
import type { ExportStore } from '../../src/ports/exportStore';
import type { Files } from '../../src/ports/files';

const LOCAL_EXPORT_DIRECTORY = 'local-cloud';

/** Writes exports into the app's documents directory, so that the flow runs without a server. */
export function createLocalExportStore(files: Files): ExportStore {
  return {
    put: (key, file) => files.writeFile(`${LOCAL_EXPORT_DIRECTORY}/${key}`, file),
    remove: (key) => files.removeFile(`${LOCAL_EXPORT_DIRECTORY}/${key}`),
    createLink: () =>
      Promise.reject(new UserError('Links need the server. Start the app with DATABASE_URL set.')),
    revokeLink: () => Promise.resolve(),
  };
}

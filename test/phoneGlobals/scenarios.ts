import './installGlobals';
import { createSampleDraft } from '../../dev/sampleItems';
import { createMemoryAdapters } from '../../dev/standIns/createMemoryAdapters';
import { createSqliteRxStorage } from '../../src/adapters/native/sqlite/sqliteRxStorage';
import { formatPosition } from '../../src/core/coordinates/formatPosition';
import { createDrafts } from '../../src/core/formats/createDrafts';
import { readGeoFile } from '../../src/core/formats/readGeoFile';
import { createCheckpoint } from '../../src/core/longTask';
import { createServices } from '../../src/services/createServices';

const taskOptions = { signal: new AbortController().signal };

async function runWithServices(task) {
  const adapters = createMemoryAdapters();
  adapters.storage.rxStorage = createSqliteRxStorage(globalThis.host.createConnectionOpener());
  const services = await createServices(adapters);
  try {
    return await task(services, adapters);
  } finally {
    await services.store.close();
  }
}

function saveArea(services, name) {
  return services.items.createItem(createSampleDraft({ kind: 'area', name, vertexCount: 300 }));
}

async function readItemNames(file) {
  const checkpoint = createCheckpoint(taskOptions);
  const content = await readGeoFile(file, checkpoint);
  const { drafts } = await createDrafts(content, {
    fileName: 'file',
    tableKind: 'point',
    checkpoint,
  });
  return drafts.map((draft) => draft.name);
}

globalThis.scenarios = {
  formatPosition,

  recordWithFrozenTimers: (fixes) =>
    runWithServices(async ({ recorder, settings }, { location }) => {
      await settings.updateSettings({ autoTrack: true });
      await recorder.start('path');
      const { setTimeout } = globalThis;
      globalThis.setTimeout = () => 0;
      await location.emitBackgroundFixes(fixes);
      globalThis.setTimeout = setTimeout;
      return recorder.finish();
    }),

  roundTripName: (name, format) =>
    runWithServices(async (services, { files }) => {
      const { id } = await saveArea(services, name);
      const { path } = await services.fileExport.exportItems([id], format, taskOptions);
      return readItemNames(await files.openFile(path));
    }),

  importNames: (byteValues) =>
    readItemNames({
      sizeBytes: byteValues.length,
      readRange: async (offset, length) =>
        Uint8Array.from(byteValues.slice(offset, offset + length)),
    }),

  restoreDeletedItem: (name) =>
    runWithServices(async (services, { files }) => {
      const { id } = await saveArea(services, name);
      const { attachment } = await services.backup.createBackup(taskOptions);
      await services.items.deleteItem(id);
      await services.backup.restoreBackup(await files.openFile(attachment.path), taskOptions);
      return services.items.getItem(id);
    }),

  renderReport: (name) =>
    runWithServices(async (services, { printer }) => {
      let reportHtml;
      printer.exportPdf = async ({ html }) => (reportHtml = html);
      await services.report.exportReport((await saveArea(services, name)).id, taskOptions);
      return reportHtml;
    }),
};

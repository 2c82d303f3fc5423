import { createMemoryAdapters } from '../../../dev/standIns/createMemoryAdapters';
import { PARCEL } from '../../../test/fieldCases';
import { createFile } from '../../../test/geoFiles';
import { toKml, toKmlPolygon } from '../../../test/geoSamples';
import { MAX_IMPORT_ITEM_COUNT } from '../../core/formats/limits';
import { createStorageServices } from '../createStorageServices';
import { createFileImportService } from './createFileImportService';

const createParcelFile = (name) =>
  createFile(toKml({ [name]: toKmlPolygon(PARCEL) }), `${name}.kml`);

let storageServices;
let fileImport;

const getPreview = () => fileImport.state.getState().preview;
const getSavedNames = () => storageServices.items.state.getState().items.map((item) => item.name);

beforeEach(async () => {
  const adapters = createMemoryAdapters();
  storageServices = await createStorageServices(adapters);
  fileImport = createFileImportService({ ...adapters, ...storageServices });
});

afterEach(() => storageServices.store.close());

test('stores nothing until the preview is saved', async () => {
  await fileImport.openFiles([createParcelFile('North')]);
  expect(getSavedNames()).toEqual([]);
  await fileImport.saveCandidates(getPreview().candidates);
  expect(getSavedNames()).toEqual(['North']);
});

test('reports an unreadable file and previews the others', async () => {
  await fileImport.openFiles([createFile('', 'empty.gpx'), createParcelFile('North')]);
  expect(getPreview()).toMatchObject({
    candidates: [{ draft: { name: 'North' } }],
    notices: [{ subject: 'empty.gpx', reason: 'This file is empty.' }],
  });
});

test('a cancelled read leaves no preview', async () => {
  const reading = fileImport.openFiles([createParcelFile('North')]);
  fileImport.cancelTask();
  await reading;
  expect(fileImport.state.getState()).toEqual({ progress: null, preview: null });
});

test('a later file supersedes a read in progress', async () => {
  await Promise.all([
    fileImport.openFiles([createParcelFile('North'), createParcelFile('East')]),
    fileImport.openFiles([createParcelFile('South')]),
  ]);
  expect(getPreview().fileNames).toEqual(['South.kml']);
});

test('a save that is cancelled halfway leaves no Item', async () => {
  await fileImport.openFiles([createFile(`<gpx>${'<wpt lat="45" lon="10"/>'.repeat(300)}</gpx>`)]);
  storageServices.items.watchChanges(fileImport.cancelTask);
  expect(await fileImport.saveCandidates(getPreview().candidates)).toBeNull();
  expect(getSavedNames()).toEqual([]);
});

test('a file that arrives during a save does not interrupt it', async () => {
  await fileImport.openFiles([createParcelFile('North')]);
  const saving = fileImport.saveCandidates(getPreview().candidates);
  await expect(fileImport.openFiles([createParcelFile('South')])).rejects.toThrow('Wait');
  await saving;
  expect(getSavedNames()).toEqual(['North']);
});

test('refuses more Items than one import may add, and keeps the preview', async () => {
  await fileImport.openFiles([createParcelFile('North')]);
  const candidates = Array(MAX_IMPORT_ITEM_COUNT + 1).fill(getPreview().candidates[0]);
  await expect(fileImport.saveCandidates(candidates)).rejects.toThrow('10,000 records');
  expect(getPreview().candidates).toHaveLength(1);
});

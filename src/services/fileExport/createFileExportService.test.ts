import { createMemoryFiles } from '../../../dev/standIns/memoryFiles';
import { PARCEL } from '../../../test/fieldCases';
import { createLoadedItem, importFile } from '../../../test/geoFiles';
import { OUTBOX_DIRECTORY } from '../../ports/files';
import { createFileExportService } from './createFileExportService';

/** Each Item's name is its ID. */
function createService() {
  const files = createMemoryFiles();
  const loadItems = async (names) =>
    names.map((name) => createLoadedItem('area', [PARCEL], { name }));
  return { files, ...createFileExportService({ files, items: { loadItems } }) };
}

test('writes a selection into one file', async () => {
  const { files, exportItems } = createService();
  const { path } = await exportItems(['North', 'South'], 'kmz');
  expect((await importFile(await files.readFile(path))).names).toEqual(['North', 'South']);
});

test.each([
  [['Süd 畑'], 'Süd 畑.gpx'],
  [['../../a/b:c?'], 'a b c.gpx'],
  [['CON'], '_CON.gpx'],
  [['...'], 'Record.gpx'],
  [['North', 'South'], '2 records.gpx'],
])('names the export of %j "%s"', async (names, expectedName) => {
  const { path } = await createService().exportItems(names, 'gpx');
  expect(path.split('/').slice(2)).toEqual([expectedName]);
});

test('a cancelled export leaves no file', async () => {
  const { files, exportItems } = createService();
  await expect(
    exportItems(['North'], 'csv', { signal: AbortSignal.abort() }),
  ).rejects.toMatchObject({ name: 'AbortError' });
  expect(await files.listFiles(OUTBOX_DIRECTORY)).toEqual([]);
});

test('a full disk is reported, although closing the file fails too', async () => {
  const { files, exportItems } = createService();
  files.createWriter = async () => ({
    append: () => Promise.reject(new Error('ENOSPC')),
    close: () => Promise.reject(new Error('Cannot close an errored stream')),
  });
  await expect(exportItems(['North'], 'csv')).rejects.toThrow('Storage is full');
});

import { Compression, TileType } from 'pmtiles';
import { createMemoryAdapters } from '../../../dev/standIns/createMemoryAdapters';
import { createReadableFile } from '../../../dev/standIns/memoryFiles';
import { createPmtiles } from '../../../test/createPmtiles';
import { createMapService } from './createMapService';

const LARGE_ARCHIVE = createPmtiles({ tile: Buffer.alloc(4_500_000, 'abcdefg') });

function setUp() {
  const adapters = createMemoryAdapters();
  const map = createMapService(adapters);

  function importFile(file, options) {
    adapters.filePicker.pickFiles = async () => [file];
    return map.importArchive(options);
  }

  async function relaunchService() {
    const relaunchedMap = createMapService(adapters);
    await relaunchedMap.loadArchive();
    return relaunchedMap.state.getState().archive;
  }

  return {
    map,
    files: adapters.files,
    relaunchService,
    importFile,
    importBytes: (bytes, name = 'map.pmtiles') => importFile(createReadableFile(name, bytes)),
    listArchives: () => adapters.files.listFiles('maps/archives'),
  };
}

test('an archive is copied whole, in pieces', async () => {
  const { files, importFile, relaunchService } = setUp();
  const file = createReadableFile('large.pmtiles', LARGE_ARCHIVE);
  const readRange = jest.spyOn(file, 'readRange');
  await importFile(file);
  expect(LARGE_ARCHIVE.equals(await files.readFile((await relaunchService()).path))).toBe(true);
  expect(Math.max(...readRange.mock.calls.map(([, length]) => length))).toBe(2_000_000);
});

test("the archive's attribution becomes a plain-text credit", async () => {
  const { map, importBytes } = setUp();
  await importBytes(createPmtiles({ metadata: { attribution: '<a href="x">&copy; Survey</a>' } }));
  expect((await map.loadBaseStyle('offline', 'light')).credit).toBe('© Survey');
});

test('a second import replaces the first file', async () => {
  const { map, importBytes, listArchives } = setUp();
  await importBytes(createPmtiles(), 'first.pmtiles');
  await importBytes(createPmtiles(), 'second.pmtiles');
  const { name, path } = map.state.getState().archive;
  expect(name).toBe('second.pmtiles');
  expect(await listArchives()).toMatchObject([{ path }]);
});

test('a cancelled import keeps the previous archive and leaves no file', async () => {
  const { importBytes, importFile, listArchives, relaunchService } = setUp();
  await importBytes(createPmtiles(), 'first.pmtiles');
  const file = createReadableFile('second.pmtiles', LARGE_ARCHIVE);
  await expect(importFile(file, { signal: AbortSignal.abort() })).rejects.toThrow('cancelled');
  expect(await listArchives()).toHaveLength(1);
  expect((await relaunchService()).name).toBe('first.pmtiles');
});

test('the partial file of a killed import is removed after a relaunch', async () => {
  const { files, listArchives, relaunchService } = setUp();
  await files.writeFile('maps/archives/partial.pmtiles', Uint8Array.of(1));
  expect(await relaunchService()).toBeNull();
  expect(await listArchives()).toEqual([]);
});

test('the choice not to open maps with the archive survives a relaunch', async () => {
  const { map, importBytes, relaunchService } = setUp();
  await importBytes(createPmtiles());
  await map.setArchiveDefault(false);
  expect((await relaunchService()).isDefault).toBe(false);
});

test('removing the archive leaves no file', async () => {
  const { map, files, importBytes } = setUp();
  await importBytes(createPmtiles());
  await map.removeArchive();
  expect(await files.listFiles('maps')).toEqual([]);
});

test.each([
  ['is not a PMTiles file', Buffer.alloc(0)],
  ['is not a PMTiles file', Buffer.from('SQLite format 3'.padEnd(500))],
  ['is not PMTiles version 3', createPmtiles({ version: 4 })],
  ['is incomplete', createPmtiles().subarray(0, -1)],
  ['holds a kind of tile', createPmtiles({ tileType: TileType.Avif })],
  ['uses Brotli', createPmtiles({ tileCompression: Compression.Brotli })],
  ['holds no tiles', createPmtiles({ tile: Buffer.alloc(0) })],
  ['does not say which region', createPmtiles({ bounds: [0, 0, 0, 0] })],
  ['does not list its layers', createPmtiles({ tileType: TileType.Mvt })],
  ['is damaged', createPmtiles().fill(0, 127, 135)],
])('a file that %s is refused before it is copied', async (expectedReason, bytes) => {
  const { importBytes, listArchives } = setUp();
  await expect(importBytes(bytes)).rejects.toMatchObject({
    name: 'UserError',
    message: expect.stringContaining(`map.pmtiles ${expectedReason}`),
  });
  expect(await listArchives()).toEqual([]);
});

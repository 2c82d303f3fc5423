import { Directory, File, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import { createNativeFiles } from './files';
import {
  flushPromises,
  installEventSource,
  installNativeModule,
  testOnAndroid,
  testOnIos,
} from './test/fakePlatform';

// These tests run on the in-memory file system that expo-file-system ships for jest-expo.
const nativePicker = installNativeModule('ExpoDocumentPicker', { getDocumentAsync: jest.fn() });
const emitLinking = installEventSource(Linking);
const { createNativeFilePicker } = require('./filePicker');

const files = createNativeFiles();
const BYTES = Uint8Array.of(1, 2, 3, 4, 5);

describe('files', () => {
  test('writeFile replaces a longer file', async () => {
    await files.writeFile('a/b/replaced.bin', BYTES);
    await files.writeFile('a/b/replaced.bin', Uint8Array.of(9));
    expect(await files.readFile('a/b/replaced.bin')).toEqual(Uint8Array.of(9));
  });

  test('a writer appends chunks in order', async () => {
    const writer = await files.createWriter('streamed/backup.zip');
    await writer.append(BYTES.subarray(0, 2));
    await writer.append(BYTES.subarray(2));
    await writer.close();
    expect(await files.readFile('streamed/backup.zip')).toEqual(BYTES);
  });

  test('readRange stops at the end of the file', async () => {
    await files.writeFile('range.bin', BYTES);
    const file = await files.openFile('range.bin');
    expect(await file.readRange(3, 10)).toEqual(Uint8Array.of(4, 5));
  });

  test('openFile rejects a missing file', async () => {
    await expect(files.openFile('missing.bin')).rejects.toThrow('does not exist');
  });

  test('removeFile is idempotent', async () => {
    await files.writeFile('removed/photo.jpg', BYTES);
    await files.removeFile('removed/photo.jpg');
    await files.removeFile('removed/photo.jpg');
    expect(await files.listFiles('removed')).toEqual([]);
  });

  test('an outbox directory is removed with its last file', async () => {
    const directory = new Directory(Paths.document, 'outbox/job');
    await files.writeFile('outbox/job/a.csv', BYTES);
    await files.writeFile('outbox/job/b.csv', BYTES);
    await files.removeFile('outbox/job/a.csv');
    expect(directory.exists).toBe(true);
    await files.removeFile('outbox/job/b.csv');
    expect(directory.exists).toBe(false);
  });

  test('listFiles is empty for a missing directory', async () => {
    expect(await files.listFiles('missing')).toEqual([]);
  });

  test('listFiles returns nested paths exactly as they were written', async () => {
    const path = 'listed/job/Wiese [Süd] 100% #1.csv';
    await files.writeFile(path, BYTES);
    expect(await files.listFiles('listed')).toMatchObject([{ path, sizeBytes: 5 }]);
  });

  test('a URI escapes the characters that java.net.URI rejects', async () => {
    expect(await files.resolveUri('outbox/a [b]|.csv')).toMatch(/outbox\/a%20%5Bb%5D%7C\.csv$/);
  });

  test('a photo still opens after the documents directory moves', async () => {
    await files.writeFile('photos/moved.jpg', BYTES);
    const movedDirectory = new Directory(Paths.cache, 'new-container/');
    new Directory(movedDirectory, 'photos').create({ intermediates: true });
    await new File(Paths.document, 'photos/moved.jpg').move(
      new Directory(movedDirectory, 'photos'),
    );
    const documentGetter = jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);

    const uri = await files.resolveUri('photos/moved.jpg');
    documentGetter.mockRestore();

    expect(await new File(uri).bytes()).toEqual(BYTES);
  });
});

describe('file picker', () => {
  const SOURCE_URI = Platform.select({
    ios: 'file:///mock/document/Inbox/North%20field.gpx',
    android: 'content://com.android.providers.downloads.documents/document/North%20field.gpx',
  });
  const listener = jest.fn();
  const onError = jest.fn();
  let picker;

  async function openWithApp(url) {
    const unsubscribe = picker.watchIncomingFiles(listener, onError);
    if (url) emitLinking('url', { url });
    await flushPromises();
    unsubscribe();
  }

  function pickFile(name) {
    nativePicker.getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: SOURCE_URI, name }],
    });
    return picker.pickFiles({ multiple: false });
  }

  beforeEach(() => {
    jest.clearAllMocks();
    Linking.getInitialURL.mockResolvedValue(null);
    new File(SOURCE_URI).create({ intermediates: true, overwrite: true });
    new File(SOURCE_URI).write(BYTES);
    picker = createNativeFilePicker();
  });

  test('a picked file has its display name and content', async () => {
    const [file] = await pickFile('Boundary.kml');
    expect(file).toMatchObject({ name: 'Boundary.kml', sizeBytes: 5 });
    expect(await file.readRange(0, 5)).toEqual(BYTES);
  });

  test('cancelling gives no files', async () => {
    nativePicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await picker.pickFiles({ multiple: true })).toEqual([]);
  });

  testOnAndroid('a display name with path segments is copied inside the cache', async () => {
    await pickFile('../../document/other.gpx');
    expect(new Directory(Paths.cache, 'incoming').list()).toHaveLength(1);
  });

  test('the next launch removes the copies', async () => {
    await pickFile('Boundary.kml');
    createNativeFilePicker();
    expect(new Directory(Paths.cache, 'incoming').exists).toBe(false);
  });

  test('"Open with" delivers the file while the app runs', async () => {
    await openWithApp(SOURCE_URI);
    expect(listener.mock.calls).toMatchObject([[[{ name: 'North field.gpx', sizeBytes: 5 }]]]);
  });

  test('the file that launched the app is delivered once', async () => {
    Linking.getInitialURL.mockResolvedValue(SOURCE_URI);
    await openWithApp(null);
    await openWithApp(null);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  testOnIos('"Open with" leaves nothing in the Inbox directory', async () => {
    await openWithApp(SOURCE_URI);
    expect(new File(SOURCE_URI).exists).toBe(false);
  });

  test('a deep link is not treated as a file', async () => {
    await openWithApp('exp+gps-area-mapping://expo-development-client/');
    expect([...listener.mock.calls, ...onError.mock.calls]).toEqual([]);
  });

  test('an unreadable file is reported', async () => {
    await openWithApp(`${SOURCE_URI}.missing`);
    expect(onError).toHaveBeenCalledTimes(1);
  });
});

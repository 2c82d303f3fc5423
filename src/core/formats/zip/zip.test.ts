import { strToU8, unzipSync, zipSync } from 'fflate';
import { createReadableFile } from '../../../../dev/standIns/memoryFiles';
import { openZip } from './zipReader';
import { createZipWriter } from './zipWriter';

const TEXT = strToU8('boundary '.repeat(30_000));
const NO_LIMIT = { maxBytes: Infinity };

async function writeZip(addFiles) {
  const chunks = [];
  const writer = createZipWriter(async (chunk) => void chunks.push(chunk));
  await addFiles(writer);
  await writer.finish();
  return Buffer.concat(chunks);
}

async function readEntry(archive, name, options = NO_LIMIT) {
  return Buffer.from(
    await (await openZip(createReadableFile('a.zip', archive))).readFile(name, options),
  );
}

test.each([true, false])('another reader opens a written entry, compress: %s', async (compress) => {
  const archive = await writeZip((writer) => writer.addFile('Süd/a.txt', TEXT, { compress }));
  expect(Buffer.from(unzipSync(archive)['Süd/a.txt']).equals(TEXT)).toBe(true);
});

test('an entry written in chunks reads back whole', async () => {
  const archive = await writeZip((writer) => writer.addFile('a', [TEXT, new Uint8Array(0), TEXT]));
  expect((await readEntry(archive, 'a')).equals(Buffer.concat([TEXT, TEXT]))).toBe(true);
});

test('an empty entry reads back', async () => {
  const archive = await writeZip((writer) => writer.addFile('a', []));
  expect(await readEntry(archive, 'a')).toHaveLength(0);
});

test('reads a Zip64 archive', async () => {
  // Written by `zip -fz`, with the entry "a" holding "hello".
  const archive = Buffer.from(
    'UEsDBC0AAAAAAPhsKF6GphA2//////////8BABQAYQEAEAAFAAAAAAAAAAUAAAAAAAAAaGVsbG9QSwECHgMtAAAAAAD4bChehqYQNgUAAAD/////AQAMAAAAAAABAAAApIEAAAAAYQEACAAFAAAAAAAAAFBLBgYsAAAAAAAAAB4DLQAAAAAAAAAAAAEAAAAAAAAAAQAAAAAAAAA7AAAAAAAAADgAAAAAAAAAUEsGBwAAAABzAAAAAAAAAAEAAABQSwUGAAAAAAEAAQA7AAAA/////wAA',
    'base64',
  );
  expect(String(await readEntry(archive, 'a'))).toBe('hello');
});

test('refuses an entry over maxBytes', async () => {
  await expect(readEntry(zipSync({ a: TEXT }), 'a', { maxBytes: 100 })).rejects.toThrow('larger');
});

test('refuses an entry that inflates past its declared size', async () => {
  const archive = Buffer.from(zipSync({ a: TEXT }));
  archive.writeUInt32LE(10, archive.lastIndexOf('PK\x01\x02') + 24);
  await expect(readEntry(archive, 'a')).rejects.toThrow('damaged');
});

test('refuses an entry with a wrong checksum', async () => {
  const archive = zipSync({ a: TEXT }, { level: 0 });
  archive[1000] ^= 1;
  await expect(readEntry(archive, 'a')).rejects.toThrow('damaged');
});

test('refuses a truncated archive', async () => {
  await expect(readEntry(zipSync({ a: TEXT }).slice(0, -30), 'a')).rejects.toThrow('incomplete');
});

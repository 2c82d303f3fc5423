// Record layouts follow PKWARE's APPNOTE.TXT, sections 4.3.12 to 4.3.16 and 4.5.3.
// fflate reads the central directory only from an archive that is wholly in memory.
import { UserError } from '../../userError';

/** Random access to bytes. The `ReadableFile` of the Files port satisfies it. */
export interface ByteSource {
  sizeBytes: number;
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

export interface ZipEntry {
  name: string;
  /** The uncompressed size. */
  sizeBytes: number;
  compressedSizeBytes: number;
  headerOffset: number;
  compressionMethod: number;
  crc: number;
  isEncrypted: boolean;
}

const ENTRY_SIGNATURE = 0x02014b50;
const END_SIGNATURE = 0x06054b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_EXTRA_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENTRY_BYTES = 46;
const END_BYTES = 22;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_END_BYTES = 56;
const MAX_COMMENT_BYTES = 0xffff;
/** About 500,000 entries. */
const MAX_DIRECTORY_BYTES = 64_000_000;

export function createDamagedZipError(cause?: unknown): UserError {
  return new UserError('This file is damaged or incomplete. Get a new copy of it.', { cause });
}

export async function readView(source: ByteSource, offset: number, length: number) {
  if (offset + length > source.sizeBytes) throw createDamagedZipError();
  const bytes = await source.readRange(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function locateDirectory(source: ByteSource): Promise<{ offset: number; length: number }> {
  const tailLength = Math.min(
    source.sizeBytes,
    ZIP64_LOCATOR_BYTES + END_BYTES + MAX_COMMENT_BYTES,
  );
  const tail = await readView(source, source.sizeBytes - tailLength, tailLength);
  let end = tail.byteLength - END_BYTES;
  while (end >= 0 && tail.getUint32(end, true) !== END_SIGNATURE) end--;
  if (end < 0) throw createDamagedZipError();

  const locator = end - ZIP64_LOCATOR_BYTES;
  if (locator < 0 || tail.getUint32(locator, true) !== ZIP64_LOCATOR_SIGNATURE) {
    return { offset: tail.getUint32(end + 16, true), length: tail.getUint32(end + 12, true) };
  }
  const zip64End = await readView(source, getUint64(tail, locator + 8), ZIP64_END_BYTES);
  return { offset: getUint64(zip64End, 48), length: getUint64(zip64End, 40) };
}

function applyZip64Extra(entry: ZipEntry, view: DataView, start: number, end: number): void {
  for (let offset = start; offset + 4 <= end; offset += 4 + view.getUint16(offset + 2, true)) {
    if (view.getUint16(offset, true) !== ZIP64_EXTRA_ID) continue;
    (['sizeBytes', 'compressedSizeBytes', 'headerOffset'] as const)
      .filter((field) => entry[field] === ZIP64_PLACEHOLDER)
      .forEach((field, index) => (entry[field] = getUint64(view, offset + 4 + 8 * index)));
  }
}

function parseEntries(view: DataView): ZipEntry[] {
  const bytes = new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < view.byteLength) {
    if (view.getUint32(offset, true) !== ENTRY_SIGNATURE) throw createDamagedZipError();
    const nameEnd = offset + ENTRY_BYTES + view.getUint16(offset + 28, true);
    const extraEnd = nameEnd + view.getUint16(offset + 30, true);
    const entry: ZipEntry = {
      name: decoder.decode(bytes.subarray(offset + ENTRY_BYTES, nameEnd)),
      isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
      compressionMethod: view.getUint16(offset + 10, true),
      crc: view.getInt32(offset + 16, true),
      compressedSizeBytes: view.getUint32(offset + 20, true),
      sizeBytes: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    };
    applyZip64Extra(entry, view, nameEnd, extraEnd);
    entries.push(entry);
    offset = extraEnd + view.getUint16(offset + 32, true);
  }
  return entries;
}

export async function readZipDirectory(source: ByteSource): Promise<ZipEntry[]> {
  const { offset, length } = await locateDirectory(source);
  if (length > MAX_DIRECTORY_BYTES) throw new UserError('This archive holds too many files.');
  const view = await readView(source, offset, length);
  try {
    return parseEntries(view);
  } catch (error) {
    throw createDamagedZipError(error);
  }
}

import crc32 from 'crc-32';
import { Inflate } from 'fflate';
import type { Checkpoint } from '../../longTask';
import { UserError } from '../../userError';
import {
  createDamagedZipError,
  readView,
  readZipDirectory,
  type ByteSource,
  type ZipEntry,
} from './zipDirectory';

interface ReadOptions {
  /** A larger entry is refused before any of it is read. */
  maxBytes: number;
  checkpoint?: Checkpoint;
}

interface ZipReader {
  entries: ReadonlyMap<string, ZipEntry>;
  /** Verifies the entry's size and checksum. A missing or damaged entry is a UserError. */
  readFile(name: string, options: ReadOptions): Promise<Uint8Array>;
}

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const LOCAL_HEADER_BYTES = 30;
/** Deflate expands at most 1,032-fold, so this bounds the memory that a false size can claim. */
const CHUNK_BYTES = 64 * 1024;

function checkEntry(entry: ZipEntry, maxBytes: number): void {
  if (entry.isEncrypted) throw new UserError('This archive needs a password. Unzip it first.');
  if (![STORED_METHOD, DEFLATE_METHOD].includes(entry.compressionMethod)) {
    throw new UserError('This archive uses an unusual compression. Unzip it first.');
  }
  if (entry.sizeBytes > maxBytes) {
    throw new UserError(`${entry.name} is larger than ${Math.round(maxBytes / 1e6)} MB unzipped.`);
  }
}

async function readEntry(source: ByteSource, entry: ZipEntry, checkpoint?: Checkpoint) {
  const header = await readView(source, entry.headerOffset, LOCAL_HEADER_BYTES);
  const nameAndExtraBytes = header.getUint16(26, true) + header.getUint16(28, true);
  const start = entry.headerOffset + LOCAL_HEADER_BYTES + nameAndExtraBytes;
  const end = start + entry.compressedSizeBytes;
  if (end > source.sizeBytes) throw createDamagedZipError();

  const output = new Uint8Array(entry.sizeBytes);
  let outputLength = 0;
  let crc = 0;
  function appendOutput(chunk: Uint8Array): void {
    output.set(chunk, outputLength);
    outputLength += chunk.length;
    crc = crc32.buf(chunk, crc);
  }
  const inflate = entry.compressionMethod === DEFLATE_METHOD ? new Inflate(appendOutput) : null;

  for (let offset = start; offset < end; offset += CHUNK_BYTES) {
    await checkpoint?.((offset - start) / (end - start));
    const chunk = await source.readRange(offset, Math.min(CHUNK_BYTES, end - offset));
    try {
      if (inflate) inflate.push(chunk, offset + CHUNK_BYTES >= end);
      else appendOutput(chunk);
    } catch (error) {
      throw createDamagedZipError(error);
    }
  }
  if (outputLength !== entry.sizeBytes || crc !== entry.crc) throw createDamagedZipError();
  return output;
}

/** Reads only the central directory; each entry is read on demand. */
export async function openZip(source: ByteSource): Promise<ZipReader> {
  const entries = new Map((await readZipDirectory(source)).map((entry) => [entry.name, entry]));
  return {
    entries,
    async readFile(name, { maxBytes, checkpoint }) {
      const entry = entries.get(name);
      if (!entry) throw createDamagedZipError();
      checkEntry(entry, maxBytes);
      return readEntry(source, entry, checkpoint);
    },
  };
}

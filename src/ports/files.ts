/** Random access to a file, so that large ones are never held in memory. */
export interface ReadableFile {
  name: string;
  sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

export interface FileWriter {
  append(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

export interface FileEntry {
  path: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

/** Files for other apps are written below this directory, which start-up sweeps. */
export const OUTBOX_DIRECTORY = 'outbox';

/** The app's documents directory. Every path is relative to it and uses forward slashes. */
export interface Files {
  readFile(path: string): Promise<Uint8Array>;
  openFile(path: string): Promise<ReadableFile>;
  /** Creates parent directories and replaces an existing file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates parent directories and replaces an existing file. */
  createWriter(path: string): Promise<FileWriter>;
  /** Succeeds when the file does not exist. Also removes an outbox directory that becomes empty. */
  removeFile(path: string): Promise<void>;
  /** Lists files recursively; empty when the directory does not exist. */
  listFiles(directory: string): Promise<FileEntry[]>;
  /** A URI that images and other platform modules can load. It is valid until the app exits. */
  resolveUri(path: string): Promise<string>;
}

import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileEntry, Files, FileWriter } from '../../ports/files';
import { runAsPromise, toReadableFile } from './readableFile';

/**
 * Resolved on each call, because iOS moves the documents directory on an update. `Paths.join`
 * leaves `[`, `]` and `|` unescaped, which java.net.URI then rejects on Android.
 */
function toDocumentUri(path: string): string {
  return Paths.document.uri + path.split('/').map(encodeURIComponent).join('/');
}

export function getDocumentFile(path: string): File {
  return new File(toDocumentUri(path));
}

/** Creates parent directories and replaces an existing file with an empty one. */
export function createDocumentFile(path: string): File {
  const file = getDocumentFile(path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function createWriter(path: string): FileWriter {
  const handle = createDocumentFile(path).open(FileMode.WriteOnly);
  return {
    append: (bytes) => runAsPromise(() => handle.writeBytes(bytes)),
    close: () => runAsPromise(() => handle.close()),
  };
}

function listEntries(directory: Directory, directoryPath: string): FileEntry[] {
  if (!directory.exists) return [];
  return directory.list().flatMap((entry) => {
    const path = directoryPath ? `${directoryPath}/${entry.name}` : entry.name;
    if (entry instanceof Directory) return listEntries(entry, path);
    return { path, sizeBytes: entry.size, modifiedAtMs: entry.lastModified ?? Date.now() };
  });
}

export function createNativeFiles(): Files {
  return {
    readFile: (path) => getDocumentFile(path).bytes(),
    openFile: (path) => runAsPromise(() => toReadableFile(getDocumentFile(path))),
    writeFile: (path, bytes) => runAsPromise(() => createDocumentFile(path).write(bytes)),
    createWriter: (path) => runAsPromise(() => createWriter(path)),
    removeFile: (path) => runAsPromise(() => deleteIfExists(getDocumentFile(path))),
    listFiles: (path) => runAsPromise(() => listEntries(new Directory(toDocumentUri(path)), path)),
    resolveUri: (path) => Promise.resolve(toDocumentUri(path)),
  };
}

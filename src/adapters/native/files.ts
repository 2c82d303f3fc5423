import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { createCheckpoint } from '../../core/longTask';
import { OUTBOX_DIRECTORY, type FileEntry, type Files, type FileWriter } from '../../ports/files';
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

function removeFile(path: string): void {
  deleteIfExists(getDocumentFile(path));
  if (!path.startsWith(`${OUTBOX_DIRECTORY}/`)) return;
  const parent = new Directory(toDocumentUri(path.slice(0, path.lastIndexOf('/'))));
  if (parent.exists && parent.list().length === 0) parent.delete();
}

function createWriter(path: string): FileWriter {
  const handle = createDocumentFile(path).open(FileMode.WriteOnly);
  return {
    append: (bytes) => runAsPromise(() => handle.writeBytes(bytes)),
    close: () => runAsPromise(() => handle.close()),
  };
}

/** Each attribute is a synchronous native call, so a long listing yields to input events. */
async function listFiles(directoryPath: string, checkpoint = createCheckpoint()) {
  const directory = new Directory(toDocumentUri(directoryPath));
  let entries: FileEntry[] = [];
  for (const entry of directory.exists ? directory.list() : []) {
    const path = directoryPath ? `${directoryPath}/${entry.name}` : entry.name;
    if (entry instanceof Directory) {
      entries = entries.concat(await listFiles(path, checkpoint));
    } else if (entry.exists) {
      entries.push({ path, sizeBytes: entry.size, modifiedAtMs: entry.lastModified ?? Date.now() });
    }
    await checkpoint(0);
  }
  return entries;
}

export function createNativeFiles(): Files {
  return {
    readFile: (path) => getDocumentFile(path).bytes(),
    openFile: (path) => runAsPromise(() => toReadableFile(getDocumentFile(path))),
    writeFile: (path, bytes) => runAsPromise(() => createDocumentFile(path).write(bytes)),
    createWriter: (path) => runAsPromise(() => createWriter(path)),
    removeFile: (path) => runAsPromise(() => removeFile(path)),
    listFiles: (path) => listFiles(path),
    resolveUri: (path) => Promise.resolve(toDocumentUri(path)),
  };
}

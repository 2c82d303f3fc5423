import { OUTBOX_DIRECTORY, type FileEntry, type Files, type FileWriter } from '../../ports/files';
import { readBlobBytes, toReadableFile } from './readableFile';

async function getDirectory(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, { create });
  }
  return directory;
}

async function locateFile(path: string, create = false) {
  const nameIndex = path.lastIndexOf('/') + 1;
  const parent = await getDirectory(path.slice(0, nameIndex), create);
  return { parent, name: path.slice(nameIndex) };
}

export async function getFile(path: string): Promise<File> {
  const { parent, name } = await locateFile(path);
  return (await parent.getFileHandle(name)).getFile();
}

async function removeEntry(path: string): Promise<void> {
  const { parent, name } = await locateFile(path);
  await parent.removeEntry(name);
  const parentPath = path.slice(0, -name.length - 1);
  if (parentPath.startsWith(`${OUTBOX_DIRECTORY}/`) && (await parent.keys().next()).done) {
    await removeEntry(parentPath);
  }
}

async function ignoreNotFound(task: () => Promise<unknown>): Promise<void> {
  try {
    await task();
  } catch (error) {
    if (!(error instanceof DOMException && error.name === 'NotFoundError')) throw error;
  }
}

async function collectEntries(directoryPath: string, entries: FileEntry[]): Promise<void> {
  for await (const [name, handle] of await getDirectory(directoryPath)) {
    const path = directoryPath ? `${directoryPath}/${name}` : name;
    // Another tab may remove an entry while it is being listed.
    await ignoreNotFound(async () => {
      if (handle.kind === 'directory') return collectEntries(path, entries);
      const file = await handle.getFile();
      entries.push({ path, sizeBytes: file.size, modifiedAtMs: file.lastModified });
    });
  }
}

/** Files in the origin private file system (OPFS). */
export function createWebFiles(): Files {
  const objectUrlByPath = new Map<string, string>();

  function revokeObjectUrl(path: string) {
    const objectUrl = objectUrlByPath.get(path);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrlByPath.delete(path);
  }

  async function createWriter(path: string): Promise<FileWriter> {
    const { parent, name } = await locateFile(path, true);
    const stream = await (await parent.getFileHandle(name, { create: true })).createWritable();
    return {
      append: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>),
      async close() {
        await stream.close();
        revokeObjectUrl(path);
      },
    };
  }

  return {
    createWriter,
    readFile: async (path) => readBlobBytes(await getFile(path)),
    openFile: async (path) => toReadableFile(await getFile(path)),

    async writeFile(path, bytes) {
      const writer = await createWriter(path);
      await writer.append(bytes);
      await writer.close();
    },

    async removeFile(path) {
      revokeObjectUrl(path);
      await ignoreNotFound(() => removeEntry(path));
    },

    async listFiles(directory) {
      const entries: FileEntry[] = [];
      await ignoreNotFound(() => collectEntries(directory, entries));
      return entries;
    },

    async resolveUri(path) {
      const objectUrl = objectUrlByPath.get(path) ?? URL.createObjectURL(await getFile(path));
      objectUrlByPath.set(path, objectUrl);
      return objectUrl;
    },
  };
}

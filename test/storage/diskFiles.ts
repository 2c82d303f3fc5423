import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Files } from '../../src/ports/files';

/** The Files port on a real directory, for data that must outlive a process or exceed memory. */
export function createDiskFiles(rootDirectory: string): Files {
  const resolvePath = (filePath: string) => path.join(rootDirectory, filePath);

  async function createParents(filePath: string) {
    await fs.mkdir(path.dirname(resolvePath(filePath)), { recursive: true });
    return resolvePath(filePath);
  }

  async function readRange(filePath: string, offset: number, length: number) {
    const handle = await fs.open(resolvePath(filePath));
    const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
    await handle.close();
    return buffer.subarray(0, bytesRead);
  }

  return {
    readFile: (filePath) => fs.readFile(resolvePath(filePath)),
    writeFile: async (filePath, bytes) => fs.writeFile(await createParents(filePath), bytes),
    removeFile: (filePath) => fs.rm(resolvePath(filePath), { force: true }),
    resolveUri: (filePath) => Promise.resolve(pathToFileURL(resolvePath(filePath)).href),

    openFile: async (filePath) => ({
      name: path.basename(filePath),
      sizeBytes: (await fs.stat(resolvePath(filePath))).size,
      readRange: (offset, length) => readRange(filePath, offset, length),
    }),

    async createWriter(filePath) {
      const handle = await fs.open(await createParents(filePath), 'w');
      return { append: (bytes) => handle.appendFile(bytes), close: () => handle.close() };
    },

    async listFiles(directory) {
      if (!existsSync(resolvePath(directory))) return [];
      const entries = [];
      for (const name of await fs.readdir(resolvePath(directory), { recursive: true })) {
        const filePath = `${directory}/${name}`;
        const stats = await fs.stat(resolvePath(filePath));
        if (!stats.isFile()) continue;
        entries.push({ path: filePath, sizeBytes: stats.size, modifiedAtMs: stats.mtimeMs });
      }
      return entries;
    },
  };
}

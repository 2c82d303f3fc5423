import type { FastifyReply } from 'fastify';
import { Readable } from 'node:stream';
import { getContentType, type ExportKey } from '../../../src/core/protocol/exportKey';
import type { FileRepository } from '../database/fileRepository';

export async function sendFile(reply: FastifyReply, files: FileRepository, key: ExportKey) {
  const file = await files.getFile(key);
  return reply
    .type(getContentType(file.path))
    .header('content-length', file.sizeBytes)
    .send(Readable.from(files.readContent(file), { objectMode: false }));
}

import type { FastifyPluginCallback, FastifyRequest } from 'fastify';
import { isUuid, parseExportKey, type ExportKey } from '../../../src/core/protocol/exportKey';
import { DEVICE_ID_HEADER, getDeviceId } from '../../../src/core/protocol/identity';
import type { LinkResponse } from '../../../src/core/protocol/link';
import type { ItemKey } from '../database/fileRepository';
import { HttpError } from '../httpError';
import type { RouteDependencies } from './dependencies';
import { sendFile } from './sendFile';

type FileRequest = FastifyRequest<{ Params: { '*': string } }>;
type LinkRequest = FastifyRequest<{ Params: { itemId: string } }>;

/** The routes that the app calls. Each is authorized before its body is read. */
export const deviceRoutes: FastifyPluginCallback<RouteDependencies> = (
  server,
  { files, links, rateLimits, uploadBuffer },
  done,
) => {
  async function authenticateDevice({ headers }: FastifyRequest): Promise<string> {
    const secret = /^Bearer ([0-9a-f]{64})$/i.exec(headers.authorization ?? '')?.[1];
    const deviceId = secret && getDeviceId(secret);
    if (!deviceId || deviceId !== headers[DEVICE_ID_HEADER]) {
      const message = 'Authorization must hold the secret that matches X-Device-Id';
      throw new HttpError(401, message, { 'www-authenticate': 'Bearer' });
    }
    await rateLimits.countDeviceRequest(deviceId);
    return deviceId;
  }

  async function authorizeFile(request: FileRequest): Promise<ExportKey> {
    const deviceId = await authenticateDevice(request);
    const key = parseExportKey(request.params['*']);
    if (!key) throw new HttpError(400, 'The key is malformed');
    if (key.deviceId !== deviceId) throw new HttpError(403, 'The key belongs to another device');
    return key;
  }

  async function authorizeItem(request: LinkRequest): Promise<ItemKey> {
    const deviceId = await authenticateDevice(request);
    const { itemId } = request.params;
    if (!isUuid(itemId)) throw new HttpError(400, 'itemId must be a UUID');
    return { deviceId, itemId };
  }

  server.put('/exports/*', async (request: FileRequest, reply) => {
    const key = await authorizeFile(request);
    await uploadBuffer.readBody(request.raw, async (chunks, sizeBytes) => {
      await rateLimits.countUpload(request.ip, sizeBytes);
      await files.putFile(key, chunks);
    });
    return reply.code(204).send();
  });

  server.get('/exports/*', async (request: FileRequest, reply) =>
    sendFile(reply, files, await authorizeFile(request)),
  );

  server.delete('/exports/*', async (request: FileRequest, reply) => {
    await files.removeFile(await authorizeFile(request));
    return reply.code(204).send();
  });

  server.post('/links/:itemId', async (request: LinkRequest, reply) => {
    const { token, expiresAt } = await links.createLink(await authorizeItem(request));
    const response: LinkResponse = { path: `/s/${token}`, expiresAt: expiresAt.toISOString() };
    return reply.code(201).send(response);
  });

  server.delete('/links/:itemId', async (request: LinkRequest, reply) => {
    await links.revokeLink(await authorizeItem(request));
    return reply.code(204).send();
  });

  done();
};

import type { FastifyError, FastifyPluginCallback, FastifyRequest } from 'fastify';
import { Readable } from 'node:stream';
import { CSV_PATH, getPhotoPath, isUuid } from '../../../src/core/protocol/exportKey';
import { applyError, HttpError } from '../httpError';
import { generateZip } from '../sharePage/generateZip';
import { createOverviewLoader } from '../sharePage/overview';
import { renderErrorPage, renderItemPage } from '../sharePage/renderPage';
import type { RouteDependencies } from './dependencies';
import { sendFile } from './sendFile';

type ShareRequest = FastifyRequest<{ Params: { token: string; photoId?: string } }>;

const HTML_TYPE = 'text/html; charset=utf-8';

/** The read-only routes of a share link, whose token is their only credential. */
export const shareRoutes: FastifyPluginCallback<RouteDependencies> = (
  server,
  { files, links, rateLimits },
  done,
) => {
  const loadOverview = createOverviewLoader(files);

  server.setErrorHandler((error: FastifyError, _request, reply) => {
    applyError(reply, error);
    return reply.type(HTML_TYPE).send(renderErrorPage(reply.statusCode));
  });

  server.get('/s/:token', async (request: ShareRequest, reply) => {
    const link = await links.getLink(request.params.token);
    const overview = await loadOverview(await files.getFile({ ...link, path: CSV_PATH }));
    const paths = (await files.listFiles(link)).map((file) => file.path);
    const photoPaths = paths.filter((path) => path !== CSV_PATH);
    return reply.type(HTML_TYPE).send(renderItemPage(link, overview, photoPaths));
  });

  server.get(`/s/:token/${CSV_PATH}`, async (request: ShareRequest, reply) => {
    const link = await links.getLink(request.params.token);
    reply.header('content-disposition', 'attachment');
    return sendFile(reply, files, { ...link, path: CSV_PATH });
  });

  server.get(`/s/:token/${getPhotoPath(':photoId')}`, async (request: ShareRequest, reply) => {
    const { token, photoId = '' } = request.params;
    if (!isUuid(photoId)) throw new HttpError(404, 'File not found');
    return sendFile(reply, files, { ...(await links.getLink(token)), path: getPhotoPath(photoId) });
  });

  server.get('/s/:token/item.zip', async (request: ShareRequest, reply) => {
    const storedFiles = await files.listFiles(await links.getLink(request.params.token));
    // An archive costs as much as downloading each of its files.
    await rateLimits.countAddressRequest(request.ip, storedFiles.length);
    return reply
      .type('application/zip')
      .header('content-disposition', 'attachment')
      .send(Readable.from(generateZip(files, storedFiles), { objectMode: false }));
  });

  done();
};

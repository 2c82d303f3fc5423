import cors from '@fastify/cors';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { DEVICE_ID_HEADER } from '../../src/core/protocol/identity';
import type { Config } from './config';
import { createFileRepository } from './database/fileRepository';
import { createLinkRepository } from './database/linkRepository';
import { migrateDatabase } from './database/migrations';
import { COUNTER_CONNECTION_COUNT, createPool, DATA_CONNECTION_COUNT } from './database/pool';
import { applyError, HttpError } from './httpError';
import { createRateLimits } from './limits/rateLimits';
import { createUploadBuffer } from './limits/uploadBuffer';
import { createLoggerOptions, type LogStream } from './logger';
import type { RouteDependencies } from './routes/dependencies';
import { deviceRoutes } from './routes/deviceRoutes';
import { shareRoutes } from './routes/shareRoutes';
import { STYLE_SHEET_SOURCE } from './sharePage/styleSheet';

const REQUEST_TIMEOUT_MS = 60_000;

const SECURITY_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': [
    "default-src 'none'",
    "img-src 'self' data:",
    `style-src ${STYLE_SHEET_SOURCE}`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
  'x-robots-tag': 'noindex',
};

/** Migrates the database and returns a server that is ready to listen. */
export async function createServer(config: Config, logStream: LogStream): Promise<FastifyInstance> {
  const server = Fastify({
    logger: createLoggerOptions(logStream),
    // Any client can send X-Forwarded-For, so it is ignored unless the proxy is named.
    trustProxy: config.TRUSTED_PROXIES ?? false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: REQUEST_TIMEOUT_MS,
  });

  const logConnectionError = (err: Error) => server.log.error({ err }, 'database connection lost');
  const pool = createPool(config.DATABASE_URL, DATA_CONNECTION_COUNT, logConnectionError);
  // A pool of its own keeps 429 answers and health checks from queueing behind uploads.
  const counterPool = createPool(config.DATABASE_URL, COUNTER_CONNECTION_COUNT, logConnectionError);
  server.addHook('onClose', () => Promise.all([pool.end(), counterPool.end()]));
  await migrateDatabase(pool);

  const dependencies: RouteDependencies = {
    files: createFileRepository(pool, config),
    links: createLinkRepository(pool),
    rateLimits: createRateLimits(counterPool, config),
    uploadBuffer: createUploadBuffer(config.MAX_FILE_MB),
  };

  // Any origin may call, because the credential is a header that a browser never adds by itself.
  await server.register(cors, {
    methods: ['GET', 'PUT', 'POST', 'DELETE'],
    allowedHeaders: ['authorization', 'content-type', DEVICE_ID_HEADER],
    exposedHeaders: ['retry-after'],
  });

  // No body is parsed: the upload route reads the raw stream.
  server.addContentTypeParser('*', (_request, _payload, done) => done(null));

  server.addHook('onRequest', async (request, reply) => {
    // The key determines a file's type. Fastify would answer 415 to an empty or malformed header.
    delete request.raw.headers['content-type'];
    reply.headers(SECURITY_HEADERS);
    if (request.routeOptions.url === '/health') return;
    await dependencies.rateLimits.countAddressRequest(request.ip);
  });

  server.setErrorHandler((error: FastifyError, _request, reply) =>
    reply.type('application/json').send({ message: applyError(reply, error) }),
  );
  // The default handler logs the URL, which can hold a link token.
  server.setNotFoundHandler(() => {
    throw new HttpError(404, 'Route not found');
  });

  server.get('/health', async () => {
    await counterPool.query('SELECT 1');
    return { status: 'ok' };
  });
  await server.register(deviceRoutes, dependencies);
  await server.register(shareRoutes, dependencies);
  return server;
}

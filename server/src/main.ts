import type { FastifyInstance } from 'fastify';
import { parseConfig } from './config';
import { createServer } from './createServer';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Node reports a failed connection to a name with several addresses as an AggregateError. */
function getErrorMessage(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(getErrorMessage).join('; ');
  return error instanceof Error ? error.message : String(error);
}

/** Lets running requests finish, for at most SHUTDOWN_TIMEOUT_MS. */
async function stopServer(server: FastifyInstance): Promise<void> {
  server.log.info('shutting down');
  // Otherwise a connection that is busy now would stay open, idle, after its response.
  server.server.keepAliveTimeout = 1;
  // Closing the HTTP connections is not enough: an unresponsive database holds the pools open.
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
}

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const server = await createServer(config, process.stdout).catch((error: unknown) => {
    throw new Error(`Cannot use PostgreSQL at DATABASE_URL: ${getErrorMessage(error)}`);
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void stopServer(server));
  await server.listen({ host: config.HOST, port: config.PORT });
}

startServer().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exit(1);
});

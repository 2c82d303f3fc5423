import { randomBytes, randomUUID } from 'node:crypto';
import { createIdentityHeaders, getDeviceId } from '../../src/core/protocol/identity';
import { parseConfig } from '../src/config';
import { createServer } from '../src/createServer';
import { createTestDatabase } from './testDatabase';

/** Gives a test file its own schema, and stops the servers that each test starts. */
export function setUpServers() {
  const servers = [];
  const context = {
    database: null,
    async startServer(variables = {}) {
      const logLines = [];
      const config = parseConfig({ DATABASE_URL: context.database.url, ...variables });
      const server = await createServer(config, { write: (line) => logLines.push(line) });
      servers.push(server);
      return { url: await server.listen({ host: '127.0.0.1', port: 0 }), logLines };
    },
  };
  beforeAll(async () => {
    context.database = await createTestDatabase();
  });
  afterEach(async () => {
    for (const server of servers.splice(0)) {
      server.server.closeAllConnections();
      await server.close();
    }
    await context.database.client.query('DELETE FROM rate_limits');
  });
  afterAll(() => context.database.drop());
  return context;
}

/** A device with one Item, which sends raw requests with its identity. */
export function createTestDevice(serverUrl, secret = randomBytes(32).toString('hex')) {
  const itemId = randomUUID();
  const itemPath = `/exports/exports/${getDeviceId(secret)}/${itemId}`;
  const headers = createIdentityHeaders(secret);
  const sendRequest = (method, path, body = undefined, extraHeaders = {}) =>
    fetch(new URL(path, serverUrl), {
      method,
      body,
      headers: { ...headers, ...extraHeaders },
      duplex: 'half',
    });
  return {
    secret,
    headers,
    csvPath: `${itemPath}/item.csv`,
    linkPath: `/links/${itemId}`,
    getPhotoPath: (photoId = randomUUID()) => `${itemPath}/photos/${photoId}.jpg`,
    sendRequest,
    getStatus: async (...request) => (await sendRequest(...request)).status,
    async createLinkUrl() {
      const response = await sendRequest('POST', `/links/${itemId}`);
      return serverUrl + (await response.json()).path;
    },
  };
}

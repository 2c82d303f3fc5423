import { buildServerBundle, startServerProcess } from '../../server/test/serverProcess';
import { createTestDatabase } from '../../server/test/testDatabase';
import { test as appTest } from './fixtures';

/** The `app` fixture, pointed at the release server on a throw-away PostgreSQL schema. */
export const test = appTest.extend({
  context: async ({ context }, use) => {
    const bundle = buildServerBundle();
    const database = await createTestDatabase();
    const server = await startServerProcess(bundle, { DATABASE_URL: database.url });
    await context.addInitScript((url) => {
      if (location.protocol === 'http:') localStorage.setItem('exportUrl', url);
    }, server.url);
    await use(context);
    await server.stop('SIGKILL');
    await database.drop();
    bundle.remove();
  },
});

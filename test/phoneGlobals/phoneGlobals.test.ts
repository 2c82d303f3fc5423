import { build } from 'esbuild';
import { runInNewContext } from 'node:vm';
import { createSqliteStorage } from '../storage/sqliteStorage';

// Runs the services and their libraries in a context that has only a phone's globals.
const context = {
  ...{ atob, btoa, console, performance, queueMicrotask, URL, URLSearchParams },
  ...{ setTimeout, clearTimeout, setInterval, clearInterval },
  crypto: {
    randomUUID: () => crypto.randomUUID(),
    getRandomValues: (array) => crypto.getRandomValues(array),
  },
  host: {
    encodeUtf8: (text) => Buffer.from(text),
    createConnectionOpener() {
      const { connection } = createSqliteStorage();
      return async () => connection;
    },
  },
};
const NAME = 'Wiese Süd';

beforeAll(async () => {
  const { outputFiles } = await build({
    entryPoints: [`${__dirname}/scenarios.ts`],
    bundle: true,
    write: false,
    // Metro's resolution for phones.
    platform: 'neutral',
    format: 'iife',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
  });
  runInNewContext(outputFiles[0].text, context);
});

test('a background batch is stored on SQLite while timers are frozen', async () => {
  const fixes = Array.from({ length: 101 }, (_, index) => ({
    ...{ lat: 45 + index / 100_000, lon: 10, timestampMs: Date.now() + 1000 * (index + 1) },
    ...{ accuracyM: 4, altitudeM: null, speedMps: null, headingDeg: null },
  }));
  const { lengthM } = await context.scenarios.recordWithFrozenTimers(fixes);
  expect(lengthM).toBeGreaterThan(90);
});

test.each(['csv', 'gpx', 'kml', 'kmz', 'geojson'])('%s exports and imports', async (format) => {
  expect(await context.scenarios.roundTripName(NAME, format)).toEqual([NAME]);
});

test.each([
  ['ISO-8859-1', '', 'latin1'],
  ['UTF-16', '\ufeff', 'utf16le'],
])('a file in %s imports', async (declaredEncoding, byteOrderMark, encoding) => {
  const declaration = `${byteOrderMark}<?xml version="1.0" encoding="${declaredEncoding}"?>`;
  const gpx = `${declaration}<gpx><wpt lat="45" lon="10"><name>${NAME}</name></wpt></gpx>`;
  expect(await context.scenarios.importNames([...Buffer.from(gpx, encoding)])).toEqual([NAME]);
});

test('a backup restores', async () => {
  expect((await context.scenarios.restoreDeletedItem(NAME)).name).toBe(NAME);
});

test('the report renders', async () => {
  expect(await context.scenarios.renderReport(NAME)).toContain(NAME);
});

test('a position formats as MGRS', () => {
  expect(context.scenarios.formatPosition({ lat: 45, lon: 10 }, 'mgrs')).toMatch(/^32T ?NQ/);
});

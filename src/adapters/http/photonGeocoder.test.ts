import { once } from 'node:events';
import { createServer } from 'node:http';
import { createPhotonGeocoder } from './photonGeocoder';

let server;
let requestUrl;

async function startPhoton(respond) {
  server = createServer((request, response) => {
    requestUrl = new URL(request.url, 'http://127.0.0.1');
    respond(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}/api`;
}

function respondWithFeature(properties) {
  const feature = { geometry: { type: 'Point', coordinates: [13.4, 52.5] }, properties };
  return (response) => response.end(JSON.stringify({ features: [feature] }));
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('reads longitude before latitude', async () => {
  const properties = { name: 'Tiergarten', city: 'Berlin', country: 'Germany' };
  const geocoder = createPhotonGeocoder(await startPhoton(respondWithFeature(properties)));
  expect(await geocoder.search('tier')).toEqual([{ lat: 52.5, lon: 13.4, ...properties }]);
});

test('names a street address by its number and street', async () => {
  const properties = { housenumber: '5', street: 'Mill Lane', state: 'Kent' };
  const geocoder = createPhotonGeocoder(await startPhoton(respondWithFeature(properties)));
  expect(await geocoder.search('mill')).toMatchObject([{ name: '5 Mill Lane', city: 'Kent' }]);
});

test('sends the search text as a single query parameter', async () => {
  const geocoder = createPhotonGeocoder(await startPhoton(respondWithFeature({})));
  await geocoder.search('Å & limit=99 #1');
  expect([...requestUrl.searchParams]).toEqual([
    ['q', 'Å & limit=99 #1'],
    ['limit', '5'],
  ]);
});

test('rejects on an error status', async () => {
  const endpoint = await startPhoton((response) => response.writeHead(429).end());
  await expect(createPhotonGeocoder(endpoint).search('farm')).rejects.toThrow('status 429');
});

test('rejects when the server does not respond within the timeout', async () => {
  const endpoint = await startPhoton(() => {});
  await expect(createPhotonGeocoder(endpoint, 20).search('farm')).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

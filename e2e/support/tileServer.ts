import { once } from 'node:events';
import { createServer } from 'node:http';
import { PNG } from 'pngjs';

/** A 256 px tile of one `#RRGGBB` color. */
export function createSolidTile(color) {
  const image = new PNG({ width: 256, height: 256 });
  image.data.fill(Buffer.from(`${color.slice(1)}ff`, 'hex'));
  return PNG.sync.write(image);
}

/** Serves `color` for every tile, or status 503 while `isFailing` is set. */
export async function startTileServer(color) {
  const tile = createSolidTile(color);
  const server = createServer((_request, response) => {
    // max-age=0 keeps the browser's own cache from standing in for the app's.
    const headers = { 'Access-Control-Allow-Origin': '*', 'Cache-Control': 'max-age=0' };
    if (tileServer.isFailing) response.writeHead(503, headers).end();
    else response.writeHead(200, { ...headers, 'Content-Type': 'image/png' }).end(tile);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const tileServer = {
    urlTemplate: `http://127.0.0.1:${server.address().port}/{z}/{x}/{y}.png`,
    isFailing: false,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  return tileServer;
}

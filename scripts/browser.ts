import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

function findChromium(): string {
  const candidates = String(process.env.PATH)
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  const executablePath =
    (process.env.CHROMIUM_PATH as string | undefined) ??
    candidates.find((file) => existsSync(file));
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

/** Launches the installed Chromium, with every host except loopback unresolvable. */
export function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      '--no-proxy-server',
      '--disable-quic',
      '--use-fake-device-for-media-stream',
    ],
  };
}

/** Serves a web build on a free loopback port. */
export async function serveBuild(directory: string) {
  const server = createServer(sirv(directory, { single: true, etag: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}

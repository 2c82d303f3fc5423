import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const [, , ...commandArguments] = process.argv;
const isOffline = commandArguments.includes('--offline');
const environment: NodeJS.ProcessEnv = {
  ...process.env,
  // Skips the Expo CLI's own requests, so that starting needs no network.
  EXPO_OFFLINE: '1',
  // One bundle, as on phones, so that the app keeps working when the browser goes offline.
  EXPO_NO_METRO_LAZY: '1',
  EXPO_PUBLIC_DEV_OFFLINE: isOffline ? '1' : '0',
};

function startNode(nodeArguments: string[], stdin: 'inherit' | 'ignore') {
  const child = spawn(process.execPath, nodeArguments, {
    env: environment,
    stdio: [stdin, 'inherit', 'inherit'],
  });
  process.on('exit', () => child.kill());
  return child;
}

if (process.env.DATABASE_URL) {
  environment.PORT ??= '8787';
  environment.EXPO_PUBLIC_EXPORT_URL ??= `http://localhost:${environment.PORT}`;
  console.log(`Cloud export: using the server at ${environment.EXPO_PUBLIC_EXPORT_URL}.`);
  startNode(['--import', 'tsx', 'server/src/main.ts'], 'ignore');
} else if (!environment.EXPO_PUBLIC_EXPORT_URL) {
  console.log('Cloud export: DATABASE_URL is not set, so exports go to a local folder.');
}

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
const expoArguments = commandArguments.filter((argument) => argument !== '--offline');
startNode([expoCli, 'start', 'dev', '--dev-client', '--web', ...expoArguments], 'inherit').on(
  'exit',
  (code) => process.exit(code ?? 0),
);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));

import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

export type ServerBundle = ReturnType<typeof buildServerBundle>;
export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Builds the release bundle outside the checkout, where it can reach no node_modules. */
export function buildServerBundle() {
  const directory = mkdtempSync(path.join(tmpdir(), 'export-server-'));
  const file = path.join(directory, 'server.cjs');
  execFileSync('npm', ['run', '-s', 'build:server', '--', `--outfile=${file}`], { stdio: 'pipe' });
  return { directory, file, remove: () => rmSync(directory, { recursive: true }) };
}

/** Resolves once the server listens. Rejects with its error output if it exits first. */
export async function startServerProcess(bundle: ServerBundle, variables: Record<string, string>) {
  const child = spawn(process.execPath, [bundle.file], {
    cwd: bundle.directory,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...variables },
  });
  const exit = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    void text(child.stderr).then((errorOutput) => reject(new Error(errorOutput)));
  });
  return {
    url,
    pid: child.pid,
    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}

import { build } from 'esbuild';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

/** Bundles a child script once, so that each run starts without compiling TypeScript. */
export async function bundleChild(entryPath: string): Promise<string> {
  const outfile = path.resolve('.build/children', `${path.basename(entryPath, '.ts')}.cjs`);
  await build({
    entryPoints: [entryPath],
    outfile,
    bundle: true,
    format: 'cjs',
    minify: true,
    // Platform 'node' would pick the CommonJS builds, which cannot be tree-shaken and start slowly.
    platform: 'neutral',
    mainFields: ['module', 'main'],
    conditions: ['es2015', 'module'],
    external: ['node:*', 'better-sqlite3', 'esbuild'],
  });
  return outfile;
}

/**
 * Runs a bundled child until it exits, kills itself, or has printed `killAfterLineCount` lines.
 * The child must print with `fs.writeSync(1, …)`, since buffered output would die with it.
 */
export async function runChild(bundlePath: string, args: string[], killAfterLineCount = Infinity) {
  const child = spawn(process.execPath, [bundlePath, ...args], {
    env: {},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const lines: string[] = [];
  createInterface(child.stdout).on('line', (line) => {
    lines.push(line);
    if (lines.length === killAfterLineCount) child.kill('SIGKILL');
  });
  const [exitCode, signal] = await once(child, 'close');
  const wasKilled = signal === 'SIGKILL';
  if (!wasKilled && exitCode !== 0) throw new Error(`Child exited with ${exitCode ?? signal}`);
  return { lines, wasKilled };
}

/** In a child: raises SIGKILL just before database or file write number `writeIndex`, from 0. */
export function killBeforeWrite({ storage, files }, writeIndex: number): void {
  let writeCount = 0;
  const writeMethods = [
    [storage.connection, 'runAsync'],
    [files, 'writeFile'],
    [files, 'removeFile'],
  ];
  for (const [owner, methodName] of writeMethods) {
    const write = owner[methodName];
    owner[methodName] = (...args) => {
      if (writeCount++ === writeIndex) process.kill(process.pid, 'SIGKILL');
      return write(...args);
    };
  }
}

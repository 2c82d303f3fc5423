import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import type { RecordingKind } from '../../src/core/recording/step';
import { parseFixLog } from './fixLog';
import { createReplayer } from './replayer';

const USAGE = 'Usage: npm run -s replay -- --kind path|area FILE...';

function reportError(prefix: string, error: unknown): void {
  console.error(`${prefix}: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}

function parseArguments(): { kind: RecordingKind; files: string[] } {
  const { values, positionals: files } = parseArgs({
    options: { kind: { type: 'string' } },
    allowPositionals: true,
  });
  const { kind } = values;
  if (kind !== 'path' && kind !== 'area') throw new Error(`--kind must be path or area\n${USAGE}`);
  if (files.length === 0) throw new Error(`no FILE given\n${USAGE}`);
  return { kind, files };
}

async function replayFiles(): Promise<void> {
  const { kind, files } = parseArguments();
  const replayer = await createReplayer();
  for (const file of files) {
    try {
      const fixes = parseFixLog(await readFile(file, 'utf8'));
      console.log(JSON.stringify({ file, ...(await replayer.replayFixes(kind, fixes)) }));
    } catch (error) {
      reportError(file, error);
    }
  }
  await replayer.close();
}

replayFiles().catch((error: unknown) => reportError('replay', error));

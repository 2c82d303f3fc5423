// Usage: recordChild DIRECTORY [WRITE_INDEX]. Resumes the recording in DIRECTORY and records until
// it is killed. With WRITE_INDEX it finishes the recording instead, and dies before that write.
import { createHash } from 'node:crypto';
import { writeSync } from 'node:fs';
import { createGpsPoint } from '../../src/core/recording/placedPoint';
import { killBeforeWrite } from '../storage/killHarness';
import { createStorageAdapters } from '../storage/storageAdapters';
import { launchRecorder } from './launchRecorder';

/** A drive north at 11 m/s, with a wobble that makes the filter revise its last points. */
function createFix(second) {
  const position = { lat: 45 + second * 1e-4, lon: 10 + Math.sin(second ** 2) * 2e-5 };
  const unknowns = { altitudeM: null, speedMps: null, headingDeg: null };
  return { ...position, ...unknowns, timestampMs: second * 1000, accuracyM: 5 };
}

function printVersion(label, vertices) {
  const ids = vertices.map((vertex) => vertex.id).join();
  writeSync(1, `${label} ${vertices.length}:${createHash('md5').update(ids).digest('hex')}\n`);
}

async function recordUntilKilled({ recorder, gps, unfinishedItems, getRecording }) {
  const { vertices } = getRecording();
  printVersion('restored', vertices);
  const { updateTail } = unfinishedItems;
  unfinishedItems.updateTail = (...args) => {
    printVersion('writing', vertices);
    return updateTail(...args);
  };

  const lastSecond = vertices.length && Date.parse(vertices.at(-1).recordedAt) / 1000;
  for (let second = Math.ceil(lastSecond) + 1; ; second++) {
    if (second % 7 === 0) await recorder.addPoint(createGpsPoint(createFix(second)));
    else await gps.emitBackgroundFixes([createFix(second)]);
    printVersion('counted', vertices.slice(0, getRecording().vertexCount));
  }
}

async function runRecorder([directory, writeIndex]) {
  const adapters = createStorageAdapters(directory);
  const app = await launchRecorder(adapters);
  if (writeIndex === undefined) return recordUntilKilled(app);
  killBeforeWrite(adapters, Number(writeIndex));
  await app.recorder.finish();
}

void runRecorder(process.argv.slice(2)).then(() => process.exit(0));

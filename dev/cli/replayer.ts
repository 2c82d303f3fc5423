import type { RecordingKind } from '../../src/core/recording/step';
import type { Fix } from '../../src/core/tracking/fix';
import { CLOCK_RESET_LAG_S } from '../../src/core/tracking/fixGate';
import { getElapsedS } from '../../src/core/tracking/fixQuality';
import { createServices } from '../../src/services/createServices';
import { createMemoryAdapters } from '../standIns/createMemoryAdapters';

const EMPTY_RESULT = { vertices: 0, lengthM: 0, areaM2: 0, perimeterM: 0, areaMarginM2: 0 };

/** The recorder sorts each batch by time, which would interleave the fixes around a clock reset. */
function splitAtClockResets(fixes: Fix[]): Fix[][] {
  const startIndexes = fixes.flatMap((fix, index) => {
    const previous = fixes[index - 1];
    return !previous || getElapsedS(fix, previous) > CLOCK_RESET_LAG_S ? [index] : [];
  });
  return startIndexes.map((startIndex, index) => fixes.slice(startIndex, startIndexes[index + 1]));
}

/** The app's own services with default settings and auto-track on, on an in-memory database. */
export async function createReplayer() {
  const adapters = createMemoryAdapters();
  const { recorder, settings, store } = await createServices(adapters);
  await settings.updateSettings({ autoTrack: true });

  async function replayFixes(kind: RecordingKind, fixes: Fix[]) {
    await recorder.start(kind);
    try {
      for (const batch of splitAtClockResets(fixes)) {
        await adapters.location.emitBackgroundFixes(batch);
      }
      await recorder.pause();
      if (recorder.state.getState().recording?.missingPointCount !== 0) return EMPTY_RESULT;
      const { vertexCount, lengthM, areaM2, perimeterM, areaMarginM2 } = await recorder.finish();
      return { vertices: vertexCount, lengthM, areaM2, perimeterM, areaMarginM2 };
    } finally {
      if (recorder.state.getState().recording) await recorder.discard();
    }
  }

  return { replayFixes, close: () => store.close() };
}

import { createVertex } from '../src/core/items/createVertex';
import { createGpsPoint } from '../src/core/recording/placedPoint';
import { loadRecording } from '../src/core/recording/recording';
import { runSteps } from '../src/core/steps';
import {
  createTrackFilter,
  flushTrackFilter,
  pinTrackFilter,
  stepTrackFilter,
} from '../src/core/tracking/trackFilter';

const DEFAULT_OPTIONS = { trackDistanceM: 5, trackIntervalS: 10 };

/** Applies a track filter's updates to an array of vertices, as the recorder does. */
export function createFilterDriver(options = {}) {
  const trackOptions = { ...DEFAULT_OPTIONS, ...options };
  const vertices = [];
  let filter = createTrackFilter();

  function applyUpdate(update) {
    filter = update.filter;
    vertices.length -= update.replacedCount;
    for (const point of update.points) {
      vertices.push(createVertex({ ...createGpsPoint(point), followsGap: point.followsGap }));
    }
  }

  return {
    vertices,
    getFilter: () => filter,
    addFixes: (fixes) =>
      fixes.forEach((fix) => applyUpdate(stepTrackFilter(filter, fix, trackOptions))),
    addPinnedVertex(vertex) {
      vertices.push(vertex);
      filter = pinTrackFilter(filter, vertex);
    },
    flushFilter: () => applyUpdate(flushTrackFilter(filter)),
  };
}

/** The vertices of a finished recording of `fixes`. */
export function filterFixes(fixes, options) {
  const driver = createFilterDriver(options);
  driver.addFixes(fixes);
  driver.flushFilter();
  return driver.vertices;
}

/** An auto-tracked area, ready for Finish. */
export function recordArea(fixes) {
  const recording = runSteps(loadRecording({ item: { kind: 'area' }, vertices: [] }, null));
  fixes.forEach((fix) => recording.applyFix(fix, DEFAULT_OPTIONS));
  recording.applyEvent({ type: 'flush' });
  return { ...recording, ring: recording.getFinalVertices(null) };
}

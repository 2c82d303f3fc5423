import { startRecording } from '../../../test/recorder/testRecorder';
import { createSquareRoute, parseRoute, simulateFixes } from '../../../test/simulateFixes';
import { createGpsPoint } from '../../core/recording/placedPoint';

const WALK = simulateFixes([
  [0, 0],
  [0, 250],
]);

function startTracking(kind = 'path') {
  return startRecording(kind, { autoTrack: true });
}

async function finishAndLoad(app) {
  const { item, vertices } = await app.items.loadItem((await app.recorder.finish()).id);
  return { ...item, vertices: vertices.map(({ id, ...vertex }) => vertex) };
}

async function recordBatch(fixes, kind = 'path') {
  const app = await startTracking(kind);
  await app.gps.emitBackgroundFixes(fixes);
  return finishAndLoad(app);
}

describe('fixes', () => {
  test('a first fix 1 km off that claims 10 m is dropped', async () => {
    const [first, ...rest] = WALK;
    const badFix = { ...first, lat: first.lat - 0.009, accuracyM: 10 };
    expect((await recordBatch([badFix, ...rest])).lengthM).toBeCloseTo(250, -1);
  });

  test('(0, 0) between two good fixes is dropped', async () => {
    const fixes = WALK.map((fix, index) => (index === 50 ? { ...fix, lat: 0, lon: 0 } : fix));
    expect((await recordBatch(fixes)).lengthM).toBeCloseTo(250, -1);
  });

  test('fixes worse than 30 m add no point', async () => {
    const app = await startTracking();
    await app.emitFixes(WALK.map((fix) => ({ ...fix, accuracyM: 31 })));
    expect(app.getRecording().vertexCount).toBe(0);
  });

  test('an hour at rest with 3 m of noise adds under 25 m', async () => {
    const app = await startTracking();
    await app.gps.emitBackgroundFixes(simulateFixes([[0, 0, 3600]], { jitterM: 3 }));
    expect(app.getRecording().lengthM).toBeLessThan(25);
    expect(app.getRecording().isAtRest).toBe(true);
  });

  test('60 fixes in one late, unsorted batch give the same Item as single fixes', async () => {
    const fixes = simulateFixes(createSquareRoute(30), { jitterM: 1 }).slice(0, 60);
    const app = await startTracking();
    await app.emitFixes(fixes);

    const { vertices, lengthM } = await finishAndLoad(app);

    expect(await recordBatch([...fixes].reverse())).toMatchObject({ vertices, lengthM });
  });

  test('fixes that both the watch and the background task deliver count once', async () => {
    const app = await startTracking();
    await app.emitFixes(WALK.slice(0, 40));
    await app.gps.emitBackgroundFixes(WALK);
    expect((await app.recorder.finish()).lengthM).toBeCloseTo(250, -1);
  });

  test('a batch that repeats the last minutes is not taken for a clock reset', async () => {
    const fixes = simulateFixes(parseRoute('0,0 100,0,90'));
    const app = await startTracking();
    await app.gps.emitBackgroundFixes(fixes);
    await app.gps.emitBackgroundFixes(fixes);
    expect((await app.recorder.finish()).lengthM).toBeCloseTo(100, 0);
  });

  test('two minutes without a fix mark one gap', async () => {
    const { vertices } = await recordBatch([...WALK.slice(0, 40), ...WALK.slice(160)]);
    expect(vertices.filter((vertex) => vertex.followsGap)).toHaveLength(1);
  });

  test('points keep arriving after one point, Pause, Undo and Resume', async () => {
    const app = await startTracking();
    await app.emitFixes(WALK.slice(0, 1));
    await app.recorder.pause();
    await app.recorder.undoLastPoint();
    expect(app.getRecording().vertexCount).toBe(0);

    await app.recorder.resume();
    await app.emitFixes(WALK.slice(10, 51));

    expect(app.getRecording().vertexCount).toBeGreaterThan(5);
  });

  test('a burst of fixes shares one write, and a tap keeps its position in the order', async () => {
    const app = await startTracking();
    jest.spyOn(app.unfinishedItems, 'updateTail');

    WALK.slice(0, 50).forEach(app.gps.emitFix);
    void app.recorder.addPoint(createGpsPoint(WALK[50]));
    WALK.slice(51).forEach(app.gps.emitFix);
    await app.waitUntilIdle();

    expect(app.unfinishedItems.updateTail).toHaveBeenCalledTimes(3);
    expect((await app.recorder.finish()).lengthM).toBeCloseTo(250, -1);
  });

  test('switching auto-track on starts from the fix on screen', async () => {
    const app = await startRecording('path');
    app.location.watchFixes();
    await app.emitFixes([{ ...WALK[0], timestampMs: Date.now() }]);

    await app.settings.updateSettings({ autoTrack: true });
    await app.waitUntilIdle();

    expect(app.getRecording().vertexCount).toBe(1);
  });

  test('a photographed point is never replaced by later fixes', async () => {
    const fixes = simulateFixes(
      [
        [0, 0],
        [0, 100],
      ],
      { jitterM: 2 },
    );
    const app = await startTracking();
    await app.gps.emitBackgroundFixes(fixes.slice(0, 40));
    const { vertexId } = await app.addPhotoAtLastPoint();

    await app.gps.emitBackgroundFixes(fixes.slice(40));

    expect(vertexId).not.toBeNull();
    expect((await app.recorder.finish()).photos).toMatchObject([{ vertexId }]);
  });
});

describe('closing the loop', () => {
  test('the return to the start vibrates once', async () => {
    const app = await startTracking('area');
    await app.emitFixes(simulateFixes([...createSquareRoute(50), [30, 0]], { jitterM: 1.5 }));
    expect(app.vibrations).toEqual(['alert']);
  });

  test.each([
    ['an overshoot', [...createSquareRoute(100), [40, 0]]],
    ['a double lap', createSquareRoute(100, 2)],
  ])('%s saves the area on screen, with no crossing', async (_name, route) => {
    const app = await startTracking('area');
    await app.gps.emitBackgroundFixes(simulateFixes(route, { jitterM: 1 }));
    const { areaM2, areaMarginM2 } = app.getRecording();

    const item = await app.recorder.finish();

    expect(areaM2).toBeCloseTo(10_000, -3);
    expect(item).toMatchObject({
      areaM2: expect.closeTo(areaM2, 1),
      areaMarginM2: expect.closeTo(areaMarginM2, 1),
      hasCrossing: false,
    });
  });
});

describe('background tracking', () => {
  function getGpsUse({ gps }) {
    return { isInBackground: gps.isBackgroundTracking(), watchCount: gps.getObserverCount() };
  }

  test('starts when auto-track is switched on, and not before', async () => {
    const app = await startRecording('path');
    expect(getGpsUse(app)).toEqual({ isInBackground: false, watchCount: 0 });

    await app.settings.updateSettings({ autoTrack: true });
    await app.waitUntilIdle();

    expect(getGpsUse(app)).toEqual({ isInBackground: true, watchCount: 1 });
  });

  test.each([
    ['auto-track off', (app) => app.settings.updateSettings({ autoTrack: false })],
    ['Pause', (app) => app.recorder.pause()],
    ['Finish', (app) => app.recorder.finish()],
    ['Discard', (app) => app.recorder.discard()],
  ])('stops on %s', async (_name, stopTracking) => {
    const app = await startTracking();
    await app.gps.emitBackgroundFixes(WALK.slice(0, 20));

    await stopTracking(app);
    await app.waitUntilIdle();

    expect(getGpsUse(app)).toEqual({ isInBackground: false, watchCount: 0 });
  });

  test('a refused start is reported, and retried in the foreground', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const app = await startRecording('path');
    jest.spyOn(app.gps, 'startBackgroundTracking').mockRejectedValueOnce(new Error('Not visible'));
    await app.settings.updateSettings({ autoTrack: true });
    await app.waitUntilIdle();
    expect(app.recorder.state.getState().isForegroundOnly).toBe(true);

    await app.enterForeground();

    expect(app.recorder.state.getState().isForegroundOnly).toBe(false);
    expect(app.gps.isBackgroundTracking()).toBe(true);
  });
});

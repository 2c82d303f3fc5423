import { PARCEL } from '../../../test/fieldCases';
import { openRecorder, startRecording } from '../../../test/recorder/testRecorder';
import { createSquareRoute, simulateFixes } from '../../../test/simulateFixes';

const [A, B, C, D] = PARCEL;
const WALK = simulateFixes([
  [0, 0],
  [0, 250],
]);
const DAY_MS = 86_400_000;

describe('a relaunch', () => {
  test('keeps the order of the points', async () => {
    const firstLaunch = await startRecording('area');
    await firstLaunch.addPoints(A, B, C);

    const app = await firstLaunch.relaunch();
    expect(app.getRecording()).toMatchObject({ isInterrupted: true, vertexCount: 3 });
    await app.recorder.resume();
    await app.addPoints(D);

    expect(await app.loadCoordinates((await app.recorder.finish()).id)).toEqual([A, B, C, D]);
  });

  test('right after Resume keeps the segment break', async () => {
    const firstLaunch = await startRecording('path');
    await firstLaunch.addPoints([45, 10], [45.001, 10]);
    await firstLaunch.recorder.pause();
    await firstLaunch.recorder.resume();

    const app = await firstLaunch.relaunch();
    await app.recorder.resume();
    await app.addPoints([45.011, 10], [45.012, 10]);

    expect(app.getRecording().lengthM).toBeCloseTo(222.26, 2);
  });

  test('keeps the figures of a loop with an overshoot', async () => {
    const firstLaunch = await startRecording('area', { autoTrack: true });
    await firstLaunch.gps.emitBackgroundFixes(
      simulateFixes([...createSquareRoute(50), [50, 0], [50, 30]]),
    );
    const { areaM2, closure } = firstLaunch.getRecording();

    expect(closure).not.toBeNull();
    expect((await firstLaunch.relaunch()).getRecording()).toMatchObject({ areaM2, closure });
  });
});

describe('a headless restart', () => {
  async function restartDuringWalk() {
    const firstLaunch = await startRecording('path', { autoTrack: true });
    await firstLaunch.gps.emitBackgroundFixes(WALK.slice(0, 40));
    return firstLaunch.relaunch();
  }

  test('goes on recording background fixes, and ignores repeated ones', async () => {
    const app = await restartDuringWalk();
    await app.gps.emitBackgroundFixes(WALK.slice(20));

    expect(app.getRecording().isInterrupted).toBe(true);
    expect((await app.recorder.finish()).lengthM).toBeCloseTo(250, -1);
  });

  test('marks the time without a process as a gap', async () => {
    const app = await restartDuringWalk();
    await app.gps.emitBackgroundFixes(WALK.slice(160));
    expect(app.getRecording().vertices.filter((vertex) => vertex.followsGap)).toHaveLength(1);
  });

  test('adds nothing from another place on the next day', async () => {
    const app = await restartDuringWalk();
    const { vertexCount } = app.getRecording();

    await app.gps.emitBackgroundFixes(
      WALK.map((fix) => ({ ...fix, lat: fix.lat + 0.1, timestampMs: fix.timestampMs + DAY_MS })),
    );

    expect(app.getRecording().vertexCount).toBe(vertexCount);
  });
});

describe('a failed write', () => {
  async function addPointsOnFullDisk() {
    const app = await startRecording('area');
    await app.addPoints(A);
    const failingWrite = jest
      .spyOn(app.adapters.storage.connection, 'runAsync')
      .mockRejectedValue(new Error('database or disk is full'));
    await app.addPoints(B, C);
    return { ...app, freeDiskSpace: () => failingWrite.mockRestore() };
  }

  test('is shown, and its points are neither counted nor confirmed', async () => {
    const app = await addPointsOnFullDisk();
    expect(app.recorder.state.getState().writeError).not.toBeNull();
    expect(app.getRecording().vertexCount).toBe(1);
    expect(app.vibrations).toEqual(['tap']);
  });

  test.each([
    ['the next point', (app) => app.addPoints(D), [A, B, C, D]],
    ['Try again', (app) => app.recorder.retryWrite(), [A, B, C]],
  ])('is made up for by %s', async (_name, triggerWrite, expectedCoordinates) => {
    const app = await addPointsOnFullDisk();
    app.freeDiskSpace();

    await triggerWrite(app);

    expect(app.recorder.state.getState().writeError).toBeNull();
    expect(await app.loadCoordinates(app.getRecording().itemId)).toEqual(expectedCoordinates);
  });

  test('during Finish leaves the recording open with all its points', async () => {
    const app = await addPointsOnFullDisk();
    await expect(app.recorder.finish()).rejects.toThrow();
    app.freeDiskSpace();

    expect(await app.loadCoordinates((await app.recorder.finish()).id)).toEqual([A, B, C]);
  });
});

test('a second tab does not adopt the recording of the first', async () => {
  const firstTab = await startRecording('path');
  await firstTab.addPoints(A);
  const { adapters } = firstTab;

  const secondTab = await openRecorder({
    ...adapters,
    storage: { ...adapters.storage, databaseName: 'second-tab' },
  });

  expect(await secondTab.unfinishedItems.findUnfinishedItems()).toHaveLength(1);
  expect(secondTab.getRecording()).toBeNull();
});

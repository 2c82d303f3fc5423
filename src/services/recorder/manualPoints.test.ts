import { PARCEL } from '../../../test/fieldCases';
import { startRecording } from '../../../test/recorder/testRecorder';

const [A, B, C, D] = PARCEL;

test('Finish saves the points under the next free name', async () => {
  const app = await startRecording('area');
  await app.addPoints(...PARCEL);

  const item = await app.recorder.finish();

  expect(item).toMatchObject({
    name: 'Area 1',
    status: 'saved',
    areaM2: expect.closeTo(52_573.43, 1),
  });
  expect(await app.loadCoordinates(item.id)).toEqual(PARCEL);
  expect(app.getRecording()).toBeNull();
});

test('Finish is refused below the minimum of distinct points', async () => {
  const app = await startRecording('area');
  await app.addPoints(A, B, A);
  await expect(app.recorder.finish()).rejects.toThrow('Add 1 more point');
});

test('a point identical to the previous one is rejected', async () => {
  const app = await startRecording('path');
  await expect(app.addPoints(A, A)).rejects.toThrow('same as the previous');
  expect(app.getRecording().vertexCount).toBe(1);
});

test('a typed (0, 0) is legal', async () => {
  const app = await startRecording('path');
  await app.addPoints([0, 0]);
  expect(await app.loadCoordinates(app.getRecording().itemId)).toEqual([[0, 0]]);
});

test('travel while a path is paused is not counted', async () => {
  const app = await startRecording('path');
  await app.addPoints([45, 10], [45.001, 10]);
  await app.recorder.pause();
  await app.recorder.resume();
  await app.addPoints([45.011, 10], [45.012, 10]);

  expect(app.getRecording().lengthM).toBeCloseTo(222.26, 2);
  expect((await app.recorder.finish()).lengthM).toBeCloseTo(222.26, 2);
});

test('undoing the first point after Resume keeps the segment break', async () => {
  const app = await startRecording('path');
  await app.addPoints([45, 10], [45.001, 10]);
  await app.recorder.pause();
  await app.recorder.resume();
  await app.addPoints([46, 10]);
  await app.recorder.undoLastPoint();
  await app.addPoints([45.011, 10], [45.012, 10]);

  expect(app.getRecording().lengthM).toBeCloseTo(222.26, 2);
});

test('an area stays one ring across a pause', async () => {
  const app = await startRecording('area');
  await app.addPoints(A, B);
  await app.recorder.pause();
  await app.recorder.resume();
  await app.addPoints(C, D);

  expect(app.getRecording().areaM2).toBeCloseTo(52_573.43, 1);
});

test('a bow-tie reports its crossing until Undo removes it', async () => {
  const app = await startRecording('area');
  await app.addPoints([0, 0], [0.001, 0.001], [0, 0.001], [0.001, 0]);
  expect(app.checkArea()).toMatchObject({
    netM2: expect.closeTo(6154.54, 1),
    crossings: [expect.anything()],
  });

  await app.recorder.undoLastPoint();

  expect(app.checkArea().crossings).toEqual([]);
  expect((await app.recorder.finish()).hasCrossing).toBe(false);
});

test('Undo moves the photos of the removed point to the whole Item', async () => {
  const app = await startRecording('path');
  await app.addPoints(A, B, C);
  const photo = await app.addPhotoAtLastPoint();

  await app.recorder.undoLastPoint();

  expect((await app.recorder.finish()).photos).toEqual([{ ...photo, vertexId: null }]);
});

test('Discard leaves no Item and no photo file', async () => {
  const app = await startRecording('path');
  await app.addPoints(A);
  await app.addPhotoAtLastPoint();

  await app.recorder.discard();

  expect(await app.unfinishedItems.findUnfinishedItems()).toEqual([]);
  expect(await app.adapters.files.listFiles('photos')).toEqual([]);
});

test('starting again keeps a recording that has points', async () => {
  const app = await startRecording('path');
  await app.addPoints(A);
  expect(await app.recorder.start('area')).toBe(false);
  expect(app.getRecording()).toMatchObject({ kind: 'path', vertexCount: 1 });
});

test('starting again replaces an empty recording', async () => {
  const app = await startRecording('path');
  await app.recorder.start('area');
  expect(await app.unfinishedItems.findUnfinishedItems()).toMatchObject([{ name: 'Area 1' }]);
});

test.each([
  { autoTrack: false, expectedCount: 0 },
  { autoTrack: true, expectedCount: 1 },
])(
  'leaving an empty recording with autoTrack $autoTrack keeps $expectedCount',
  async (testCase) => {
    const app = await startRecording('path', { autoTrack: testCase.autoTrack });
    await app.recorder.discardIfEmpty();
    expect(await app.unfinishedItems.findUnfinishedItems()).toHaveLength(testCase.expectedCount);
  },
);

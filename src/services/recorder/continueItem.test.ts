import { PARCEL, POND } from '../../../test/fieldCases';
import { openRecorder, startRecording } from '../../../test/recorder/testRecorder';
import { simulateFixes } from '../../../test/simulateFixes';
import { createWalk } from '../../../test/storage/sampleItems';
import { MAX_VERTEX_COUNT } from '../../core/items/model';

async function continueSavedItem(kind, coordinates, mode) {
  const app = await startRecording(kind);
  await app.addPoints(...coordinates);
  const { id } = await app.recorder.finish();
  const original = await app.items.loadItem(id);
  await app.recorder.continueItem(id, mode);
  return { ...app, original };
}

test('a continued path gains a segment', async () => {
  const app = await continueSavedItem(
    'path',
    [
      [45, 10],
      [45.001, 10],
    ],
    'extend',
  );
  await app.addPoints([45.011, 10], [45.012, 10]);

  await app.recorder.finish();

  expect(await app.items.listAllItems()).toMatchObject([
    { id: app.original.item.id, lengthM: expect.closeTo(222.26, 2) },
  ]);
  expect(await app.unfinishedItems.findUnfinishedItems()).toEqual([]);
});

test('a recorded exclusion is subtracted, live and after Finish', async () => {
  const app = await continueSavedItem('area', PARCEL, 'exclusion');
  await app.addPoints(...POND);

  expect(app.checkArea().netM2).toBeCloseTo(48_192.29, 1);
  expect((await app.recorder.finish()).areaM2).toBeCloseTo(48_192.29, 1);
});

test('a continued outline keeps its exclusions', async () => {
  const app = await continueSavedItem('area', PARCEL.slice(0, 3), 'exclusion');
  await app.addPoints(...POND);
  const { id } = await app.recorder.finish();

  await app.recorder.continueItem(id, 'extend');
  await app.addPoints(PARCEL[3]);
  await app.recorder.finish();

  expect(await app.loadCoordinates(id)).toEqual([...PARCEL, ...POND]);
});

test('Undo stops at the saved points', async () => {
  const app = await continueSavedItem('area', PARCEL, 'extend');
  await app.recorder.undoLastPoint();
  expect(app.getRecording().vertexCount).toBe(4);
});

test('a new photo joins the saved Item at its point', async () => {
  const app = await continueSavedItem('area', PARCEL.slice(0, 3), 'extend');
  await app.addPoints(PARCEL[3]);
  const photo = await app.addPhotoAtLastPoint();
  expect((await app.recorder.finish()).photos).toEqual([photo]);
});

test('Discard after a crash leaves the original as it was', async () => {
  const firstLaunch = await continueSavedItem('area', PARCEL, 'extend');
  const { original } = firstLaunch;
  await firstLaunch.addPoints(...POND);

  const app = await firstLaunch.relaunch();
  expect(app.getRecording()).toMatchObject({ vertexCount: 8, addedCount: 4 });
  await app.recorder.discard();

  expect(await app.items.loadItem(original.item.id)).toEqual(original);
});

test('an edit of the original during the recording is kept', async () => {
  const app = await continueSavedItem('area', PARCEL, 'exclusion');
  const { item, vertices } = app.original;
  await app.addPoints(...POND);
  await app.items.saveEdit(item.id, { vertices: vertices.slice(0, 3) });

  await app.recorder.finish();

  expect(await app.loadCoordinates(item.id)).toEqual([...PARCEL.slice(0, 3), ...POND]);
});

test('a recording whose original was deleted is saved by itself', async () => {
  const app = await continueSavedItem('area', PARCEL, 'exclusion');
  await app.addPoints(...POND);
  await app.items.deleteItem(app.original.item.id);

  expect(await app.loadCoordinates((await app.recorder.finish()).id)).toEqual(POND);
});

test('the vertex limit, which counts the saved points, pauses the recording for good', async () => {
  const app = await openRecorder();
  const vertices = createWalk(MAX_VERTEX_COUNT - 3);
  const { id } = await app.items.createItem({ kind: 'path', name: 'Long', vertices });
  await app.settings.updateSettings({ autoTrack: true });
  await app.recorder.continueItem(id, 'extend');

  await app.gps.emitBackgroundFixes(
    simulateFixes([
      [0, 0],
      [0, 100],
    ]),
  );
  await app.recorder.resume();

  expect(app.getRecording()).toMatchObject({
    status: 'paused',
    isAtVertexLimit: true,
    addedCount: 3,
  });
  await expect(app.addPoints([45, 10])).rejects.toThrow('at most 50,000 points');
});

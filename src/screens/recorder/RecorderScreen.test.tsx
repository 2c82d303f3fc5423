import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createWalker } from '../../../dev/simulator/createWalker';
import { ROUTES } from '../../../dev/simulator/routes';
import { PARCEL, POND } from '../../../test/fieldCases';
import { mountMap, pressMap } from '../../../test/mapDriver';
import { pressButton, renderApp } from '../../../test/renderApp';
import { createManualPoint } from '../../core/recording/placedPoint';

async function openRecorder({ kind = 'area', access = 'granted', ...options } = {}) {
  const app = await renderApp(options);
  const { location, device } = app.adapters;
  const { recorder } = app.services;
  location.setAccess(access);
  jest.spyOn(device, 'vibrate');
  jest.spyOn(device, 'openSettings');
  await app.navigateTo('Recorder', { kind });
  await screen.findByText('Finish');
  return {
    ...app,
    getVertices: () => recorder.state.getState().recording.vertices,
    emitFix([lat, lon], fields = {}) {
      const unknowns = { altitudeM: null, speedMps: null, headingDeg: null };
      const fix = { lat, lon, timestampMs: Date.now(), accuracyM: 4, ...unknowns, ...fields };
      return act(async () => location.emitFix(fix));
    },
    addPoints: (coordinates) =>
      act(async () => {
        for (const [lat, lon] of coordinates) {
          await recorder.addPoint(createManualPoint({ lat, lon }, 'manual'));
        }
      }),
  };
}

test('tapped corners and the return to the start lead to Details', async () => {
  const app = await openRecorder();
  for (const corner of PARCEL) {
    await app.emitFix(corner);
    await pressButton('Add GPS point');
  }
  await app.emitFix(PARCEL[0]);
  expect(await screen.findByText('Back at the start: tap Finish')).toBeOnTheScreen();
  expect(app.adapters.device.vibrate).toHaveBeenLastCalledWith('alert');

  await pressButton('Finish');

  await waitFor(() => expect(app.navigationRef.getCurrentRoute().name).toBe('Details'));
  expect(await screen.findByText(/^52,573\.43/)).toBeOnTheScreen();
});

test('an auto-tracked overshoot is said to be left out', async () => {
  const { adapters } = await openRecorder({ settings: { autoTrack: true } });
  const walker = createWalker();
  walker.startRoute([...ROUTES.field, ...ROUTES.field.slice(0, 2)]);
  const fixes = [];
  while (walker.isWalking()) fixes.push(walker.createNextFix(4));

  await act(() => adapters.location.emitBackgroundFixes(fixes));

  expect(screen.getByText('Loop closed: overlap left out')).toBeOnTheScreen();
});

test.each([
  ['poor', 'Poor GPS accuracy', 45, 0],
  ['stale', 'Old GPS position', 4, 120_000],
])('a tap on a %s fix asks first', async (_name, expectedTitle, accuracyM, ageMs) => {
  const app = await openRecorder();
  await app.emitFix(PARCEL[0], { accuracyM, timestampMs: Date.now() - ageMs });
  await pressButton('Add GPS point');
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(app.getVertices()).toEqual([]);

  await pressButton('Use anyway');

  expect(app.getVertices()).toMatchObject([{ accuracyM, source: 'gps' }]);
});

test('two minutes without a fix show its age instead of "Recording"', async () => {
  const app = await openRecorder({ settings: { autoTrack: true } });
  await app.emitFix(PARCEL[0], { timestampMs: Date.now() - 120_000 });
  expect(await screen.findByText(/^No fix for 2 min/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Recording/)).toBeNull();
});

test.each([
  ['denied', 'Enable location', 'appPermissions'],
  ['disabled', 'Enable location', 'locationServices'],
  ['approximate', 'Enable precise location', 'appPermissions'],
])('%s location links to its settings page', async (access, label, expectedPage) => {
  const { adapters } = await openRecorder({ access });
  await pressButton(label);
  expect(adapters.device.openSettings).toHaveBeenCalledWith(expectedPage);
});

test('five mounts keep the same points and one subscription', async () => {
  const app = await openRecorder({ settings: { autoTrack: true } });
  await app.addPoints(PARCEL);

  for (let mountCount = 1; mountCount < 5; mountCount++) {
    await act(async () => app.navigationRef.goBack());
    await app.navigateTo('Recorder', { kind: 'area' });
    expect(await screen.findByText(/· 4 points$/)).toBeOnTheScreen();
  }

  expect(app.adapters.location.getObserverCount()).toBe(1);
});

test('a long press averages the fixes into one corner', async () => {
  const app = await openRecorder();
  await app.emitFix([45, 10]);
  await act(async () => fireEvent(screen.getByText('Add GPS point'), 'longPress'));
  await app.emitFix([45, 10]);
  await app.emitFix([45.00002, 10], { timestampMs: Date.now() + 1000 });

  await pressButton('Use this position');

  expect(app.getVertices()).toMatchObject([{ lat: expect.closeTo(45.00001, 7) }]);
});

test('a press on the map adds a point only while drawing', async () => {
  const app = await openRecorder();
  await mountMap();
  await pressMap({ lat: 44, lon: 9 });
  await pressButton('More');
  await pressButton('Draw on the map');

  await pressMap({ lat: 45, lon: 10 });

  expect(app.getVertices()).toMatchObject([{ lat: 45, lon: 10, source: 'map' }]);
});

test('crossing edges show the warning with the enclosed area', async () => {
  const app = await openRecorder();
  await app.addPoints([
    [0, 0],
    [0.001, 0.001],
    [0, 0.001],
    [0.001, 0],
  ]);
  expect(screen.getByText('area may be inaccurate: edges cross')).toBeOnTheScreen();
  expect(screen.getByText(/^6,154\.54/)).toBeOnTheScreen();
});

test('an exclusion shows its own area and the net area', async () => {
  const app = await openRecorder();
  const { recorder } = app.services;
  await app.addPoints(PARCEL);
  await act(async () => recorder.continueItem((await recorder.finish()).id, 'exclusion'));

  await app.addPoints(POND);

  expect(screen.getByText(/^4,381\.14/)).toBeOnTheScreen();
  expect(screen.getByText('Net area 48,192.29 sq m')).toBeOnTheScreen();
});

test('a point is marked and named without leaving the recording', async () => {
  const app = await openRecorder();
  await app.emitFix([45, 10]);
  await pressButton('More');
  await pressButton('Mark a point');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Well');
  await pressButton('Save name');

  expect(await app.services.items.listAllItems()).toMatchObject([{ kind: 'point', name: 'Well' }]);
  expect(screen.getByText('Recording · 0 points')).toBeOnTheScreen();
});

test('Discard asks first', async () => {
  const app = await openRecorder();
  await app.addPoints(PARCEL);
  await pressButton('More');
  await pressButton('Discard');
  expect(app.getVertices()).toHaveLength(4);

  await pressButton('Discard');

  expect(await screen.findByText('No records yet')).toBeOnTheScreen();
  expect(app.services.recorder.state.getState().recording).toBeNull();
});

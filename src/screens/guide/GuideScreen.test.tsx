import { act, screen } from '@testing-library/react-native';
import { PARCEL } from '../../../test/fieldCases';
import { pressButton, renderApp } from '../../../test/renderApp';

const STAND = { kind: 'point', name: 'Stand', parts: [[[45.001, 10.001]]] };

function createFixEmitter({ location }) {
  const defaults = { accuracyM: 4, altitudeM: null, speedMps: null, headingDeg: null };
  return (lat, lon, fields) =>
    act(async () =>
      location.emitFix({ lat, lon, timestampMs: Date.now(), ...defaults, ...fields }),
    );
}

async function openGuide(sample = STAND) {
  const compassListeners = new Set();
  const compass = {
    watchHeading(listener) {
      compassListeners.add(listener);
      return () => compassListeners.delete(listener);
    },
  };
  const { adapters, items, navigateTo } = await renderApp({
    adapters: { compass },
    settings: { units: 'metric' },
    samples: [sample],
  });
  const vibrate = jest.spyOn(adapters.device, 'vibrate');
  await navigateTo('Guide', { itemId: items[0].id, vertexIndex: 0 });
  await screen.findByText('Waiting for GPS');

  const emitFix = createFixEmitter(adapters);
  function emitHeading(headingDeg, fields) {
    const reading = { headingDeg, reference: 'true', needsCalibration: false, ...fields };
    return act(async () => compassListeners.forEach((listener) => listener(reading)));
  }
  return { adapters, compassListeners, vibrate, emitFix, emitHeading };
}

test('shows the distance, the true bearing and the accuracy', async () => {
  const { emitFix } = await openGuide();
  await emitFix(45, 10);
  expect(screen.getByText('136.26 m')).toBeOnTheScreen();
  expect(screen.getByText('35.35° NE from true north')).toBeOnTheScreen();
  expect(screen.getByText('±4 m Good')).toBeOnTheScreen();
});

test.each([
  ['a calibrated compass', false, 'Turn left'],
  ['the direction of travel when the compass needs calibration', true, 'Straight ahead'],
])('the arrow follows %s', async (_, needsCalibration, expected) => {
  const { emitFix, emitHeading } = await openGuide();
  await emitFix(45, 10, { speedMps: 1.3, headingDeg: 35 });
  await emitHeading(125, { needsCalibration });
  expect(screen.getByLabelText(`Arrow: ${expected}`)).toBeOnTheScreen();
});

test('vibrates once on arrival, although the position drifts', async () => {
  const { emitFix, vibrate } = await openGuide();
  for (const lat of [45, 45.00099, 45.00095, 45.001]) await emitFix(lat, 10.001);
  expect(screen.getByText('You have arrived')).toBeOnTheScreen();
  expect(vibrate.mock.calls).toEqual([['alert']]);
});

test('an old fix at the target shows its age and is no arrival', async () => {
  const { emitFix, vibrate } = await openGuide();
  await emitFix(45.001, 10.001, { timestampMs: Date.now() - 125_000 });
  expect(screen.getByText('Measured from where you were 2 min ago.')).toBeOnTheScreen();
  expect(vibrate).not.toHaveBeenCalled();
});

test('Next leads to the following corner', async () => {
  const { emitFix } = await openGuide({ kind: 'area', name: 'Parcel', parts: [PARCEL] });
  await emitFix(45, 10);
  await pressButton('Next');
  expect(screen.getByText('Point 2 of 4')).toBeOnTheScreen();
  expect(screen.getByText('236.54 m')).toBeOnTheScreen();
});

test('leaving stops the compass and the GPS', async () => {
  const { adapters, compassListeners } = await openGuide();
  await pressButton('Back');
  expect([compassListeners.size, adapters.location.getObserverCount()]).toEqual([0, 0]);
});

test('leads to the start of an unfinished recording', async () => {
  const { adapters } = await renderApp({ settings: { units: 'metric' } });
  const emitFix = createFixEmitter(adapters);
  await pressButton('New Path');
  await screen.findByRole('button', { name: 'Add GPS point' });
  await emitFix(45.001, 10.001);
  await pressButton('Add GPS point');
  await pressButton('More');
  await pressButton('Guide me to the start');
  await screen.findByLabelText(/^Arrow/);
  await emitFix(45, 10);
  expect(screen.getByText('136.26 m')).toBeOnTheScreen();
});

import { createManualLocation } from '../../../dev/standIns/manualLocation';
import { createLocationService } from './createLocationService';

const flushPromises = () => new Promise(setImmediate);

async function startWatch(access = 'granted') {
  const gps = createManualLocation();
  gps.setAccess(access);
  jest.spyOn(gps, 'requestAccess');
  const device = { watchForeground: jest.fn() };
  const location = createLocationService({ location: gps, device });
  const stopWatch = location.watchFixes();
  await flushPromises();
  return { gps, location, stopWatch, setForeground: device.watchForeground.mock.calls[0][0] };
}

test('all consumers share one platform watch, which ends with the last of them', async () => {
  const { gps, location, stopWatch } = await startWatch();
  const stopSecondWatch = location.watchFixes();
  stopWatch();
  expect(gps.getObserverCount()).toBe(1);

  stopSecondWatch();
  expect(gps.getObserverCount()).toBe(0);
});

test.each([
  ['undetermined', 1],
  ['denied', 0],
])('a first watch with access %s prompts %i times', async (access, promptCount) => {
  const { gps } = await startWatch(access);
  expect(gps.requestAccess).toHaveBeenCalledTimes(promptCount);
});

test('the watch starts on return from the settings where access was granted', async () => {
  const { gps, setForeground } = await startWatch('denied');
  gps.setAccess('granted');
  setForeground(true);
  await flushPromises();
  expect(gps.getObserverCount()).toBe(1);
});

test('a (0, 0) placeholder does not replace the last fix', async () => {
  const { gps, location } = await startWatch();
  gps.emitFix({ lat: 45, lon: 10, timestampMs: 1000 });
  gps.emitFix({ lat: 0, lon: 0, timestampMs: 2000 });
  expect(location.getReading().fix).toMatchObject({ lat: 45, lon: 10 });
});

test('losing access forgets the last fix', async () => {
  const { gps, location } = await startWatch();
  gps.emitFix({ lat: 45, lon: 10, timestampMs: Date.now() });
  gps.setAccess('disabled');
  await flushPromises();
  expect(location.state.getState()).toEqual({ access: 'disabled', canUseGps: false, fix: null });
});

test.each([
  ['a cached fix is old on arrival', -120_000, 120],
  ['a fix from a clock that runs ahead ages from its arrival', 120_000, 0],
])('%s', async (_name, offsetMs, expectedAgeS) => {
  const { gps, location } = await startWatch();
  gps.emitFix({ lat: 45, lon: 10, timestampMs: Date.now() + offsetMs });
  expect(location.getReading().ageS).toBeCloseTo(expectedAgeS, -1);
});

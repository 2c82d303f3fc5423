import { flushPromises, installEventSource, installNativeModule } from './test/fakePlatform';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  getOrientationAsync: async () => 1,
  addOrientationChangeListener: jest.fn(() => ({ remove() {} })),
}));

const nativeLocation = installNativeModule('ExpoLocation', {
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  watchDeviceHeading: jest.fn(),
  removeWatchAsync: jest.fn(),
});
const emitAppState = installEventSource();
const { addOrientationChangeListener, Orientation } = require('expo-screen-orientation');
const compass = require('./compass').createNativeCompass();

const listener = jest.fn();
let stopWatch;

async function startWatch() {
  stopWatch = compass.watchHeading(listener);
  await flushPromises();
}

function deliverHeading(values) {
  const [watchId] = nativeLocation.watchDeviceHeading.mock.lastCall;
  const heading = { trueHeading: 33, magHeading: 30, accuracy: 3, ...values };
  nativeLocation.emit('Expo.headingChanged', { watchId, heading });
  return listener.mock.lastCall[0];
}

afterEach(() => {
  stopWatch();
  jest.clearAllMocks();
});

test.each([
  [{}, { headingDeg: 33, reference: 'true', needsCalibration: false }],
  [{ trueHeading: -1 }, { headingDeg: 30, reference: 'magnetic' }],
  [
    { trueHeading: -9, magHeading: 5 },
    { headingDeg: 351, reference: 'true' },
  ],
  [{ accuracy: 1 }, { needsCalibration: true }],
])('reads %j as %j', async (values, expectedReading) => {
  await startWatch();
  expect(deliverHeading(values)).toMatchObject(expectedReading);
});

test('follows the top of the screen after a counterclockwise rotation to landscape', async () => {
  await startWatch();
  const [notifyOrientation] = addOrientationChangeListener.mock.lastCall;
  notifyOrientation({ orientationInfo: { orientation: Orientation.LANDSCAPE_RIGHT } });
  expect(deliverHeading({ trueHeading: 270 }).headingDeg).toBe(0);
});

test('starts once the location prompt has been granted', async () => {
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await startWatch();
  expect(nativeLocation.watchDeviceHeading).not.toHaveBeenCalled();
  emitAppState('change', 'active');
  await flushPromises();
  expect(deliverHeading({}).headingDeg).toBe(33);
});

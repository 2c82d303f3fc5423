import { Platform } from 'react-native';
import {
  createCodedError,
  flushPromises,
  installEventSource,
  installNativeModule,
  testOnAndroid,
  testOnIos,
} from './test/fakePlatform';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const nativeLocation = installNativeModule('ExpoLocation', {
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionImplAsync: jest.fn(),
  removeWatchAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
});
const emitAppState = installEventSource();
const { createNativeLocation } = require('./location');
const [[, runTask]] = require('expo-task-manager').defineTask.mock.calls;

const COORDS = {
  latitude: 45,
  longitude: 10,
  accuracy: 4,
  altitude: 120,
  altitudeAccuracy: 6,
  speed: 1.4,
  heading: 90,
};
const FIX = {
  lat: 45,
  lon: 10,
  timestampMs: 1000,
  accuracyM: 4,
  altitudeM: 120,
  speedMps: 1.4,
  headingDeg: 90,
};
const PRECISE = Platform.select({
  ios: { ios: { accuracy: 'full' } },
  android: { android: { accuracy: 'fine' } },
});
const APPROXIMATE = Platform.select({
  ios: { ios: { accuracy: 'reduced' } },
  android: { android: { accuracy: 'coarse' } },
});

let location;
let stopWatch;

function setPermission(permission) {
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(permission);
  nativeLocation.requestForegroundPermissionsAsync.mockResolvedValue(permission);
}

async function startWatch() {
  const observer = { onFix: jest.fn(), onError: jest.fn() };
  stopWatch = location.watchFixes(observer);
  await flushPromises();
  return observer;
}

function getWatchId() {
  return nativeLocation.watchPositionImplAsync.mock.lastCall[0];
}

async function deliverLocation(coords, timestamp = 1000) {
  const { onFix } = await startWatch();
  const reading = { coords: { ...COORDS, ...coords }, timestamp };
  nativeLocation.emit('Expo.locationChanged', { watchId: getWatchId(), location: reading });
  return onFix.mock.lastCall?.[0];
}

beforeEach(() => {
  nativeLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  location = createNativeLocation();
});

afterEach(async () => {
  stopWatch?.();
  await flushPromises();
  jest.clearAllMocks();
});

describe('access', () => {
  test.each([
    ['granted', { granted: true, ...PRECISE }],
    ['approximate', { granted: true, ...APPROXIMATE }],
    ['undetermined', { granted: false, canAskAgain: true }],
    ['denied', { granted: false, canAskAgain: false }],
  ])('is %s for %j', async (expectedAccess, permission) => {
    setPermission(permission);
    expect(await location.getAccess()).toBe(expectedAccess);
  });

  test('is disabled while location services are off, whatever the permission says', async () => {
    nativeLocation.hasServicesEnabledAsync.mockResolvedValue(false);
    setPermission({ granted: false, canAskAgain: false });
    expect(await location.getAccess()).toBe('disabled');
  });

  testOnAndroid(
    'stays denied after a first refusal, so that the prompt does not repeat',
    async () => {
      setPermission({ status: 'denied', granted: false, canAskAgain: true });
      await location.requestAccess();
      expect(await location.getAccess()).toBe('denied');
    },
  );
});

describe('foreground watch', () => {
  test('delivers a fix with a whole-millisecond timestamp', async () => {
    expect(await deliverLocation({}, 1000.37)).toEqual(FIX);
  });

  test('converts the sentinels for missing values to null', async () => {
    const sentinel = Platform.select({ ios: -1, android: 0 });
    const coords = { altitude: 0, altitudeAccuracy: sentinel, speed: sentinel, heading: sentinel };
    expect(await deliverLocation(coords)).toEqual({
      ...FIX,
      altitudeM: null,
      speedMps: null,
      headingDeg: null,
    });
  });

  test('keeps an altitude below sea level', async () => {
    expect(await deliverLocation({ altitude: -85 })).toMatchObject({ altitudeM: -85 });
  });

  testOnIos('keeps a speed and a heading of 0', async () => {
    expect(await deliverLocation({ speed: 0, heading: 0 })).toMatchObject({
      speedMps: 0,
      headingDeg: 0,
    });
  });

  testOnIos('drops a reading with a negative accuracy', async () => {
    expect(await deliverLocation({ accuracy: -1 })).toBeUndefined();
  });

  testOnAndroid('does not take a missing accuracy for a perfect one', async () => {
    expect(await deliverLocation({ accuracy: 0 })).toMatchObject({ accuracyM: null });
  });

  test('reports a watch that cannot start', async () => {
    nativeLocation.watchPositionImplAsync.mockRejectedValueOnce(
      createCodedError('ERR_LOCATION_UNAUTHORIZED'),
    );
    expect((await startWatch()).onError).toHaveBeenCalledTimes(1);
  });

  testOnIos('reports an error event', async () => {
    const { onError } = await startWatch();
    nativeLocation.emit('Expo.locationError', { watchId: getWatchId(), reason: 'Unavailable' });
    expect(onError).toHaveBeenCalledTimes(1);
  });

  test('replaces the native watch when the app becomes active', async () => {
    await startWatch();
    const firstWatchId = getWatchId();
    emitAppState('change', 'active');
    await flushPromises();
    expect(nativeLocation.removeWatchAsync).toHaveBeenLastCalledWith(firstWatchId);
    expect(getWatchId()).not.toBe(firstWatchId);
  });

  test('removes a native watch that was still starting at unsubscribe', async () => {
    let finishStarting;
    nativeLocation.watchPositionImplAsync.mockReturnValueOnce(
      new Promise((resolve) => (finishStarting = resolve)),
    );
    await startWatch();
    stopWatch();
    finishStarting();
    await flushPromises();
    expect(nativeLocation.removeWatchAsync).toHaveBeenCalledWith(getWatchId());
  });
});

describe('background task', () => {
  test('starts a foreground service that never pauses, at the densest preset', async () => {
    await location.startBackgroundTracking();
    expect(nativeLocation.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
      accuracy: require('expo-location').Accuracy.BestForNavigation,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'Auto-track is on' },
    });
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with registered = %s, is stopped %i times', async (isRegistered, expectedCount) => {
    nativeLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(isRegistered);
    await location.stopBackgroundTracking();
    expect(nativeLocation.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCount);
  });

  test('holds a batch that arrives before the handler is set, until it is stored', async () => {
    const storedFixes = [];
    const task = runTask({ data: { locations: [{ coords: COORDS, timestamp: 1000 }] } });
    await flushPromises();
    location.setBackgroundHandler((fixes) =>
      flushPromises().then(() => storedFixes.push(...fixes)),
    );
    await task;
    expect(storedFixes).toEqual([FIX]);
  });

  testOnIos('ignores an error event, which carries no data', async () => {
    const handler = jest.fn();
    location.setBackgroundHandler(handler);
    await runTask({ data: null, error: { code: 0, message: 'kCLErrorDomain' } });
    expect(handler).not.toHaveBeenCalled();
  });
});

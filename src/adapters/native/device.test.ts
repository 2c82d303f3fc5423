import { Linking, Platform } from 'react-native';
import { UserError } from '../../core/userError';
import { createInProcessLocks } from './locks';
import {
  flushPromises,
  installEventSource,
  installNativeModule,
  testOnAndroid,
} from './test/fakePlatform';

const keychain = new Map();
installNativeModule('ExpoSecureStore', {
  getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => keychain.set(key, value),
});
const keepAwakeTags = new Set();
installNativeModule('ExpoKeepAwake', {
  activate: async (tag) => keepAwakeTags.add(tag),
  deactivate: async (tag) => keepAwakeTags.delete(tag),
});
const nativeNetwork = installNativeModule('ExpoNetwork', { getNetworkStateAsync: jest.fn() });
const emitAppState = installEventSource();
const { createNativeDevice } = require('./device');
const network = require('./network').createNativeNetwork();

const device = createNativeDevice();

afterEach(() => Linking.openURL.mockReset());

describe('directions', () => {
  test('open Google Maps, with no exponent in a tiny coordinate', async () => {
    await device.openDirections({ lat: 0.0000001, lon: -100 }, 'Gate');
    const expectedUrl = Platform.select({
      ios: 'comgooglemaps://?daddr=0.0000001,-100&directionsmode=walking',
      android: 'google.navigation:q=0.0000001,-100&mode=w',
    });
    expect(Linking.openURL.mock.calls).toEqual([[expectedUrl]]);
  });

  test("fall back to the platform's maps app", async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
    await device.openDirections({ lat: 45.5, lon: 0 }, 'Gate (A&B)');
    const expectedUrl = Platform.select({
      ios: 'https://maps.apple.com/?daddr=45.5,0&dirflg=w',
      android: 'geo:0,0?q=45.5,0(Gate%20A%26B)',
    });
    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  test('reject with a UserError when no app opens', async () => {
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
    await expect(device.openDirections({ lat: 45, lon: 10 }, 'Gate')).rejects.toThrow(UserError);
  });
});

test('concurrent callers and a later launch get the same 256-bit secret', async () => {
  const [first, second] = await Promise.all([device.getSecret(), device.getSecret()]);
  expect(first).toMatch(/^[0-9a-f]{64}$/);
  expect([second, await createNativeDevice().getSecret()]).toEqual([first, first]);
});

test('the screen stays on until every caller has released it', () => {
  const [releaseFirst, releaseSecond] = [device.keepScreenOn(), device.keepScreenOn()];
  releaseFirst();
  expect(keepAwakeTags.size).toBe(1);
  releaseSecond();
  expect(keepAwakeTags.size).toBe(0);
});

describe('foreground state', () => {
  test('ignores the inactive state', () => {
    const listener = jest.fn();
    device.watchForeground(listener);
    for (const appState of ['inactive', 'background', 'active']) emitAppState('change', appState);
    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  testOnAndroid('repeats when quick settings close', () => {
    const listener = jest.fn();
    device.watchForeground(listener);
    emitAppState('focus');
    expect(listener.mock.calls).toEqual([[true]]);
  });
});

describe('network', () => {
  testOnAndroid('a connection that is not validated is offline', async () => {
    nativeNetwork.getNetworkStateAsync.mockResolvedValue({
      isConnected: true,
      isInternetReachable: false,
    });
    expect(await network.isOnline()).toBe(false);
  });

  test('reports only changes', () => {
    const listener = jest.fn();
    network.watchConnectivity(listener);
    for (const isInternetReachable of [true, true, false, true]) {
      nativeNetwork.emit('onNetworkStateChanged', { isInternetReachable });
    }
    expect(listener.mock.calls).toEqual([[true], [false], [true]]);
  });
});

describe('locks', () => {
  test('a task waits for the previous holder, even one that fails', async () => {
    const locks = createInProcessLocks();
    const events = [];
    await Promise.allSettled([
      locks.runExclusive('store', async () => {
        await flushPromises();
        events.push('first');
        throw new Error('Task failed');
      }),
      locks.runExclusive('store', async () => events.push('second')),
    ]);
    expect(events).toEqual(['first', 'second']);
  });

  test('tryAcquire fails only while the lock is held', async () => {
    const locks = createInProcessLocks();
    const release = await locks.tryAcquire('recorder');
    expect(await locks.tryAcquire('recorder')).toBeNull();
    release();
    expect(await locks.tryAcquire('recorder')).not.toBeNull();
  });
});

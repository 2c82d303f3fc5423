import { setStringAsync } from 'expo-clipboard';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import pLimit from 'p-limit';
import { AppState, Linking, Platform, Vibration } from 'react-native';
import { createDeviceSecret } from '../../core/deviceSecret';
import { getDirectionsUrls } from '../../core/directionsUrls';
import type { Position } from '../../core/geo/position';
import { UserError } from '../../core/userError';
import type { Device } from '../../ports/device';
import type { Unsubscribe } from '../../ports/unsubscribe';

const SECRET_STORAGE_KEY = 'deviceSecret.v1';
/** The default, WHEN_UNLOCKED, is unreadable while an iPhone is locked. */
const SECRET_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };
/** Android alternates pauses and vibrations. iOS reads only pauses and vibrates for 400 ms. */
const ALERT_PATTERN_MS = Platform.OS === 'android' ? [0, 400, 200, 400] : [0, 600];

export function getRegionCode(): string | null {
  return getLocales()[0].regionCode;
}

async function readOrCreateSecret(): Promise<string> {
  const storedSecret = await SecureStore.getItemAsync(SECRET_STORAGE_KEY, SECRET_OPTIONS);
  if (storedSecret) return storedSecret;
  const secret = createDeviceSecret();
  await SecureStore.setItemAsync(SECRET_STORAGE_KEY, secret, SECRET_OPTIONS);
  return secret;
}

/** `openURL` rejects when no app handles the URL, and unlike `canOpenURL` needs no declaration. */
async function openDirections(destination: Position, label: string): Promise<void> {
  const urls = getDirectionsUrls(destination, label);
  let cause: unknown;
  for (const url of [...(Platform.OS === 'ios' ? urls.ios : urls.android), urls.web]) {
    try {
      await Linking.openURL(url);
      return;
    } catch (error) {
      cause = error;
    }
  }
  throw new UserError('No maps app was found on this phone.', { cause });
}

function keepScreenOn(): Unsubscribe {
  const tag = crypto.randomUUID();
  // Android rejects both calls once its activity is destroyed, which also ends the lock.
  const logFailure = (error: unknown) => console.warn('Keep-awake call failed', error);
  activateKeepAwakeAsync(tag).catch(logFailure);
  return () => void deactivateKeepAwake(tag).catch(logFailure);
}

export function createNativeDevice(): Device {
  const enqueueSecretAccess = pLimit(1);

  return {
    getRegionCode,
    keepScreenOn,
    openDirections,
    getSecret: () => enqueueSecretAccess(readOrCreateSecret),

    vibrate(pattern) {
      // Haptics are too faint for a pocket, and iOS plays none in the background.
      if (pattern === 'alert') Vibration.vibrate(ALERT_PATTERN_MS);
      else void impactAsync(ImpactFeedbackStyle.Heavy);
    },

    async copyText(text) {
      await setStringAsync(text);
    },

    // iOS has no public link to the Location Services page.
    openSettings: (page) =>
      page === 'locationServices' && Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),

    watchForeground(listener) {
      const stateSubscription = AppState.addEventListener('change', (appState) => {
        // An inactive iOS app is still visible, behind a system prompt or the app switcher.
        if (appState !== 'inactive') listener(appState === 'active');
      });
      // Android's quick settings can switch location on or off without changing the app state.
      const focusSubscription =
        Platform.OS === 'android' ? AppState.addEventListener('focus', () => listener(true)) : null;
      return () => {
        stateSubscription.remove();
        focusSubscription?.remove();
      };
    },
  };
}

import { createDeviceSecret } from '../../core/deviceSecret';
import { getDirectionsUrls } from '../../core/directionsUrls';
import type { Device } from '../../ports/device';
import { keepScreenOn } from './wakeLock';

const SECRET_STORAGE_KEY = 'deviceSecret.v1';
const VIBRATION_PATTERNS_MS = { tap: [30], alert: [300, 150, 300] };

export function createWebDevice(): Device {
  return {
    getRegionCode: () => new Intl.Locale(navigator.language).region ?? null,

    vibrate(pattern) {
      // Chromium logs an error for a vibration that precedes the first tap.
      if (!('vibrate' in navigator) || !navigator.userActivation.hasBeenActive) return;
      navigator.vibrate(VIBRATION_PATTERNS_MS[pattern]);
    },

    copyText: (text) => navigator.clipboard.writeText(text),
    keepScreenOn,
    openSettings: null,

    openDirections(destination, label) {
      window.open(getDirectionsUrls(destination, label).web, '_blank', 'noopener,noreferrer');
      return Promise.resolve();
    },

    watchForeground(listener) {
      const notifyListener = () => listener(!document.hidden);
      document.addEventListener('visibilitychange', notifyListener);
      window.addEventListener('focus', notifyListener);
      return () => {
        document.removeEventListener('visibilitychange', notifyListener);
        window.removeEventListener('focus', notifyListener);
      };
    },

    // The lock stops two tabs from each creating a secret.
    getSecret: () =>
      navigator.locks.request(SECRET_STORAGE_KEY, () => {
        const secret = localStorage.getItem(SECRET_STORAGE_KEY) ?? createDeviceSecret();
        localStorage.setItem(SECRET_STORAGE_KEY, secret);
        return secret;
      }),
  };
}

import { execFileSync } from 'node:child_process';

// The manifest and Info.plist as the config plugins generate them.
const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  encoding: 'utf8',
  env: { ...process.env, EXPO_OFFLINE: '1' },
  stdio: 'pipe',
});
const { android, ios } = JSON.parse(output)._internal.modResults;
const { manifest } = android.manifest;

function getAttributeValues(elements, name) {
  return elements.flatMap((element) => element.$[`android:${name}`] ?? []);
}

test('Android declares only the documented permissions', () => {
  const permissions = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  const names = getAttributeValues(permissions, 'name').map((name) => name.split('.').at(-1));
  expect(names.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BILLING',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS declares only the documented usage descriptions', () => {
  const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(keys.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('iOS may receive locations in the background', () => {
  expect(ios.infoPlist.UIBackgroundModes).toContain('location');
});

test('iOS hands over copies of opened files, because the file picker adapter deletes them', () => {
  expect(ios.infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
});

test('the layout is never mirrored, because the map places its drag target from the left', () => {
  const setting = android.strings.resources.string.find(({ $ }) => $.name.endsWith('supportsRTL'));
  expect(setting._).toBe('false');
});

test("Android opens the development client's link, which has no MIME type", () => {
  const schemes = manifest.application[0].activity[0]['intent-filter']
    .map((filter) => filter.data ?? [])
    .filter((data) => getAttributeValues(data, 'mimeType').length === 0)
    .flatMap((data) => getAttributeValues(data, 'scheme'));
  expect(schemes).toContain('exp+gps-area-mapping');
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Platform, Text, TurboModuleRegistry } from 'react-native';
import { createCustomStyle } from '../../../core/map/customTiles';
import { drawUserLocation } from '../../../core/map/drawPointers';
import { collectFeatures } from '../../../core/map/features';
import { composeStyle } from '../../../core/map/mapStyle';
import { testOnAndroid, testOnIos } from '../test/fakePlatform';
import { createNativeMap } from './createNativeMap';

// The library's JavaScript runs; only its Kotlin and Objective-C modules are replaced.
const nativeModule = {
  setStop: jest.fn(),
  onLog: jest.fn(() => ({ remove() {} })),
  getPacks: async () => [],
  resetDatabase: jest.fn(),
  setMaximumAmbientCacheSize: jest.fn(),
};
const getModule = TurboModuleRegistry.getEnforcing;
TurboModuleRegistry.getEnforcing = (name) =>
  name.startsWith('MLRN') ? nativeModule : getModule(name);
jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

const CENTER = { lat: 45, lon: 10 };
const EMPTY = collectFeatures([]);
const LABEL = { id: 'gate', position: CENTER, offset: { x: 0, y: -24 }, element: <Text /> };
const { loadMapView, tileCache } = createNativeMap();

const getNativeViews = (name) => screen.UNSAFE_root.findAll((node) => node.type === name);
const getNativeStyle = () => JSON.parse(getNativeMap().props.mapStyle);

function getNativeMap() {
  return getNativeViews(Platform.OS === 'ios' ? 'MLRNMapView' : 'MLRNAndroidTextureMapView')[0];
}

function emitNativeEvent(name, nativeEvent) {
  act(() => void getNativeMap().props[name]({ nativeEvent }));
}

async function renderMap(overrides = {}) {
  const MapView = await loadMapView();
  const props = {
    composedStyle: composeStyle(null, 'light'),
    overlayData: { world: EMPTY, grid: EMPTY, shapes: EMPTY, user: drawUserLocation(CENTER) },
    annotations: [],
    initialCamera: { center: CENTER, zoom: 17 },
    cameraMove: null,
    onGestureStart: jest.fn(),
    onCameraIdle: jest.fn(),
    onPress: jest.fn(),
    onReady: jest.fn(),
    onTileEvent: jest.fn(),
    ...overrides,
  };
  render(<MapView {...props} />);
  fireEvent(screen.root, 'layout');
  return { ...props, updateProps: (patch) => screen.rerender(<MapView {...props} {...patch} />) };
}

beforeEach(() => jest.clearAllMocks());

test('overlay data reaches its native source', async () => {
  const { overlayData } = await renderMap();
  const source = getNativeViews('MLRNGeoJSONSource').at(-1);
  expect(JSON.parse(source.props.data)).toEqual(overlayData.user);
});

test('every overlay layer is anchored to a layer of the style', async () => {
  const { composedStyle } = await renderMap();
  const anchorIds = getNativeViews('MLRNLayer').map((layer) => layer.props.beforeId);
  expect(anchorIds).toHaveLength(composedStyle.overlays.flatMap(({ layers }) => layers).length);
  expect(getNativeStyle().layers.map(({ id }) => id)).toEqual(expect.arrayContaining(anchorIds));
});

test('a new style waits until the previous one has loaded', async () => {
  const { updateProps } = await renderMap();
  const { style } = createCustomStyle('https://example.com/{z}/{x}/{y}');
  updateProps({ composedStyle: composeStyle(style, 'light') });
  expect(getNativeStyle().sources).toEqual({});
  emitNativeEvent('onDidFinishLoadingStyle');
  expect(getNativeStyle().sources).toEqual(style.sources);
});

test('a camera move waits until the map is ready', async () => {
  await renderMap({ cameraMove: { center: CENTER, zoom: 15, durationMs: 300 } });
  expect(nativeModule.setStop).not.toHaveBeenCalled();
  emitNativeEvent('onDidFinishLoadingStyle');
  const expectedStop = { center: [10, 45], zoom: 15, duration: 300, easing: 'ease' };
  expect(nativeModule.setStop).toHaveBeenCalledWith(1, expectedStop);
});

test("only the user's own camera change counts as a gesture", async () => {
  const { onGestureStart } = await renderMap();
  emitNativeEvent('onRegionWillChange', { userInteraction: false });
  emitNativeEvent('onRegionWillChange', { userInteraction: true });
  expect(onGestureStart).toHaveBeenCalledTimes(1);
});

test('a press past the antimeridian gives a valid longitude', async () => {
  const { onPress } = await renderMap();
  emitNativeEvent('onPress', { lngLat: [181, -16] });
  expect(onPress).toHaveBeenCalledWith({ lat: -16, lon: -179 });
});

test('a press on a marker runs its action and does not bubble to the map', async () => {
  const action = { label: 'Gate', onPress: jest.fn() };
  await renderMap({ annotations: [{ ...LABEL, action }] });
  const [marker] = getNativeViews(Platform.OS === 'ios' ? 'MLRNPointAnnotation' : 'MLRNMarkerView');
  const event = { nativeEvent: { lngLat: [10, 45] }, stopPropagation: jest.fn() };
  marker.props.onPress(event);
  expect(action.onPress).toHaveBeenCalledTimes(1);
  expect(event.stopPropagation).toHaveBeenCalled();
});

testOnAndroid('a press on a label without an action reaches the map', async () => {
  const { onPress } = await renderMap({ annotations: [LABEL] });
  const [marker] = getNativeViews('MLRNMarkerView');
  marker.props.onPress({ nativeEvent: { lngLat: [10, 45] }, stopPropagation() {} });
  expect(onPress).toHaveBeenCalledWith(CENTER);
});

testOnIos('a label without an action has one-point bounds, which presses miss', async () => {
  await renderMap({ annotations: [LABEL] });
  const [marker] = getNativeViews('MLRNPointAnnotation');
  const [, anchor] = marker.findAllByType('View');
  expect(anchor).toHaveStyle({ width: 1, height: 1 });
});

test('a logged tile failure is reported and kept out of the console', async () => {
  const logError = jest.spyOn(console, 'error');
  const { onTileEvent } = await renderMap();
  const message = 'Failed to load tile 14/8647/5893=>14 for source raster-0: HTTP status code 503';
  nativeModule.onLog.mock.lastCall[0]({ level: 'error', tag: 'Mbgl', message });
  expect(onTileEvent).toHaveBeenCalledWith('error');
  expect(logError).not.toHaveBeenCalled();
});

describe('the tile cache', () => {
  test('gets its limit when the renderer loads', async () => {
    await renderMap();
    expect(nativeModule.setMaximumAmbientCacheSize).toHaveBeenCalledWith(250_000_000);
  });

  test("has the size of MapLibre's database file", async () => {
    const database =
      Platform.OS === 'ios'
        ? new File(Paths.cache, '../Application Support/com.example.app/.mapbox/cache.db')
        : new File(Paths.document, 'mbgl-offline.db');
    expect(await tileCache.getSizeBytes()).toBe(0);
    database.create({ intermediates: true });
    database.write(new Uint8Array(1234));
    expect(await tileCache.getSizeBytes()).toBe(1234);
  });

  test('is cleared through the native module', async () => {
    await tileCache.clearTiles();
    expect(nativeModule.resetDatabase).toHaveBeenCalledTimes(1);
  });
});

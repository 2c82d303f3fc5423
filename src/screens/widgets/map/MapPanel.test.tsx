import { act, render, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createStore } from 'zustand/vanilla';
import { blankTileSource } from '../../../../dev/standIns/blankTileSource';
import { createMemoryAdapters } from '../../../../dev/standIns/createMemoryAdapters';
import { PARCEL } from '../../../../test/fieldCases';
import { emitMapEvent, getMapProps, mountMap } from '../../../../test/mapDriver';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { ORIGIN, parseMeters, toVertices } from '../../../../test/shapes';
import { getBearingDeg, getDistanceM } from '../../../core/geo/distance';
import { createDefaultSettings } from '../../../core/settings';
import { createMapService } from '../../../services/map/createMapService';
import { ServicesContext } from '../../servicesContext';
import { MapPanel } from './MapPanel';

const SHAPES = [{ id: 'gate', kind: 'point', color: '#E05E00', vertices: toVertices([ORIGIN]) }];
const [NEXT_FIX] = parseMeters('5,5');

async function renderPanel(props = {}, overrides = {}) {
  const adapters = { ...createMemoryAdapters(), ...overrides };
  const settings = { state: createStore(() => createDefaultSettings(null)) };
  const services = { settings, map: createMapService({ ...adapters, settings }) };
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  render(<MapPanel shapes={SHAPES} {...props} />, { wrapper });
  await mountMap();
  const updateProps = (patch) =>
    screen.rerender(<MapPanel shapes={SHAPES} {...props} {...patch} />);
  return { ...adapters, updateProps };
}

const isUnavailableShown = () => screen.queryByText('Map unavailable') !== null;

describe('following the user', () => {
  const renderFollowingPanel = () => renderPanel({ focus: 'user', userLocation: ORIGIN });

  test('goes on at the zoom that the buttons set', async () => {
    const { updateProps } = await renderFollowingPanel();
    await pressButton('Zoom in');
    updateProps({ userLocation: NEXT_FIX });
    expect(getMapProps().cameraMove).toMatchObject({ center: NEXT_FIX, zoom: 18 });
  });

  test('stops at a pan and resumes at Recentre', async () => {
    const { updateProps } = await renderFollowingPanel();
    await emitMapEvent('onGestureStart');
    updateProps({ userLocation: NEXT_FIX });
    expect(getMapProps().cameraMove).toBeNull();
    await pressButton('Recentre');
    expect(getMapProps().cameraMove.center).toEqual(NEXT_FIX);
  });
});

test('a drag of 100 px to the right moves the point 42 m east at walking zoom', async () => {
  const dragHandle = { position: ORIGIN, onDrag: jest.fn(), onDragEnd: jest.fn() };
  await renderPanel({ dragHandle });
  const endEvent = { state: State.END, translationX: 100, translationY: 0 };
  act(() => fireGestureHandler(getByGestureTestId('drag-handle'), [endEvent]));
  const [{ position }] = dragHandle.onDragEnd.mock.lastCall;
  expect(getDistanceM(ORIGIN, position)).toBeCloseTo(42.3, 1);
  expect(getBearingDeg(ORIGIN, position)).toBeCloseTo(90, 1);
});

test('the toggle switches the tiles and their credit', async () => {
  await renderPanel();
  await pressButton('Show satellite map');
  expect(screen.getByText('Blank satellite tiles')).toBeOnTheScreen();
});

describe('without tiles', () => {
  afterEach(() => jest.useRealTimers());

  test('shapes and the grid do not wait for the style', async () => {
    await renderPanel({}, { tileSource: { loadStyle: () => new Promise(() => {}) } });
    const { shapes, grid } = getMapProps().overlayData;
    expect([shapes.features.length, grid.features.length]).toEqual([1, 1]);
  });

  test('the world outline shows once the map is zoomed out', async () => {
    await renderPanel();
    await emitMapEvent('onCameraIdle', { center: ORIGIN, zoom: 3 });
    await waitFor(() => expect(getMapProps().overlayData.world.features).toHaveLength(178));
  });

  test('a failed style is requested again at a zoom', async () => {
    const loadStyle = jest.fn(blankTileSource.loadStyle).mockRejectedValueOnce(new TypeError());
    await renderPanel({}, { tileSource: { loadStyle } });
    expect(isUnavailableShown()).toBe(true);
    await pressButton('Zoom out');
    expect(isUnavailableShown()).toBe(false);
  });

  test('slow tiles show the tag until they arrive', async () => {
    await renderPanel();
    await emitMapEvent('onTileEvent', 'settle');
    jest.useFakeTimers();
    await emitMapEvent('onTileEvent', 'request');
    act(() => jest.advanceTimersByTime(8000));
    expect(isUnavailableShown()).toBe(true);
    await emitMapEvent('onTileEvent', 'settle');
    expect(isUnavailableShown()).toBe(false);
  });

  test('the tag outlasts a pan offline, and goes when the signal returns', async () => {
    const { network } = await renderPanel();
    network.setOnline(false);
    await emitMapEvent('onTileEvent', 'error');
    await emitMapEvent('onGestureStart');
    await emitMapEvent('onTileEvent', 'settle');
    expect(isUnavailableShown()).toBe(true);
    await act(async () => network.setOnline(true));
    await emitMapEvent('onTileEvent', 'settle');
    expect(isUnavailableShown()).toBe(false);
  });
});

describe('on the premium screens', () => {
  const samples = [
    { kind: 'area', name: 'Parcel', parts: [PARCEL] },
    { kind: 'point', name: 'Well', parts: [[[45.01, 10.02]]] },
  ];

  test('the Item Map loads no renderer for a free user', async () => {
    const loadMapView = jest.fn();
    const { items, navigateTo } = await renderApp({ samples, adapters: { loadMapView } });
    await navigateTo('ItemMap', { itemId: items[0].id });
    expect(await screen.findByText('Unlock maps with Premium')).toBeOnTheScreen();
    expect(loadMapView).not.toHaveBeenCalled();
  });

  test('a photo pin on the Item Map opens its photo', async () => {
    const { items, services, navigateTo } = await renderApp({ samples });
    const { item, vertices } = await services.items.loadItem(items[0].id);
    await act(async () => {
      await services.premium.buyPremium();
      const photo = await services.photos.importPhoto('gate.jpg', vertices[2].id);
      await services.items.saveEdit(item.id, { vertices, photos: [photo] });
    });
    await navigateTo('ItemMap', { itemId: item.id });
    await mountMap();
    await act(async () => getMapProps().annotations[0].action.onPress());
    expect(await screen.findByRole('button', { name: /^Close/ })).toBeOnTheScreen();
  });

  test('a legend row zooms the Combined Map to its Item', async () => {
    const { items, services, navigateTo } = await renderApp({ samples });
    await act(() => services.premium.buyPremium());
    await navigateTo('CombinedMap', { itemIds: items.map(({ id }) => id) });
    await mountMap();
    await pressButton(/^Well/);
    expect(getMapProps().cameraMove).toMatchObject({
      center: { lat: expect.closeTo(45.01, 6), lon: 10.02 },
      zoom: 17,
    });
  });
});

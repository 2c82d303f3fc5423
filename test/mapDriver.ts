import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HeadlessMapView } from '../dev/standIns/headlessMapView';

const MAP_SIZE = { widthPx: 390, heightPx: 400 };

/** The props that the visible map's renderer has received. */
export function getMapProps() {
  return screen.UNSAFE_getAllByType(HeadlessMapView).at(-1).props;
}

/** Jest has no layout engine, and a map mounts its renderer only once it has a size. */
export async function mountMap() {
  const layout = { width: MAP_SIZE.widthPx, height: MAP_SIZE.heightPx };
  const panel = await screen.findByTestId('map-panel');
  await act(async () => fireEvent(panel, 'layout', { nativeEvent: { layout } }));
  await waitFor(getMapProps);
  await emitMapEvent('onReady');
}

/** Calls one of the renderer's callbacks, such as `onGestureStart`. */
export function emitMapEvent(name, ...args) {
  return act(async () => getMapProps()[name](...args));
}

export function pressMap(position) {
  return emitMapEvent('onPress', position);
}

import type { Map as LibreMap } from 'maplibre-gl';
import type { MapViewProps } from '../../../ports/mapView';
import { readCamera } from './mapLibre';
import { watchSingleClicks } from './singleClicks';

/** Only the base map's sources count: the overlays reload at every fix. */
function forwardTileEvents(map: LibreMap, getProps: () => MapViewProps): void {
  const listTileSourceIds = () => Object.keys(getProps().composedStyle.style.sources);
  map.on('render', () => {
    const isPending = listTileSourceIds().some(
      (id) => map.getSource(id) && !map.isSourceLoaded(id),
    );
    getProps().onTileEvent(isPending ? 'request' : 'settle');
  });
  map.on('error', (event) => {
    const isTileError = 'sourceId' in event && listTileSourceIds().includes(String(event.sourceId));
    if (isTileError) getProps().onTileEvent('error');
    else console.warn('Map error', event.error);
  });
}

export function forwardMapEvents(map: LibreMap, getProps: () => MapViewProps): void {
  map.on('movestart', (event) => event.originalEvent && getProps().onGestureStart());
  // A wheel zoom can start without an `originalEvent`.
  map.on('wheel', () => getProps().onGestureStart());
  map.on('move', () => getProps().onCameraMove(readCamera(map)));
  map.on('moveend', () => getProps().onCameraIdle(readCamera(map)));
  watchSingleClicks(map, (position) => getProps().onPress(position));
  forwardTileEvents(map, getProps);
  const readySubscription = map.on('render', () => {
    const { overlays } = getProps().composedStyle;
    if (!overlays.every(({ sourceId }) => map.getSource(sourceId) && map.isSourceLoaded(sourceId)))
      return;
    readySubscription.unsubscribe();
    getProps().onReady();
  });
}

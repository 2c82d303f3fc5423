import type { Map as LibreMap } from 'maplibre-gl';
import type { Position } from '../../../core/geo/position';
import { wrapLon } from '../../../core/geo/unwrap';

const DOUBLE_CLICK_TIMEOUT_MS = 250;

/** Reports a click once it is known not to start a double-click zoom, as MapLibre Native does. */
export function watchSingleClicks(map: LibreMap, listener: (position: Position) => void): void {
  let pendingPosition: Position | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function discardClick() {
    clearTimeout(timer);
    pendingPosition = null;
  }

  function reportClick() {
    if (pendingPosition) listener(pendingPosition);
    discardClick();
  }

  map.on('click', ({ lngLat, originalEvent }) => {
    if (originalEvent.target !== map.getCanvas()) return;
    if (originalEvent.detail > 1) return discardClick();
    reportClick();
    pendingPosition = { lat: lngLat.lat, lon: wrapLon(lngLat.lng) };
    timer = setTimeout(reportClick, DOUBLE_CLICK_TIMEOUT_MS);
  });
  // The second tap of a double tap produces a zoom but no click.
  map.on('zoomstart', (event) => event.originalEvent && discardClick());
  map.on('remove', discardClick);
}

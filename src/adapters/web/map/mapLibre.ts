import { addProtocol, getVersion, Map as LibreMap, prewarm, setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { Protocol } from 'pmtiles';
import { wrapLon } from '../../../core/geo/unwrap';
import { toLonLat } from '../../../core/map/features';
import { MAX_ZOOM, MIN_ZOOM, type MapCamera } from '../../../core/map/viewport';
import type { WebTileCache } from './tileCache';

const CACHE_PROTOCOL = 'cached';

export function setUpMapLibre(tileCache: WebTileCache): void {
  // scripts/copyMapWorker.mjs puts the file there on install.
  setWorkerUrl(`/maplibre/worker-${getVersion()}.js`);
  // Keeps the worker alive between screens.
  prewarm();
  addProtocol('pmtiles', new Protocol().tile);
  addProtocol(CACHE_PROTOCOL, async ({ url, type }, { signal }) => {
    const body = await tileCache.loadTile(url.slice(`${CACHE_PROTOCOL}://`.length), signal);
    return { data: type === 'json' ? ((await new Response(body).json()) as object) : body };
  });
}

/** Throws where WebGL is unavailable. */
export function createLibreMap(container: HTMLElement, { center, zoom }: MapCamera): LibreMap {
  const map = new LibreMap({
    container,
    center: toLonLat(center),
    zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    attributionControl: false,
    // With a fade, every change of the shapes repaints the map for 300 ms.
    fadeDuration: 0,
    dragRotate: false,
    touchPitch: false,
    transformRequest: (url) => ({ url: /^https?:/.test(url) ? `${CACHE_PROTOCOL}://${url}` : url }),
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map;
}

export function readCamera(map: LibreMap): MapCamera {
  const { lat, lng } = map.getCenter();
  return { center: { lat, lon: wrapLon(lng) }, zoom: map.getZoom() };
}

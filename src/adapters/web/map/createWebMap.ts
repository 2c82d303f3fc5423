import { lazy } from 'react';
import type { Adapters } from '../../../ports/adapters';
import { createWebTileCache } from './tileCache';

export function createWebMap(): Pick<Adapters, 'MapView' | 'tileCache'> {
  const tileCache = createWebTileCache();
  const MapView = lazy(async () => {
    const { setUpMapLibre, WebMapView } = await import('./WebMapView');
    setUpMapLibre(tileCache);
    return { default: WebMapView };
  });
  return { MapView, tileCache };
}

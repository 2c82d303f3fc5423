import type { Adapters } from '../../../ports/adapters';
import { createWebTileCache } from './tileCache';

export function createWebMap(): Pick<Adapters, 'loadMapView' | 'tileCache'> {
  const tileCache = createWebTileCache();
  return {
    tileCache,
    async loadMapView() {
      const { setUpMapLibre, WebMapView } = await import('./WebMapView');
      setUpMapLibre(tileCache);
      return WebMapView;
    },
  };
}

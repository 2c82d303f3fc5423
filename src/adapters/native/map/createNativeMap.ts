import type { Adapters } from '../../../ports/adapters';

/** MapLibre's modules load with the first map, not at launch or in the background task. */
export function createNativeMap(): Pick<Adapters, 'loadMapView' | 'tileCache'> {
  return {
    async loadMapView() {
      const { setCacheLimit } = await import('./tileCache');
      setCacheLimit().catch((error) => console.warn('Setting the tile cache limit failed', error));
      return (await import('./NativeMapView')).NativeMapView;
    },
    tileCache: {
      getSizeBytes: async () => (await import('./tileCache')).getCacheSizeBytes(),
      clearTiles: async () => (await import('./tileCache')).clearCache(),
    },
  };
}

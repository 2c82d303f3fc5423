import type { Geocoder, Place } from '../../ports/geocoder';
import type { Network } from '../../ports/network';

export type PlaceSearchResult =
  { status: 'found'; places: Place[] } | { status: 'offline' } | { status: 'unavailable' };

export function createPlacesService(dependencies: { geocoder: Geocoder; network: Network }) {
  const { geocoder, network } = dependencies;

  async function searchPlaces(text: string): Promise<PlaceSearchResult> {
    try {
      if (!(await network.isOnline())) return { status: 'offline' };
      return { status: 'found', places: await geocoder.search(text.trim()) };
    } catch {
      return { status: 'unavailable' };
    }
  }

  return { searchPlaces };
}

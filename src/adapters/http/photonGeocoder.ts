import * as z from 'zod/mini';
import { MAX_PLACE_COUNT, type Geocoder, type Place } from '../../ports/geocoder';

const DEFAULT_ENDPOINT = 'https://photon.komoot.io/api';
const DEFAULT_TIMEOUT_MS = 8000;

const optionalText = z.optional(z.string());
const featureSchema = z.object({
  geometry: z.object({ coordinates: z.tuple([z.number(), z.number()]) }),
  properties: z.object({
    name: optionalText,
    housenumber: optionalText,
    street: optionalText,
    city: optionalText,
    state: optionalText,
    country: optionalText,
  }),
});
const responseSchema = z.object({ features: z.array(featureSchema) });

function toPlace({ geometry, properties }: z.infer<typeof featureSchema>): Place {
  const [lon, lat] = geometry.coordinates;
  const city = properties.city ?? properties.state ?? '';
  // Photon gives street addresses no name.
  const address = [properties.housenumber, properties.street].filter(Boolean).join(' ');
  const name = properties.name ?? (address || city);
  return { lat, lon, name, city, country: properties.country ?? '' };
}

export function createPhotonGeocoder(
  endpoint = process.env.EXPO_PUBLIC_GEOCODER_URL || DEFAULT_ENDPOINT,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Geocoder {
  return {
    async search(text) {
      const url = new URL(endpoint);
      url.searchParams.set('q', text);
      url.searchParams.set('limit', String(MAX_PLACE_COUNT));
      const response = await fetch(url.href, { signal: AbortSignal.timeout(timeoutMs) });
      if (!response.ok) throw new Error(`Geocoder responded with status ${response.status}`);
      const { features } = responseSchema.parse(await response.json());
      return features.slice(0, MAX_PLACE_COUNT).map(toPlace);
    },
  };
}

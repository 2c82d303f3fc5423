import { MAX_PLACE_COUNT, type Geocoder } from '../../src/ports/geocoder';
import places from './places.json';

export const localGeocoder: Geocoder = {
  search(text) {
    const query = text.toLowerCase();
    const matches = places.filter(({ name, city, country }) =>
      `${name} ${city} ${country}`.toLowerCase().includes(query),
    );
    return Promise.resolve(matches.slice(0, MAX_PLACE_COUNT));
  },
};

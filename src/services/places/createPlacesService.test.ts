import { localGeocoder } from '../../../dev/standIns/localGeocoder';
import { createManualNetwork } from '../../../dev/standIns/manualNetwork';
import { createPlacesService } from './createPlacesService';

test('returns the matches of the trimmed text', async () => {
  const places = createPlacesService({ geocoder: localGeocoder, network: createManualNetwork() });
  expect(await places.searchPlaces('  trailhead  ')).toMatchObject({
    status: 'found',
    places: [{ name: 'Sample Trailhead' }],
  });
});

test('reports offline without a network', async () => {
  const network = createManualNetwork();
  network.setOnline(false);
  const places = createPlacesService({ geocoder: localGeocoder, network });
  expect(await places.searchPlaces('farm')).toEqual({ status: 'offline' });
});

test('reports unavailable when the geocoder fails', async () => {
  const geocoder = { search: () => Promise.reject(new Error('status 500')) };
  const places = createPlacesService({ geocoder, network: createManualNetwork() });
  expect(await places.searchPlaces('farm')).toEqual({ status: 'unavailable' });
});

import { screen } from '@testing-library/react-native';
import { PARCEL } from '../../../test/fieldCases';
import { mountMap, pressMap } from '../../../test/mapDriver';
import { pressButton, renderApp } from '../../../test/renderApp';

async function drawMeridian(lon) {
  const { services, items, navigateTo } = await renderApp({
    samples: [{ kind: 'area', name: 'Field', parts: [PARCEL] }],
  });
  await navigateTo('Split', { itemId: items[0].id });
  await mountMap();
  await pressMap({ lat: 45.0005, lon });
  await pressMap({ lat: 45.0015, lon });
  return services;
}

test('saving adds the parts and keeps the original', async () => {
  const { items } = await drawMeridian(10.001);
  await pressButton('Save parts');
  await screen.findByText('Field part 2');
  expect(items.state.getState().items).toMatchObject([
    { name: 'Field part 1', areaM2: expect.closeTo(35_048.95) },
    { name: 'Field part 2', areaM2: expect.closeTo(17_524.48) },
    { name: 'Field', areaM2: expect.closeTo(52_573.43) },
  ]);
});

test('a line that misses the area cannot be saved, and says why', async () => {
  await drawMeridian(10.004);
  expect(screen.getByText(/does not divide the area/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save parts' })).toBeDisabled();
});

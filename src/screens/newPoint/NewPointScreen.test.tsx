import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../test/renderApp';

async function openNewPoint(options) {
  const app = await renderApp(options);
  await app.navigateTo('NewPoint');
  return app;
}

async function savePoint({ services, navigationRef }) {
  await pressButton('Save');
  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Details'));
  return services.items.loadItem(navigationRef.getCurrentRoute().params.itemId);
}

function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

test('Save alone stores the current fix as Point 1', async () => {
  const app = await openNewPoint();
  const fix = { lat: 45, lon: 10, accuracyM: 4, altitudeM: 120 };
  await act(async () => app.adapters.location.emitFix({ ...fix, timestampMs: Date.now() }));

  expect(await savePoint(app)).toMatchObject({ item: { name: 'Point 1' }, vertices: [fix] });
});

test('leaving with a typed name asks first', async () => {
  await openNewPoint();
  fillField('Name', 'Well');
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Well');
});

describe('the coordinate sheet', () => {
  async function openSheet(options) {
    const app = await openNewPoint(options);
    await pressButton('Type coordinates');
    return app;
  }

  test('spreads a pasted pair over both fields', async () => {
    await openSheet();
    fillField('Latitude', '41,25, -8,625');
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('41.25');
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-8.625');
  });

  test('names the fault of each field', async () => {
    await openSheet();
    fillField('Latitude', '91');
    await pressButton('Use this position');
    expect(screen.getByText('Latitude must be between -90 and 90')).toBeOnTheScreen();
    expect(screen.getByText('Enter a longitude')).toBeOnTheScreen();
  });

  test('keeps its text when it is dismissed', async () => {
    await openSheet();
    fillField('Latitude', 'S 37 30');
    await pressButton('Close');
    await pressButton('Type coordinates');
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('S 37 30');
  });

  test('searches once after typing stops, and uses the chosen place', async () => {
    const place = { lat: 40.01, lon: -105.27, name: 'Trailhead', city: '', country: '' };
    const geocoder = { search: jest.fn().mockResolvedValue([place]) };
    const app = await openSheet({ adapters: { geocoder } });
    fillField('Search for a place', 'Tr');
    fillField('Search for a place', 'Trail');
    await pressButton('Trailhead');
    await pressButton('Use this position');

    expect(geocoder.search.mock.calls).toEqual([['Trail']]);
    expect((await savePoint(app)).vertices).toMatchObject([
      { lat: 40.01, lon: -105.27, source: 'search' },
    ]);
  });

  test('says that search is unavailable offline', async () => {
    const { adapters } = await openSheet();
    await act(async () => adapters.network.setOnline(false));
    fillField('Search for a place', 'Trail');
    expect(await screen.findByText('Search unavailable')).toBeOnTheScreen();
    expect(screen.getByText('Offline – try later')).toBeOnTheScreen();
  });
});

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createMemoryAdapters } from '../../dev/standIns/createMemoryAdapters';
import { PARCEL, POND } from '../../test/fieldCases';
import { pressButton, renderApp } from '../../test/renderApp';
import * as sides from '../core/items/sides';
import { createApp } from './createApp';

const PARCEL_SAMPLE = { kind: 'area', name: 'Parcel', parts: [PARCEL] };
const TRAIL_SAMPLE = { kind: 'path', name: 'Ridge trail', vertexCount: 40 };

async function renderDetails(sample) {
  const app = await renderApp({ samples: [sample] });
  await pressButton(new RegExp(`^${sample.name}`));
  await screen.findByRole('button', { name: /^Point 1,/ });
  return app;
}

afterEach(() => jest.restoreAllMocks());

describe('start-up', () => {
  test('offers no recording until the disclaimer is accepted', async () => {
    await renderApp({ settings: { disclaimerAccepted: false } });
    expect(screen.queryByText('New Area')).toBeNull();
    await pressButton('Accept');
    expect(await screen.findByText('New Area')).toBeOnTheScreen();
  });

  test('reports a database that does not open', async () => {
    const adapters = createMemoryAdapters();
    adapters.storage.rxStorage.createStorageInstance = () =>
      Promise.reject(new Error('file is not a database'));
    const { App } = createApp(adapters);
    render(<App />);
    expect(await screen.findByText('Your records could not be opened')).toBeOnTheScreen();
  });

  test('recovers from a crash outside the screens', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const Overlay = jest.fn(() => {
      throw new Error('render failure');
    });
    const { App } = createApp(createMemoryAdapters());
    render(<App overlay={<Overlay />} />);
    await screen.findByText('This screen stopped working');
    Overlay.mockImplementation(() => null);
    await pressButton('Try again');
    expect(await screen.findByText('Accept')).toBeOnTheScreen();
  });

  test('a crashed screen leads back to the Library while the recording goes on', async () => {
    const { services } = await renderApp({ samples: [PARCEL_SAMPLE] });
    await act(() => services.recorder.start('path'));
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(sides, 'getSide').mockImplementation(() => {
      throw new Error('render failure');
    });
    await pressButton(/^Parcel/);
    await pressButton('Back to Library');
    expect(await screen.findByText('Recording in progress')).toBeOnTheScreen();
  });
});

describe('Library', () => {
  test('a deleted record leaves the selection', async () => {
    const { services, items } = await renderApp({ samples: [PARCEL_SAMPLE, TRAIL_SAMPLE] });
    await pressButton('Select for combined map');
    await pressButton('Select all');
    await act(() => services.items.deleteItem(items[0].id));
    expect(await screen.findByText('1 selected')).toBeOnTheScreen();
  });

  test('searches by name', async () => {
    await renderApp({ samples: [PARCEL_SAMPLE, TRAIL_SAMPLE] });
    fireEvent.changeText(screen.getByLabelText('Search by name'), 'ridge');
    await waitFor(() => expect(screen.queryByText('Parcel')).toBeNull());
    expect(screen.getByText('Ridge trail')).toBeOnTheScreen();
  });

  test('deletes a selection after confirmation', async () => {
    const { services } = await renderApp({ samples: [PARCEL_SAMPLE, TRAIL_SAMPLE] });
    await pressButton('Select for combined map');
    await pressButton('Select all');
    await pressButton('Delete');
    expect(services.items.state.getState().items).toHaveLength(2);
    await act(async () => fireEvent.press(screen.getAllByText('Delete').at(-1)));
    expect(await screen.findByText('No records yet')).toBeOnTheScreen();
  });
});

describe('Details', () => {
  test('shows the excluded area of a parcel with a hole', async () => {
    await renderDetails({ ...PARCEL_SAMPLE, parts: [PARCEL, POND] });
    expect(await screen.findByText('4,381.14 sq m (0.44 ha)')).toBeOnTheScreen();
  });

  test('shows the crossing warning instead of the flat-plane estimate', async () => {
    const bowTie = [PARCEL[0], PARCEL[2], PARCEL[1], PARCEL[3]];
    await renderDetails({ ...PARCEL_SAMPLE, parts: [bowTie] });
    expect(screen.getByText(/area may be inaccurate: edges cross/i)).toBeOnTheScreen();
    expect(screen.queryByText('Flat-plane estimate')).toBeNull();
  });

  test('shows the duration and elevation profile of a path', async () => {
    await renderDetails(TRAIL_SAMPLE);
    expect(await screen.findAllByText('2 min 36 s')).toHaveLength(2);
    expect(screen.getByLabelText(/^Elevation profile/)).toBeOnTheScreen();
  });

  test('copies the coordinates of a point', async () => {
    const { adapters } = await renderDetails(PARCEL_SAMPLE);
    const copyText = jest.spyOn(adapters.device, 'copyText');
    await pressButton(/^Point 2,/);
    await pressButton('Copy coordinates');
    expect(copyText).toHaveBeenCalledWith('45.000000, 10.003000');
  });
});

describe('Settings', () => {
  test('keeps the previous auto-track distance when the typed one is out of range', async () => {
    const { services } = await renderApp();
    await pressButton('Settings');
    for (const text of ['200', '2000']) {
      await act(async () => fireEvent.changeText(screen.getByLabelText('Distance (metres)'), text));
    }
    expect(screen.getByText('Enter a whole number from 1 to 1000.')).toBeOnTheScreen();
    await waitFor(() => expect(services.settings.state.getState().trackDistanceM).toBe(5));
  });
});

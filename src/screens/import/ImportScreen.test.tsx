import { act, fireEvent, screen } from '@testing-library/react-native';
import { PARCEL } from '../../../test/fieldCases';
import { createFile } from '../../../test/geoFiles';
import { toKml, toKmlPolygon, toTable } from '../../../test/geoSamples';
import { pressButton, renderApp } from '../../../test/renderApp';

// Hermes has no Buffer. With one, the library would take Expo's TextDecoder for Node's.
jest.mock('@exodus/bytes/encoding-browser.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding-browser.js');
  globalThis.Buffer = nodeBuffer;
  return library;
});

async function openWithApp(content) {
  const listeners = new Set();
  function watchIncomingFiles(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }
  const app = await renderApp({ adapters: { filePicker: { watchIncomingFiles } } });
  await act(async () => listeners.forEach((listener) => listener([createFile(content, 'farm')])));
  return app;
}

test('a Latin-1 file opened with the app is previewed and saved', async () => {
  const kml = `<?xml version="1.0" encoding="ISO-8859-1"?>${toKml({ Süd: toKmlPolygon(PARCEL) })}`;
  await openWithApp(Buffer.from(kml, 'latin1'));
  await pressButton('Import 1 record');
  expect(await screen.findByRole('heading', { name: 'Süd' })).toBeTruthy();
});

test("choosing an area joins a table's rows", async () => {
  await openWithApp(toTable(PARCEL));
  fireEvent.press(await screen.findByRole('radio', { name: 'An area' }));
  expect(await screen.findByRole('checkbox', { name: /52,573.43 sq m/ })).toBeTruthy();
});

test('an unusable file shows the cause', async () => {
  await openWithApp('x,y\n554787,6258009');
  expect(await screen.findByText(/coordinates are projected/)).toBeTruthy();
});

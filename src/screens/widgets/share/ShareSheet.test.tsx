import { act, screen } from '@testing-library/react-native';
import { PARCEL } from '../../../../test/fieldCases';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { ExportStoreError } from '../../../ports/exportStore';

async function openShareSheet(adapters = {}) {
  const samples = [{ kind: 'area', name: 'North field', parts: [PARCEL] }];
  const app = await renderApp({ adapters, samples });
  await app.navigateTo('Details', { itemId: app.items[0].id });
  await pressButton('Share');
  return { ...app, itemId: app.items[0].id };
}

test('photos over the e-mail size can be sent as smaller copies', async () => {
  const { adapters, itemId, services } = await openShareSheet();
  const photo = await services.photos.importPhoto('photo', null);
  await adapters.files.writeFile(photo.localUri, new Uint8Array(15e6));
  await act(() => services.items.addPhotos(itemId, [photo]));
  await pressButton('E-mail');
  await pressButton('Send smaller copies');
  expect(await screen.findByText('Handed to your mail app')).toBeOnTheScreen();
});

test('a build without a server says that cloud export is not set up', async () => {
  await openShareSheet({ exportStore: null });
  expect(screen.getByText('Cloud export is not set up')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export to cloud' })).toBeDisabled();
});

test('Details shows why an export failed, and Retry completes it', async () => {
  const put = jest.fn().mockRejectedValueOnce(new ExportStoreError(413)).mockResolvedValue();
  await openShareSheet({ exportStore: { put } });
  await pressButton('Export to cloud');
  await pressButton('Close');
  expect(await screen.findByText(/cloud space is full/)).toBeOnTheScreen();
  await pressButton('Retry');
  expect(await screen.findByText('Cloud copy is up to date')).toBeOnTheScreen();
});

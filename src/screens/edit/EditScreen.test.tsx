import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PARCEL, POND } from '../../../test/fieldCases';
import { mountMap, pressMap } from '../../../test/mapDriver';
import { pressButton, renderApp } from '../../../test/renderApp';
import { toPositions } from '../../../test/shapes';

const FIELD = { kind: 'area', name: 'Field', parts: [PARCEL] };

async function openEdit({
  sample = FIELD,
  neighbors = [],
  tool = undefined,
  hasPhoto = false,
} = {}) {
  const app = await renderApp({ samples: [sample, ...neighbors] });
  const { items, photos } = app.services;
  const itemId = app.items[0].id;
  if (hasPhoto) {
    const { vertices } = await items.loadItem(itemId);
    const photo = await photos.importPhoto('file:///gate.jpg', vertices[0].id);
    await act(() => items.addPhotos(itemId, [photo]));
  }
  await app.navigateTo('Edit', { itemId, tool });
  await mountMap();

  async function saveAndLoad() {
    await pressButton('Save');
    await waitFor(() => expect(app.navigationRef.getCurrentRoute().name).toBe('Library'));
    return items.loadItem(itemId);
  }
  return { items, itemId, saveAndLoad };
}

function pressRadio(name) {
  return act(async () => fireEvent.press(screen.getByRole('radio', { name })));
}

async function deleteFirstPoint() {
  await pressButton('Next point');
  await pressButton('Delete point');
}

test('saves the name, notes and colour', async () => {
  const { saveAndLoad } = await openEdit();
  await pressRadio('Name & photos');
  fireEvent.changeText(screen.getByLabelText('Name'), 'North field');
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Wet in spring');
  await pressRadio('Teal');
  expect((await saveAndLoad()).item).toMatchObject({
    name: 'North field',
    notes: 'Wet in spring',
    color: '#0096A8',
  });
});

test('moves a point to typed coordinates', async () => {
  const { saveAndLoad } = await openEdit();
  await pressRadio('Points');
  await pressButton('Edit point 2');
  fireEvent.changeText(await screen.findByLabelText('Latitude'), '44.999');
  await pressButton('Move point');
  expect((await saveAndLoad()).vertices[1]).toMatchObject({ lat: 44.999, lon: 10.003 });
});

test('a press on the middle of a side inserts a point there', async () => {
  const { saveAndLoad } = await openEdit();
  await pressMap({ lat: 45.001, lon: 10.003 });
  expect((await saveAndLoad()).vertices[2]).toMatchObject({
    lat: expect.closeTo(45.001, 6),
    lon: 10.003,
  });
});

test('deleting a point moves its photo to the whole Item after confirmation', async () => {
  const { saveAndLoad } = await openEdit({ hasPhoto: true });
  await deleteFirstPoint();
  await act(async () => fireEvent.press(screen.getByLabelText('Delete')));
  expect((await saveAndLoad()).item).toMatchObject({
    vertexCount: 3,
    photos: [{ vertexId: null }],
  });
});

test('Undo brings back a removed photo', async () => {
  await openEdit({ hasPhoto: true });
  await pressRadio('Name & photos');
  await pressButton('Remove photo 1');
  expect(screen.queryByLabelText('Remove photo 1')).toBeNull();
  await pressButton('Undo');
  expect(screen.getByLabelText('Remove photo 1')).toBeOnTheScreen();
});

test('an exclusion snaps to the corners of a saved Item', async () => {
  const neighbors = [{ kind: 'area', name: 'Pond', parts: [POND] }];
  const { saveAndLoad } = await openEdit({ neighbors, tool: 'exclusion' });
  for (const { lat, lon } of toPositions(...POND)) await pressMap({ lat: lat + 0.00002, lon });
  await pressButton('Done');
  expect((await saveAndLoad()).vertices.slice(4)).toMatchObject(toPositions(...POND));
});

test('deleting an exclusion restores the gross area', async () => {
  await openEdit({ sample: { ...FIELD, parts: [PARCEL, POND] } });
  await pressButton('Exclude');
  await pressButton('Delete exclusion 1');
  expect(await screen.findByText('52,573.43 sq m (5.26 ha)')).toBeOnTheScreen();
});

test('the totals of a large shape catch up after a change', async () => {
  await openEdit({
    sample: {
      kind: 'path',
      name: 'Hike',
      parts: [Array.from({ length: 1002 }, (_, index) => [45 + (index - 1) * 1e-6, 10])],
    },
  });
  await deleteFirstPoint();
  expect(await screen.findByText('111.13 m')).toBeOnTheScreen();
});

test('leaving with changes asks first', async () => {
  await openEdit();
  await deleteFirstPoint();
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByText('Point 1 of 3')).toBeOnTheScreen();
});

test('Save asks before replacing a change that was made elsewhere', async () => {
  const { items, itemId } = await openEdit();
  await deleteFirstPoint();
  await act(() => items.updateItem(itemId, { name: 'Renamed elsewhere' }));
  await pressButton('Save');
  await pressButton('Cancel');
  expect(await items.getItem(itemId)).toMatchObject({ name: 'Renamed elsewhere', vertexCount: 4 });
});

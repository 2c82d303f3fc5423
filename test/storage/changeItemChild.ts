// Usage: changeItemChild DIRECTORY edit|delete WRITE_INDEX. Changes the only Item in DIRECTORY.
import { createStorageServices } from '../../src/services/createStorageServices';
import { killBeforeWrite } from './killHarness';
import { createWalk } from './sampleItems';
import { createStorageAdapters } from './storageAdapters';

async function changeItem([directory, operation, writeIndex]) {
  const adapters = createStorageAdapters(directory);
  const { items, photos } = await createStorageServices(adapters);
  const [item] = await items.listAllItems();
  const addedPhoto = await photos.importPhoto('added', null);
  killBeforeWrite(adapters, Number(writeIndex));

  if (operation === 'delete') return items.deleteItem(item.id);
  await items.saveEdit(item.id, {
    name: 'New',
    vertices: createWalk(4500, 1),
    photos: [item.photos[0], addedPhoto],
  });
}

void changeItem(process.argv.slice(2)).then(() => process.exit(0));

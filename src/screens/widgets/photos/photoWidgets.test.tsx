import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useEffect, useImperativeHandle, useState } from 'react';
import { createMemoryAdapters } from '../../../../dev/standIns/createMemoryAdapters';
import { openTestServices } from '../../../../test/storage/openTestServices';
import { Root } from '../../../ui/Root';
import { ServicesContext } from '../../servicesContext';
import { PhotoStrip } from './PhotoStrip';
import { usePhotoCapture } from './usePhotoCapture';

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

function Viewfinder({ ref, onReady }) {
  useImperativeHandle(ref, () => ({ capturePhoto: async () => 'captured' }));
  useEffect(() => onReady());
  return null;
}

function PhotoEditor({ vertexId, savedCount }) {
  const [photos, setPhotos] = useState([]);
  const capture = usePhotoCapture({
    photoCount: savedCount + photos.length,
    onPhotos: (added) => setPhotos([...photos, ...added]),
  });
  return (
    <>
      <PhotoStrip
        photos={photos}
        getCaption={(photo) => photo.vertexId}
        onTakePhoto={() => capture.takePhoto(vertexId)}
        onPickPhotos={() => capture.pickPhotos(null)}
      />
      {capture.modal}
    </>
  );
}

async function renderEditor(camera = {}, savedCount = 0) {
  const adapters = createMemoryAdapters();
  Object.assign(adapters.camera, {
    Viewfinder,
    requestAccess: async () => 'granted',
    pickFromLibrary: async () => ({ status: 'picked', uris: ['a', 'b', 'c'] }),
    ...camera,
  });
  const services = { ...(await openTestServices(adapters)), device: adapters.device };
  const createTree = (vertexId) => (
    <Root>
      <ServicesContext value={services}>
        <PhotoEditor vertexId={vertexId} savedCount={savedCount} />
      </ServicesContext>
    </Root>
  );
  render(createTree('first'));
  return { ...services, setLastVertex: (vertexId) => screen.rerender(createTree(vertexId)) };
}

test('a photo goes to the vertex that was last when the camera opened', async () => {
  const { setLastVertex } = await renderEditor();
  await pressButton('Take photo');
  setLastVertex('second');
  await pressButton('Capture photo');
  expect(await screen.findByLabelText('Open photo 1, first')).toBeOnTheScreen();
});

test.each([
  ['Take photo', { requestAccess: async () => 'denied' }, 'Camera access is off'],
  ['Choose photos', { pickFromLibrary: async () => ({ status: 'denied' }) }, 'Photo access is off'],
])('%s without permission explains why and links to settings', async (label, camera, title) => {
  const { device } = await renderEditor(camera);
  const openSettings = jest.spyOn(device, 'openSettings');
  await pressButton(label);
  expect(await screen.findByText(title)).toBeOnTheScreen();
  await pressButton('Open settings');
  expect(openSettings).toHaveBeenCalledWith('appPermissions');
});

test('picking past the limit says how many photos were left out', async () => {
  await renderEditor({}, 99);
  await pressButton('Choose photos');
  expect(await screen.findByText('2 photos not added')).toBeOnTheScreen();
  await pressButton('OK');
});

test('the viewer opens at the tapped photo and steps to the last', async () => {
  await renderEditor();
  await pressButton('Choose photos');
  await pressButton('Open photo 2');
  await pressButton('Next photo');
  expect(screen.getByText('Photo 3 of 3')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
});

test('leaving the screen deletes the files of unsaved photos', async () => {
  const { countPhotoFiles } = await renderEditor();
  await pressButton('Choose photos');
  await screen.findByLabelText('Open photo 3');
  screen.unmount();
  await waitFor(async () => expect(await countPhotoFiles()).toBe(0));
});

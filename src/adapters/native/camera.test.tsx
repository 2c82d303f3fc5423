import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { createRef } from 'react';
import { Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import { createNativeCamera } from './camera';
import { createCodedError, testOnAndroid } from './test/fakePlatform';

jest.mock('react-native-image-crop-picker', () => ({ openPicker: jest.fn() }));

const camera = createNativeCamera();

function createImageFile(uri) {
  const file = new File(uri);
  file.create({ intermediates: true });
  return file;
}

function renderViewfinder() {
  const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() };
  render(<camera.Viewfinder {...props} />);
  return props;
}

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('camera permission granted = %s is %s', async (granted, expectedAccess) => {
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted });
  expect(await camera.requestAccess()).toBe(expectedAccess);
});

test('capturePhoto resolves with the URI of the picture', async () => {
  const uri = 'file:///mock/cache/Camera/1.jpg';
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri });
  expect(await renderViewfinder().ref.current.capturePhoto()).toBe(uri);
});

test('a camera that cannot start is reported as an Error', () => {
  const { onError } = renderViewfinder();
  const event = { nativeEvent: { message: 'Camera is in use' } };
  fireEvent(screen.getByLabelText('Camera preview'), 'mountError', event);
  expect(onError).toHaveBeenCalledWith(new Error('Camera is in use'));
});

test('picked photos are file URIs', async () => {
  const path = Platform.select({ ios: '/tmp/picker/1.heic', android: 'file:///tmp/picker/1.heic' });
  ImagePicker.openPicker.mockResolvedValue([{ path }]);
  expect(await camera.pickFromLibrary(40)).toEqual({
    status: 'picked',
    uris: ['file:///tmp/picker/1.heic'],
  });
});

test.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_LIBRARY_PERMISSION', 'denied'],
])('picker rejection %s is %s', async (code, status) => {
  ImagePicker.openPicker.mockRejectedValue(createCodedError(code));
  expect(await camera.pickFromLibrary(1)).toEqual({ status });
});

test('any other picker rejection is rethrown', async () => {
  ImagePicker.openPicker.mockRejectedValue(createCodedError('E_NO_IMAGE_DATA_FOUND'));
  await expect(camera.pickFromLibrary(1)).rejects.toThrow('E_NO_IMAGE_DATA_FOUND');
});

test("releaseImage deletes the picker's copy", () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29);
  const copy = createImageFile('file:///storage/Android/data/app/cache/temp/1.jpg');
  camera.releaseImage(copy.uri);
  expect(copy.exists).toBe(false);
});

testOnAndroid("releaseImage keeps the user's original on Android 9", () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(28);
  const original = createImageFile('file:///storage/DCIM/Camera/1.jpg');
  camera.releaseImage(original.uri);
  expect(original.exists).toBe(true);
});

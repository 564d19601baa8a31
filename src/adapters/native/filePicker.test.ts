import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { nativeFilePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 1 })) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const pickPhoto = async asset => {
  const saveAsync = async ({ format }) => ({ uri: `file:///resized.${format}` });
  const image = { saveAsync, release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  const [photo] = await nativeFilePicker.pickPhotos({ isMultiple: false });
  return { photo, resize: context.resize };
};

test('a large photo is resized along its longer side', async () => {
  const { resize } = await pickPhoto({ width: 3000, height: 4000 });

  expect(resize).toHaveBeenCalledWith({ height: 2000 });
});

test('a small photo is not enlarged', async () => {
  const { resize } = await pickPhoto({ width: 800, height: 600 });

  expect(resize).not.toHaveBeenCalled();
});

test('a HEIC photo becomes a JPEG', async () => {
  const { photo } = await pickPhoto({ width: 800, height: 600, fileName: 'IMG_1.HEIC' });

  expect(photo).toMatchObject({ name: 'IMG_1.jpg', mime: 'image/jpeg' });
});

test('a PNG stays one, and so keeps its transparency', async () => {
  const { photo } = await pickPhoto({ fileName: 'logo.png', mimeType: 'image/png' });

  expect(photo).toMatchObject({ uri: 'file:///resized.png', name: 'logo.png', mime: 'image/png' });
});

test('a video of the photo library keeps its name and type', async () => {
  const asset = { uri: 'file:///1.mov', fileName: 'IMG_1.MOV', mimeType: 'video/quicktime' };
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await nativeFilePicker.pickVideo()).toEqual([
    { uri: 'file:///1.mov', name: 'IMG_1.MOV', mime: 'video/quicktime', sizeBytes: 1 },
  ]);
});

test('a cancelled document picker gives no files', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFilePicker.pickDocuments({ isMultiple: true })).toEqual([]);
});

test('a refused camera permission is reported', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativeFilePicker.takePhoto()).toBe('permissionDenied');
});

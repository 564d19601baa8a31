import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { FilePicker, TemporaryFile } from '@/adapters/files';

const MAX_PHOTO_SIDE = 2000;
const PHOTO_QUALITY = 0.8;
const JPEG = { format: SaveFormat.JPEG, extension: 'jpg', mime: 'image/jpeg' };
const PNG = { format: SaveFormat.PNG, extension: 'png', mime: 'image/png' };

const convertPhoto = async (asset: ImagePicker.ImagePickerAsset): Promise<TemporaryFile> => {
  // In a JPEG, Android paints the transparent ground of a logo or a diagram black.
  const { format, extension, mime } = asset.mimeType === PNG.mime ? PNG : JPEG;
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_PHOTO_SIDE) {
    context.resize({ [asset.width > asset.height ? 'width' : 'height']: MAX_PHOTO_SIDE });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format, compress: PHOTO_QUALITY });
  image.release();
  context.release();
  const baseName = asset.fileName?.replace(/\.[^.]+$/, '') ?? 'photo';
  return { uri, name: `${baseName}.${extension}`, mime, sizeBytes: new File(uri).size };
};

const convertPhotos = async (result: ImagePicker.ImagePickerResult) => {
  const photos: TemporaryFile[] = [];
  // One at a time: a decoded camera photo takes about 50 MB.
  for (const asset of result.assets ?? []) photos.push(await convertPhoto(asset));
  return photos;
};

export const nativeFilePicker: FilePicker = {
  pickDocuments: async ({ mimes, isMultiple }) => {
    const result = await getDocumentAsync({ type: mimes ?? '*/*', multiple: isMultiple });
    return (result.assets ?? []).map(asset => ({
      uri: asset.uri,
      name: asset.name,
      mime: asset.mimeType ?? 'application/octet-stream',
      sizeBytes: asset.size ?? new File(asset.uri).size,
    }));
  },

  pickPhotos: async ({ isMultiple }) =>
    convertPhotos(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: isMultiple,
        orderedSelection: true,
      })
    ),

  pickVideo: async () => {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'videos',
      // Without it, iOS fails on a video that is only in iCloud.
      shouldDownloadFromNetwork: true,
    });
    return (result.assets ?? []).map(({ uri, fileName, mimeType }) => {
      const file = new File(uri);
      return {
        uri,
        name: fileName ?? file.name,
        mime: mimeType ?? file.type,
        sizeBytes: file.size,
      };
    });
  },

  takePhoto: async () => {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return 'permissionDenied';
    return convertPhotos(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
  },
};

import { Asset } from 'expo-asset';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileStore } from '@/adapters/files';

// Where the libraries write, under the cache directory.
const TEMPORARY_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

const deleteIfPresent = (directory: Directory) => {
  if (directory.exists) directory.delete();
};

const getFile = (path: string) => new File(Paths.document, path);

const createDestination = (path: string) => {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
};

export const nativeFileStore: FileStore = {
  importFile: (source, path) => new File(source.uri).move(createDestination(path)),

  writeFile: async (path, content, encoding) =>
    createDestination(path).write(content, { encoding }),

  readText: path => getFile(path).text(),

  getSize: async path => {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  getUri: async path => getFile(path).uri,

  deleteDirectory: async path => deleteIfPresent(new Directory(Paths.document, path)),

  deleteTemporaryFiles: async () =>
    TEMPORARY_DIRECTORY_NAMES.forEach(name => deleteIfPresent(new Directory(Paths.cache, name))),

  uploadFile: ({ url, headers, file, fields, signal, onProgress }) =>
    getFile(file.path).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: file.mime,
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    }),

  downloadFile: async ({ url, headers, path, signal, onProgress }) => {
    // Android streams straight into the destination, which a failure would leave truncated.
    const partialFile = await File.downloadFileAsync(url, createDestination(`${path}.partial`), {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress?.(totalBytes > 0 ? bytesWritten / totalBytes : 0),
    });
    await partialFile.move(getFile(path), { overwrite: true });
  },

  shareFile: file => shareAsync(getFile(file.path).uri, { mimeType: file.mime }),

  readAssetAsBase64: async assetModule => {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    return new File(asset.localUri ?? asset.uri).base64();
  },
};

import type { FileStore, TransferOptions } from '@/adapters/files';
import axios, { type AxiosProgressEvent } from 'axios';
import { Asset } from 'expo-asset';

// Cache Storage stands in for the document directory: it holds blobs and survives a reload.
const openCache = () => caches.open('documents');
const toCacheUrl = (path: string) => new URL(`/documents/${path}`, location.origin).href;

const writeBlob = async (path: string, blob: Blob) =>
  (await openCache()).put(toCacheUrl(path), new Response(blob));

const findBlob = async (path: string) =>
  (await (await openCache()).match(toCacheUrl(path)))?.blob();

const readBlob = async (path: string) => {
  const blob = await findBlob(path);
  if (!blob) throw new Error(`no file at path=${path}`);
  return blob;
};

const fetchBlob = async (uri: string) => (await fetch(uri)).blob();

const toProgressHandler =
  (onProgress: TransferOptions['onProgress']) => (event: AxiosProgressEvent) =>
    onProgress?.(event.progress ?? 0);

export const saveToDownloads = (name: string, blob: Blob) =>
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: name,
  }).click();

export const browserFileStore: FileStore = {
  importFile: async (source, path) => writeBlob(path, await fetchBlob(source.uri)),

  writeFile: async (path, content, encoding) =>
    writeBlob(
      path,
      encoding === 'utf8' ? new Blob([content]) : await fetchBlob(`data:;base64,${content}`)
    ),

  readText: async path => (await readBlob(path)).text(),

  getSize: async path => (await findBlob(path))?.size ?? null,

  getUri: async path => URL.createObjectURL(await readBlob(path)),

  deleteDirectory: async path => {
    const cache = await openCache();
    const requests = (await cache.keys()).filter(({ url }) =>
      url.startsWith(toCacheUrl(`${path}/`))
    );
    await Promise.all(requests.map(request => cache.delete(request)));
  },

  // A browser's pickers and print dialog leave no files.
  deleteTemporaryFiles: async () => undefined,

  uploadFile: async ({ url, headers, file, fields, signal, onProgress }) => {
    const content = new File([await readBlob(file.path)], file.name, { type: file.mime });
    const response = await axios.postForm(
      url,
      { ...fields, file: content },
      {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: toProgressHandler(onProgress),
      }
    );
    return { status: response.status, body: response.data };
  },

  downloadFile: async ({ url, headers, path, signal, onProgress }) => {
    const onDownloadProgress = toProgressHandler(onProgress);
    const response = await axios.get(url, {
      headers,
      signal,
      responseType: 'blob',
      onDownloadProgress,
    });
    await writeBlob(path, response.data);
  },

  shareFile: async file => saveToDownloads(file.name, await readBlob(file.path)),

  readAssetAsBase64: async assetModule => {
    const bytes = await (await fetchBlob(Asset.fromModule(assetModule).uri)).bytes();
    return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
  },
};

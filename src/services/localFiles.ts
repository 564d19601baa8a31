import { randomUUID } from 'expo-crypto';

import type { Adapters } from '@/adapters';
import type { LocalFile, TemporaryFile } from '@/adapters/files';
import { MAX_FILE_BYTES, MEGABYTE, toSafeFileName } from '@/utils/files';

import { RefusalError } from './api/errors';
import { getUserDirectory } from './userStorage';

/** Each file has its own directory, so that it keeps its name when it is shared. */
export const buildLocalPath = (userId: string, name: string, directoryName = randomUUID()) =>
  `${getUserDirectory(userId)}/${directoryName}/${toSafeFileName(name)}`;

/** Moves a picked file to the document directory, where it survives a restart. */
export const keepPickedFile = async (
  { fileStore }: Adapters,
  userId: string,
  picked: TemporaryFile
): Promise<LocalFile> => {
  const { name, mime, sizeBytes } = picked;
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new RefusalError(413, {
      code: 'file_too_large',
      detail: `sizeBytes=${sizeBytes} exceeds MAX_FILE_BYTES=${MAX_FILE_BYTES}`,
      field: 'file',
      params: { maxMegabytes: String(MAX_FILE_BYTES / MEGABYTE) },
    });
  }
  const path = buildLocalPath(userId, name);
  await fileStore.importFile(picked, path);
  return { path, name, mime, sizeBytes };
};

export const createLocalFile = async (
  { fileStore }: Adapters,
  userId: string,
  source: { name: string; mime: string; content: string; encoding: 'utf8' | 'base64' }
): Promise<LocalFile> => {
  const path = buildLocalPath(userId, source.name);
  await fileStore.writeFile(path, source.content, source.encoding);
  const sizeBytes = (await fileStore.getSize(path)) ?? 0;
  return { path, name: source.name, mime: source.mime, sizeBytes };
};

export const deleteLocalFile = ({ fileStore }: Adapters, file: LocalFile) =>
  fileStore.deleteDirectory(file.path.slice(0, file.path.lastIndexOf('/')));

import { AppState } from 'react-native';
import type { z } from 'zod';

import type { Adapters } from '@/adapters';
import type { LocalFile, TransferOptions } from '@/adapters/files';

import { RefusalError } from './api/errors';
import { handleApiFailure } from './api/failures';
import type { FileRef } from './api/generated/types.gen';
import { zErrorResponse, zFileRef } from './api/generated/zod.gen';
import { getAuthHeaders } from './api/httpClient';
import { buildLocalPath } from './localFiles';

const XLSX_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

// A transfer has no overall timeout. It fails after this much foreground time without progress.
export const STALL_TIMEOUT_MS = 60_000;
const STORAGE_FULL_STATUS = 507;

const abortWhenStalled = async <Result>(
  { signal, onProgress }: TransferOptions,
  runTransfer: (options: TransferOptions) => Promise<Result>
) => {
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const restartTimer = () => {
    clearTimeout(timer);
    // iOS goes on uploading for a suspended app, and reports no progress until the app resumes.
    if (AppState.currentState !== 'background') timer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
  };
  restartTimer();
  const appStateSubscription = AppState.addEventListener('change', restartTimer);
  signal?.addEventListener('abort', abortTransfer);
  try {
    return await runTransfer({
      signal: controller.signal,
      onProgress: fraction => {
        restartTimer();
        onProgress?.(fraction);
      },
    });
  } finally {
    clearTimeout(timer);
    appStateSubscription.remove();
    signal?.removeEventListener('abort', abortTransfer);
  }
};

interface FilePost<Result> extends TransferOptions {
  path: string;
  file: LocalFile;
  fields?: Record<string, string>;
  responseSchema: z.ZodType<Result>;
}

/** Posts `file` to a multipart route. The generated client cannot serialise a device file. */
export const postFile = async <Result>(adapters: Adapters, post: FilePost<Result>) => {
  try {
    const { status, body } = await abortWhenStalled(post, options =>
      adapters.fileStore.uploadFile({
        ...options,
        url: adapters.apiUrl + post.path,
        headers: getAuthHeaders(),
        file: post.file,
        fields: post.fields ?? {},
      })
    );
    // Other 5xx responses can come from a proxy, and have no JSON body.
    if (status >= 500 && status !== STORAGE_FULL_STATUS) {
      throw new Error(`upload failed with status=${status}`);
    }
    if (status >= 400) throw new RefusalError(status, zErrorResponse.parse(JSON.parse(body)));
    return post.responseSchema.parse(JSON.parse(body));
  } catch (error) {
    if (!post.signal?.aborted) handleApiFailure(adapters, error);
    throw error;
  }
};

/** A retry with the same `id` stores one file. */
export const uploadLocalFile = (
  adapters: Adapters,
  upload: TransferOptions & { orgId: string; id: string; file: LocalFile }
): Promise<FileRef> =>
  postFile(adapters, {
    ...upload,
    path: '/files',
    fields: { orgId: upload.orgId, id: upload.id, name: upload.file.name },
    responseSchema: zFileRef,
  });

/** Downloads `url`, relative to the API, to the local `path`. */
export const downloadToPath = (
  adapters: Adapters,
  download: TransferOptions & { url: string; path: string }
) =>
  abortWhenStalled(download, options =>
    adapters.fileStore.downloadFile({
      ...options,
      url: adapters.apiUrl + download.url,
      headers: getAuthHeaders(),
      path: download.path,
    })
  );

/** Returns the device's copy of `file`, and downloads it the first time. */
export const downloadFileRef = async (
  adapters: Adapters,
  userId: string,
  file: FileRef,
  options: TransferOptions = {}
): Promise<LocalFile> => {
  const path = buildLocalPath(userId, file.name, file.id);
  if ((await adapters.fileStore.getSize(path)) === null) {
    await downloadToPath(adapters, { ...options, url: file.url, path });
  }
  return { path, name: file.name, mime: file.mime, sizeBytes: file.sizeBytes };
};

/** Downloads the .xlsx export at `url` and opens the share sheet with `<name>.xlsx`. */
export const shareWorkbook = async (
  adapters: Adapters,
  userId: string,
  { url, name }: { url: string; name: string }
) => {
  const fileName = `${name}.xlsx`;
  const path = buildLocalPath(userId, fileName, 'exports');
  await downloadToPath(adapters, { url, path });
  const sizeBytes = (await adapters.fileStore.getSize(path)) ?? 0;
  await adapters.fileStore.shareFile({ path, name: fileName, mime: XLSX_MIME, sizeBytes });
};

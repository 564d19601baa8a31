import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import type { Adapters } from '@/adapters';
import type { LocalFile } from '@/adapters/files';

import { getErrorMessage } from './api/errors';
import type { FileRef } from './api/generated/types.gen';
import { uploadLocalFile } from './fileTransfers';
import { deleteLocalFile } from './localFiles';

/** A file of a form, which a draft can store. `id` is also the file's id on the server. */
export type Attachment =
  | { id: string; status: 'uploading'; file: LocalFile; progress: number }
  | { id: string; status: 'failed'; file: LocalFile; message: string }
  | { id: string; status: 'uploaded'; file: FileRef };

export const toAttachment = (file: FileRef): Attachment => ({
  id: file.id,
  status: 'uploaded',
  file,
});

/** Uploads each file as soon as it is added. Each one fails, retries and cancels alone. */
export const createAttachmentUploads = (
  adapters: Adapters,
  orgId: string,
  initialAttachments: Attachment[]
) => {
  const store = createStore<Attachment[]>(() => initialAttachments);
  const controllers = new Map<string, AbortController>();

  const replaceAttachment = (next: Attachment) =>
    store.setState(items => items.map(item => (item.id === next.id ? next : item)), true);

  const startUpload = async (id: string, file: LocalFile) => {
    if (controllers.has(id)) return;
    const controller = new AbortController();
    controllers.set(id, controller);
    const onProgress = (progress: number) =>
      replaceAttachment({ id, status: 'uploading', file, progress });
    onProgress(0);
    try {
      const { signal } = controller;
      const fileRef = await uploadLocalFile(adapters, { orgId, id, file, signal, onProgress });
      replaceAttachment(toAttachment(fileRef));
    } catch (error) {
      replaceAttachment({ id, status: 'failed', file, message: getErrorMessage(error) });
    } finally {
      controllers.delete(id);
    }
  };

  const localFiles = new Map(
    initialAttachments.flatMap(item => (item.status === 'uploaded' ? [] : [[item.id, item.file]]))
  );

  const retryAttachment = (id: string) => {
    const attachment = store.getState().find(item => item.id === id);
    if (attachment && attachment.status !== 'uploaded') void startUpload(id, attachment.file);
  };

  return {
    store,
    retryAttachment,
    resumeUploads: () => store.getState().forEach(({ id }) => retryAttachment(id)),
    addFiles: (files: LocalFile[]) => {
      for (const file of files) {
        const id = randomUUID();
        localFiles.set(id, file);
        store.setState(items => [...items, { id, status: 'uploading', file, progress: 0 }], true);
        void startUpload(id, file);
      }
    },
    removeAttachment: (id: string) => {
      controllers.get(id)?.abort();
      store.setState(items => items.filter(item => item.id !== id), true);
    },
    /** Deletes the device's copies of the files that are uploaded or were removed. */
    releaseLocalFiles: () => {
      for (const [id, file] of localFiles) {
        const isUnsent = store
          .getState()
          .some(item => item.id === id && item.status !== 'uploaded');
        if (!isUnsent) void deleteLocalFile(adapters, file);
      }
    },
  };
};

import { changeAppState } from '@test/actions';
import { createFakeAdapters } from '@test/fakeServices';

import { initialiseI18n } from '@/i18n';

import { createAttachmentUploads } from './attachmentUploads';
import { STALL_TIMEOUT_MS } from './fileTransfers';

const file = { path: 'users/1/a/page.jpg', name: 'page.jpg', mime: 'image/jpeg', sizeBytes: 1 };

/** Starts one upload that ends only when it is aborted. */
const startUpload = () => {
  const adapters = createFakeAdapters();
  const { uploadFile } = adapters.fileStore;
  uploadFile.mockImplementation(
    ({ signal }) =>
      new Promise((_, reject) =>
        signal.addEventListener('abort', () => reject(new Error('aborted')))
      )
  );
  const uploads = createAttachmentUploads(adapters, 'org', []);
  uploads.addFiles([file]);
  return {
    uploads,
    getAttachment: () => uploads.store.getState()[0],
    getRequest: index => uploadFile.mock.calls[index][0],
  };
};

beforeAll(() => initialiseI18n('en'));
beforeEach(() => jest.useFakeTimers());

test('a slow upload goes on while it makes progress', async () => {
  const { getAttachment, getRequest } = startUpload();

  for (const fraction of [0.25, 0.5, 0.75]) {
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
    getRequest(0).onProgress(fraction);
  }

  expect(getAttachment()).toMatchObject({ status: 'uploading', progress: 0.75 });
});

test('a stalled upload fails', async () => {
  const { getAttachment } = startUpload();

  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

  expect(getAttachment().status).toBe('failed');
});

test('time in the background does not count as a stall', async () => {
  const { getAttachment } = startUpload();

  await changeAppState('background');
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
  await changeAppState('active');

  expect(getAttachment().status).toBe('uploading');
});

test('a retry sends the same file id', async () => {
  const { uploads, getAttachment, getRequest } = startUpload();
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

  uploads.retryAttachment(getAttachment().id);

  expect(getRequest(1).fields.id).toBe(getRequest(0).fields.id);
});

test('removing a file cancels its upload', () => {
  const { uploads, getAttachment, getRequest } = startUpload();

  uploads.removeAttachment(getAttachment().id);

  expect(getRequest(0).signal.aborted).toBe(true);
});

test('an upload to a full server fails with that reason', async () => {
  const adapters = createFakeAdapters();
  const body = JSON.stringify({ code: 'storage_full', detail: '', field: null, params: {} });
  adapters.fileStore.uploadFile.mockResolvedValue({ status: 507, body });
  const uploads = createAttachmentUploads(adapters, 'org', []);

  uploads.addFiles([file]);
  await jest.advanceTimersByTimeAsync(0);

  expect(uploads.store.getState()[0].message).toMatch('out of space');
});

import { createFakeAdapters } from '@test/fakeServices';

import { eraseSession } from './session';

test('erasing a session deletes the user’s files', async () => {
  const adapters = createFakeAdapters();

  await eraseSession(adapters, 'a');

  expect(adapters.fileStore.deleteDirectory).toHaveBeenCalledWith('users/a');
});

test('erasing a session deletes exported PDFs and picked photos', async () => {
  const adapters = createFakeAdapters();

  await eraseSession(adapters, 'a');

  expect(adapters.fileStore.deleteTemporaryFiles).toHaveBeenCalled();
});

import { createFakeAdapters } from '@test/fakeServices';

import { MAX_FILE_BYTES } from '@/utils/files';

import { buildLocalPath, keepPickedFile } from './localFiles';

test('a file past the limit is refused before any upload', async () => {
  const picked = {
    uri: 'file:///a',
    name: 'a.mp4',
    mime: 'video/mp4',
    sizeBytes: MAX_FILE_BYTES + 1,
  };

  await expect(keepPickedFile(createFakeAdapters(), 'user', picked)).rejects.toMatchObject({
    body: { code: 'file_too_large' },
  });
});

test('a file name cannot leave its directory', () => {
  expect(buildLocalPath('user', '../../secret', 'file')).toBe('users/user/file/--..-secret');
});

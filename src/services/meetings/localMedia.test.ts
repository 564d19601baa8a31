import { createLocalMedia } from './localMedia';

const createMedia = () =>
  createLocalMedia({ captureCamera: async () => ({ kind: 'video' }), releaseTrack: jest.fn() });

test.each([
  [true, { kind: 'video' }],
  [false, null],
])('a camera with isOn=%s is %j after a pause and a resume', async (isOn, expectedCamera) => {
  const media = createMedia();
  await media.setCameraOn(isOn);

  await media.pauseCamera();
  await media.resumeCamera();

  expect(media.store.getState().camera).toEqual(expectedCamera);
});

test('a meeting that ends while the camera is paused does not reopen it', async () => {
  const media = createMedia();
  await media.setCameraOn(true);
  await media.pauseCamera();

  await media.release();
  await media.resumeCamera();

  expect(media.store.getState().camera).toBeNull();
});

import { CAMERA_MID, computeRoomLayout } from './roomLayout';

const computeLayout = (participantCount, overrides = {}) =>
  computeRoomLayout({
    participants: Array.from({ length: participantCount }, (_, index) => ({
      userId: `user${index}`,
      cameraFeedId: `feed${index}`,
      screenFeedId: null,
      isCameraOn: true,
    })),
    ownUserId: 'user0',
    speakerId: null,
    pageIndex: 0,
    isAudioOnly: false,
    ...overrides,
  });

const listVideoFeeds = layout =>
  layout.subscription.tracks.filter(track => track.mid === CAMERA_MID).map(track => track.feedId);

test('a class of 45 receives the same video as a class of 7', () => {
  expect(listVideoFeeds(computeLayout(45))).toEqual(listVideoFeeds(computeLayout(7)));
});

test('a second page receives only its own tiles', () => {
  expect(listVideoFeeds(computeLayout(8, { pageIndex: 1 }))).toEqual(['feed6', 'feed7']);
});

test('audio-only mode receives no video', () => {
  expect(listVideoFeeds(computeLayout(4, { isAudioOnly: true }))).toEqual([]);
});

test('a hidden speaker comes to the first page', () => {
  expect(computeLayout(45, { speakerId: 'user30' }).tiles.at(-1).userId).toBe('user30');
});

test.each([
  [2, 2],
  [4, 1],
  [45, 0],
])('%d participants use simulcast layer %d', (participantCount, expectedLayer) => {
  expect(computeLayout(participantCount).subscription.layer).toBe(expectedLayer);
});

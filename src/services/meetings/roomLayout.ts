import type { MeetingTrack, ParticipantState } from '@/services/api/generated/types.gen';

// The mids of a publisher's tracks, in the order that `mediaLink` adds them.
export const AUDIO_MID = '0';
export const CAMERA_MID = '1';
export const SCREEN_MID = '0';

const TILES_PER_PAGE = 6;
const TILES_PER_PAGE_WITH_SCREEN = 4;

interface LayoutInput {
  participants: ParticipantState[];
  ownUserId: string;
  speakerId: string | null;
  pageIndex: number;
  isAudioOnly: boolean;
}

/** Keeps the joining order, except that the speaker takes the first page's last tile when hidden. */
const orderTiles = (
  participants: ParticipantState[],
  speakerId: string | null,
  pageSize: number
) => {
  const speaker = participants.slice(pageSize).find(({ userId }) => userId === speakerId);
  if (!speaker) return participants;
  const others = participants.filter(participant => participant !== speaker);
  return [...others.slice(0, pageSize - 1), speaker, ...others.slice(pageSize - 1)];
};

const chooseLayer = (tileCount: number, hasScreen: boolean) => {
  if (hasScreen || tileCount > 4) return 0;
  return tileCount > 2 ? 1 : 2;
};

const toTrack = (feedId: string | null | undefined, mid: string): MeetingTrack[] =>
  feedId ? [{ feedId, mid }] : [];

/** The visible tiles, and the tracks that they need: everyone's audio, and only their own video. */
export const computeRoomLayout = (input: LayoutInput) => {
  const { participants, ownUserId, speakerId, isAudioOnly } = input;
  const sharer = participants.find(participant => participant.screenFeedId);
  const pageSize = sharer ? TILES_PER_PAGE_WITH_SCREEN : TILES_PER_PAGE;
  const pageCount = Math.max(1, Math.ceil(participants.length / pageSize));
  const pageIndex = Math.min(input.pageIndex, pageCount - 1);
  const tiles = orderTiles(participants, speakerId, pageSize).slice(
    pageIndex * pageSize,
    (pageIndex + 1) * pageSize
  );
  const isRemote = (participant: ParticipantState) => participant.userId !== ownUserId;

  const audioTracks = participants
    .filter(isRemote)
    .flatMap(each => toTrack(each.cameraFeedId, AUDIO_MID));
  const videoTracks = [
    ...tiles
      .filter(tile => isRemote(tile) && tile.isCameraOn)
      .flatMap(tile => toTrack(tile.cameraFeedId, CAMERA_MID)),
    ...(sharer && isRemote(sharer) ? toTrack(sharer.screenFeedId, SCREEN_MID) : []),
  ];

  return {
    sharer,
    tiles,
    pageIndex,
    pageCount,
    subscription: {
      tracks: isAudioOnly ? audioTracks : [...audioTracks, ...videoTracks],
      layer: chooseLayer(tiles.length, !!sharer),
    },
  };
};

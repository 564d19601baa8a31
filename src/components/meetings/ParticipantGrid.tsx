import Hand from 'lucide-react-native/icons/hand';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Column, IconTile, Row } from '@/components/ui';
import type { MeetingControls } from '@/hooks/meetings/useMeetingSession';
import type { ParticipantState } from '@/services/api/generated/types.gen';
import { getTrackKey } from '@/services/meetings/mediaLink';
import { CAMERA_MID } from '@/services/meetings/roomLayout';
import { spacing } from '@/theme';
import { getGivenName } from '@/utils/text';

import { VideoTile } from './VideoTile';

interface ParticipantTileProps {
  participant: ParticipantState;
  controls: MeetingControls;
  placeholder?: ReactNode;
}

export const ParticipantTile = ({ participant, controls, placeholder }: ParticipantTileProps) => {
  const { t } = useTranslation('meetings');
  const { userId, displayName, isMuted, isCameraOn, isHandRaised, cameraFeedId } = participant;
  const { media, remoteTracks, speakerId } = controls;
  const isSelf = userId === controls.self?.userId;
  const remoteTrack =
    isCameraOn && cameraFeedId
      ? remoteTracks[getTrackKey({ feedId: cameraFeedId, mid: CAMERA_MID })]
      : null;
  const track = isSelf ? media.camera : remoteTrack;

  return (
    <VideoTile
      testID={`tile-${userId}`}
      label={isSelf ? t('you') : getGivenName(displayName)}
      icon={isMuted ? MicOff : Mic}
      video={track && { track, fit: 'cover', isMirrored: isSelf && media.facingMode === 'user' }}
      placeholder={placeholder ?? <Avatar person={participant} size={56} />}
      badge={isHandRaised && <IconTile icon={Hand} tone="amber" size={30} />}
      isHighlighted={userId === speakerId && !isMuted}
    />
  );
};

/** Small and raised, so that the tile's name label does not cover it. */
const CompactAvatar = ({ participant }: { participant: ParticipantState }) => (
  <Column style={styles.compactAvatar}>
    <Avatar person={participant} size={40} />
  </Column>
);

interface ParticipantGridProps {
  tiles: ParticipantState[];
  columnCount: number;
  /** For the short tiles below a shared screen. */
  isCompact: boolean;
  controls: MeetingControls;
}

export const ParticipantGrid = ({
  tiles,
  columnCount,
  isCompact,
  controls,
}: ParticipantGridProps) => (
  <Column fill gap="sm">
    {Array.from({ length: Math.ceil(tiles.length / columnCount) }, (_, rowIndex) => (
      <Row key={rowIndex} fill gap="sm" align="stretch">
        {tiles.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount).map(participant => (
          <ParticipantTile
            key={participant.userId}
            participant={participant}
            controls={controls}
            placeholder={isCompact ? <CompactAvatar participant={participant} /> : undefined}
          />
        ))}
      </Row>
    ))}
  </Column>
);

const styles = StyleSheet.create({ compactAvatar: { marginBottom: spacing.lg } });

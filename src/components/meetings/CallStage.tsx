import { StyleSheet } from 'react-native';

import { Avatar, Column, Text } from '@/components/ui';
import { useAdapters } from '@/hooks/app/useServices';
import type { MeetingControls } from '@/hooks/meetings/useMeetingSession';
import { darkPalette, radii, spacing } from '@/theme';

import { ParticipantTile } from './ParticipantGrid';

const AVATAR_SIZE = 120;

interface CallStageProps {
  controls: MeetingControls;
  /** Set until the call is answered and connected. */
  status: string | false;
}

/** The other side fills the stage, and one's own camera is a small picture in its corner. */
export const CallStage = ({ controls, status }: CallStageProps) => {
  const { TrackView } = useAdapters().rtc;
  const { meeting, room, self, media } = controls;
  const partner = room?.participants.find(({ userId }) => userId !== self?.userId);

  return (
    <Column fill>
      {partner && !status ? (
        <ParticipantTile
          participant={partner}
          controls={controls}
          placeholder={<Avatar person={meeting.partner ?? partner} size={AVATAR_SIZE} />}
        />
      ) : (
        <Column fill align="center" justify="center">
          <Avatar person={meeting.partner ?? { displayName: meeting.title }} size={AVATAR_SIZE} />
          <Text role="status" variant="title" align="center">
            {status}
          </Text>
        </Column>
      )}
      {media.camera && (
        <Column testID="own-camera" style={styles.ownCamera}>
          <TrackView
            track={media.camera}
            fit="cover"
            isMirrored={media.facingMode === 'user'}
            isOverlay
          />
        </Column>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  ownCamera: {
    position: 'absolute',
    top: spacing.gap,
    right: spacing.gap,
    width: 96,
    height: 136,
    overflow: 'hidden',
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: darkPalette.background,
  },
});

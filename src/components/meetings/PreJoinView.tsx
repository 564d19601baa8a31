import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, IconTile, Row, Screen, ScrollContent, Text } from '@/components/ui';
import type { MeetingControls } from '@/hooks/meetings/useMeetingSession';
import { formatMeetingTitle, isCall } from '@/utils/meetings';

import { MediaPermissionBanner, MediaToggles } from './MediaToggles';
import { VideoTile } from './VideoTile';

export const PreJoinView = ({ controls }: { controls: MeetingControls }) => {
  const { t } = useTranslation(['meetings', 'common']);
  const { meeting, media, phase, session } = controls;
  const hasFailed = phase.name === 'failed';
  const emptyRoomText = meeting.kind === 'lesson' ? t('lesson.opensOnJoin') : t('nobodyPresent');

  return (
    <Screen
      variant="modal"
      title={formatMeetingTitle(meeting)}
      subtitle={isCall(meeting) ? undefined : t('hostedBy', { name: meeting.host.displayName })}
      offlineMessage={t('needsConnection')}
      footer={
        <Button
          fill
          label={hasFailed ? t('common:retry') : t('join')}
          isBusy={phase.name === 'joining'}
          onPress={session.joinRoom}
        />
      }
    >
      <ScrollContent>
        {hasFailed && (
          <Banner tone="red" icon={CloudAlert} title={t('joinFailed')} message={phase.message} />
        )}
        <MediaPermissionBanner controls={controls} />
        <VideoTile
          label={t('you')}
          icon={media.isMuted ? MicOff : Mic}
          video={media.camera && { track: media.camera, fit: 'cover', isMirrored: true }}
          placeholder={<IconTile icon={VideoOff} tone="gray" size={72} />}
          style={styles.preview}
        />
        <Text color="mutedText" align="center">
          {meeting.presentCount > 0
            ? t('presentCount', { count: meeting.presentCount })
            : emptyRoomText}
        </Text>
        <Row style={styles.toggles}>
          <MediaToggles controls={controls} />
        </Row>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  preview: { minHeight: 200 },
  toggles: { width: 220, alignSelf: 'center' },
});

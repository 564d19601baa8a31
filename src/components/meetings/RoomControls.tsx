import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hand from 'lucide-react-native/icons/hand';
import Headphones from 'lucide-react-native/icons/headphones';
import LogOut from 'lucide-react-native/icons/log-out';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Row } from '@/components/ui';
import { useHostActions } from '@/hooks/meetings/useHostActions';
import type { MeetingControls } from '@/hooks/meetings/useMeetingSession';
import { getErrorMessage } from '@/services/api/errors';
import { showToast } from '@/store/feedback';

import { MediaToggles } from './MediaToggles';
import { RoundControl } from './RoundControl';

interface RoomControlsProps {
  controls: MeetingControls;
  isAudioOnly: boolean;
  onAudioOnlyChange: (isAudioOnly: boolean) => void;
}

export const RoomControls = ({ controls, isAudioOnly, onAudioOnlyChange }: RoomControlsProps) => {
  const { t } = useTranslation(['meetings', 'common']);
  const { meeting, session, localMedia, media, self, screenTrack } = controls;
  const { isSpeakerOn, toggleSpeaker } = controls;
  const host = useHostActions(meeting.id);
  const [openSheet, setOpenSheet] = useState<'more' | 'leave' | null>(null);
  const isDirectCall = meeting.kind === 'directCall';
  const hasOthers = (controls.room?.participants.length ?? 0) > 1;
  const speakerLabel = isSpeakerOn ? t('controls.useEarpiece') : t('controls.useSpeaker');
  const closeSheet = () => setOpenSheet(null);

  const startSharing = () =>
    session
      .startSharing()
      .catch(error => showToast({ kind: 'error', message: getErrorMessage(error) }));

  const toggleAudioOnly = () => {
    if (!isAudioOnly) void localMedia.setCameraOn(false);
    onAudioOnlyChange(!isAudioOnly);
  };

  return (
    <Row fill gap="none">
      <MediaToggles controls={controls} />
      {isDirectCall ? (
        <RoundControl
          icon={Volume2}
          label={speakerLabel}
          caption={isSpeakerOn ? t('captions.useEarpiece') : t('captions.useSpeaker')}
          variant={isSpeakerOn ? 'engaged' : 'idle'}
          onPress={toggleSpeaker}
        />
      ) : (
        <RoundControl
          icon={Hand}
          label={self?.isHandRaised ? t('controls.lowerHand') : t('controls.raiseHand')}
          caption={self?.isHandRaised ? t('captions.lowerHand') : t('captions.raiseHand')}
          variant={self?.isHandRaised ? 'engaged' : 'idle'}
          onPress={() => session.setHandRaised(!self?.isHandRaised)}
        />
      )}
      <RoundControl icon={Ellipsis} label={t('common:more')} onPress={() => setOpenSheet('more')} />
      <RoundControl
        icon={PhoneOff}
        label={isDirectCall ? t('call.hangUp') : t('controls.leave')}
        variant="danger"
        onPress={self?.isHost && hasOthers ? () => setOpenSheet('leave') : session.leaveRoom}
      />
      <ActionSheet
        title={t('common:more')}
        isOpen={openSheet === 'more'}
        onClose={closeSheet}
        actions={[
          !!self?.isPresenter && {
            icon: ScreenShare,
            label: screenTrack ? t('controls.stopSharing') : t('controls.shareScreen'),
            onPress: screenTrack ? session.stopSharing : startSharing,
          },
          !!media.camera && {
            icon: SwitchCamera,
            label: t('controls.flipCamera'),
            onPress: localMedia.flipCamera,
          },
          !isDirectCall && {
            icon: Volume2,
            label: speakerLabel,
            onPress: toggleSpeaker,
          },
          {
            icon: Headphones,
            label: isAudioOnly ? t('controls.showVideo') : t('controls.audioOnly'),
            description: isAudioOnly ? undefined : t('controls.audioOnlyHint'),
            onPress: toggleAudioOnly,
          },
        ]}
      />
      <ActionSheet
        title={t('leave.title')}
        isOpen={openSheet === 'leave'}
        onClose={closeSheet}
        actions={[
          { icon: LogOut, label: t('leave.alone'), onPress: session.leaveRoom },
          {
            icon: PhoneOff,
            label: t('leave.endForEveryone'),
            isDestructive: true,
            onPress: host.endMeeting,
          },
        ]}
      />
    </Row>
  );
};

import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useAdapters } from '@/hooks/app/useServices';
import type { MeetingControls } from '@/hooks/meetings/useMeetingSession';

import { RoundControl } from './RoundControl';

export const MediaToggles = ({
  controls: { media, localMedia },
}: {
  controls: MeetingControls;
}) => {
  const { t } = useTranslation('meetings');

  return (
    <>
      <RoundControl
        icon={media.isMuted ? MicOff : Mic}
        label={media.isMuted ? t('controls.unmute') : t('controls.mute')}
        variant={media.isMuted ? 'engaged' : 'idle'}
        onPress={() => localMedia.setMuted(!media.isMuted)}
      />
      <RoundControl
        icon={media.camera ? Video : VideoOff}
        label={media.camera ? t('controls.cameraOff') : t('controls.cameraOn')}
        variant={media.camera ? 'idle' : 'engaged'}
        onPress={() => localMedia.setCameraOn(!media.camera)}
      />
    </>
  );
};

export const MediaPermissionBanner = ({ controls: { media } }: { controls: MeetingControls }) => {
  const { t } = useTranslation('meetings');
  const { system } = useAdapters();
  if (!media.isMicrophoneDenied && !media.isCameraDenied) return null;
  const microphoneTitle = media.isCameraDenied ? t('denied.both') : t('denied.microphone');

  return (
    <Banner
      tone="amber"
      icon={ShieldAlert}
      title={media.isMicrophoneDenied ? microphoneTitle : t('denied.camera')}
      message={t('denied.message')}
      action={{ label: t('denied.settings'), onPress: system.openSettings }}
    />
  );
};

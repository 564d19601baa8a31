import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, IconTile } from '@/components/ui';
import type { MeetingControls } from '@/hooks/meetings/useMeetingSession';
import type { ParticipantState } from '@/services/api/generated/types.gen';
import { getTrackKey } from '@/services/meetings/mediaLink';
import { SCREEN_MID } from '@/services/meetings/roomLayout';
import { getGivenName } from '@/utils/text';

import { VideoTile } from './VideoTile';

interface SharedScreenProps {
  sharer: ParticipantState;
  controls: MeetingControls;
  isExpanded: boolean;
  onToggleExpanded: () => void;
}

export const SharedScreen = ({
  sharer,
  controls,
  isExpanded,
  onToggleExpanded,
}: SharedScreenProps) => {
  const { t } = useTranslation('meetings');

  if (sharer.userId === controls.self?.userId) {
    return (
      <VideoTile
        label={t('sharing.own')}
        icon={ScreenShare}
        video={null}
        placeholder={
          <Button
            variant="danger"
            label={t('controls.stopSharing')}
            onPress={controls.session.stopSharing}
          />
        }
      />
    );
  }

  const track =
    controls.remoteTracks[getTrackKey({ feedId: sharer.screenFeedId ?? '', mid: SCREEN_MID })];
  return (
    <VideoTile
      testID="shared-screen"
      label={t('sharing.other', { name: getGivenName(sharer.displayName) })}
      icon={ScreenShare}
      video={track && { track, fit: 'contain' }}
      placeholder={<IconTile icon={ScreenShare} tone="cyan" size={56} />}
      badge={
        <IconButton
          variant="tinted"
          icon={isExpanded ? Minimize2 : Maximize2}
          label={isExpanded ? t('sharing.shrink') : t('sharing.expand')}
          onPress={onToggleExpanded}
        />
      }
    />
  );
};

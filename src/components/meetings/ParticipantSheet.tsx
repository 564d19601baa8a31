import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Hand from 'lucide-react-native/icons/hand';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ActionSheet,
  Avatar,
  Button,
  Column,
  Icon,
  IconButton,
  ListRow,
  Row,
  Sheet,
} from '@/components/ui';
import { useHostActions } from '@/hooks/meetings/useHostActions';
import type { MeetingControls } from '@/hooks/meetings/useMeetingSession';
import type { ParticipantState } from '@/services/api/generated/types.gen';
import { sizes } from '@/theme';
import { joinDetails } from '@/utils/text';

interface ParticipantSheetProps {
  controls: MeetingControls;
  isOpen: boolean;
  onClose: () => void;
}

export const ParticipantSheet = ({ controls, isOpen, onClose }: ParticipantSheetProps) => {
  const { t } = useTranslation('meetings');
  const host = useHostActions(controls.meeting.id);
  const [guestId, setGuestId] = useState<string | null>(null);
  const participants = controls.room?.participants ?? [];
  const guest = participants.find(({ userId }) => userId === guestId);
  const isHost = controls.self?.isHost;

  const describeParticipant = (participant: ParticipantState) =>
    joinDetails(
      participant.isHost ? t('roles.host') : participant.isPresenter && t('roles.presenter'),
      participant.isHandRaised && t('handRaised'),
      participant.isMuted && t('muted')
    );

  const listGuestActions = (participant: ParticipantState) => [
    !participant.isMuted && {
      label: t('controls.mute'),
      icon: MicOff,
      onPress: () => host.muteParticipant(participant),
    },
    {
      label: participant.isPresenter ? t('host.revokePresenter') : t('host.grantPresenter'),
      icon: ScreenShare,
      onPress: () => host.togglePresenter(participant),
    },
    {
      label: t('host.remove'),
      icon: UserX,
      isDestructive: true,
      onPress: () => host.removeParticipant(participant),
    },
  ];

  return (
    <>
      <Sheet
        title={t('participants', { total: participants.length })}
        isOpen={isOpen}
        onClose={onClose}
      >
        {isHost && (
          <Button
            variant="secondary"
            icon={MicOff}
            label={t('host.muteEveryone')}
            onPress={host.muteEveryone}
          />
        )}
        <Column gap="none">
          {[...participants]
            .sort((first, second) => Number(second.isHandRaised) - Number(first.isHandRaised))
            .map(participant => (
              <ListRow
                key={participant.userId}
                title={participant.displayName}
                subtitle={describeParticipant(participant)}
                leading={<Avatar person={participant} />}
                trailing={
                  <Row gap="sm">
                    {participant.isHandRaised && <Icon source={Hand} color="amber" />}
                    <Icon
                      source={participant.isMuted ? MicOff : Mic}
                      color={participant.isMuted ? 'mutedText' : 'green'}
                    />
                  </Row>
                }
                actions={
                  isHost &&
                  (participant.isHost ? (
                    <View style={styles.menuSpacer} />
                  ) : (
                    <IconButton
                      icon={EllipsisVertical}
                      label={t('host.manage', { name: participant.displayName })}
                      onPress={() => {
                        onClose();
                        setGuestId(participant.userId);
                      }}
                    />
                  ))
                }
              />
            ))}
        </Column>
      </Sheet>
      <ActionSheet
        title={guest?.displayName ?? ''}
        isOpen={!!guest}
        onClose={() => setGuestId(null)}
        actions={guest ? listGuestActions(guest) : []}
      />
    </>
  );
};

const styles = StyleSheet.create({ menuSpacer: { width: sizes.touchTarget } });

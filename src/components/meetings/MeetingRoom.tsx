import { useNavigation, usePreventRemove } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hand from 'lucide-react-native/icons/hand';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Banner, Button, Column, IconButton, Row, Screen, Text } from '@/components/ui';
import { useAdapters } from '@/hooks/app/useServices';
import type { MeetingControls } from '@/hooks/meetings/useMeetingSession';
import { useRoomLayout } from '@/hooks/meetings/useRoomLayout';
import { askConfirmation } from '@/store/feedback';
import { spacing } from '@/theme';
import { formatMeetingTitle } from '@/utils/meetings';
import { getGivenName } from '@/utils/text';

import { CallStage } from './CallStage';
import { ElapsedTime } from './ElapsedTime';
import { MediaPermissionBanner } from './MediaToggles';
import { ParticipantGrid } from './ParticipantGrid';
import { ParticipantSheet } from './ParticipantSheet';
import { RoomControls } from './RoomControls';
import { SharedScreen } from './SharedScreen';

interface PagerProps {
  pageIndex: number;
  pageCount: number;
  onChange: (pageIndex: number) => void;
}

const Pager = ({ pageIndex, pageCount, onChange }: PagerProps) => {
  const { t } = useTranslation();

  return (
    <Row justify="center">
      <IconButton
        icon={ChevronLeft}
        label={t('previous')}
        isDisabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <Text variant="label">{`${pageIndex + 1}/${pageCount}`}</Text>
      <IconButton
        icon={ChevronRight}
        label={t('next')}
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </Row>
  );
};

export const MeetingRoom = ({ controls }: { controls: MeetingControls }) => {
  const { t } = useTranslation('meetings');
  const navigation = useNavigation();
  const { ScreenCaptureHost } = useAdapters().rtc;
  const { meeting, room, phase, isInRoom, isRinging } = controls;
  const [pageIndex, setPageIndex] = useState(0);
  const [isAudioOnly, setIsAudioOnly] = useState(false);
  const [isScreenExpanded, setIsScreenExpanded] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { sharer, tiles, ...pages } = useRoomLayout(controls, pageIndex, isAudioOnly);
  const participants = room?.participants ?? [];
  const raisedNames = participants
    .filter(each => each.isHandRaised)
    .map(each => getGivenName(each.displayName));
  const isDirectCall = meeting.kind === 'directCall';
  const callStatus = (!isInRoom && t('connecting')) || (isRinging && t('call.ringing'));
  const hasCallStage = !sharer && (isDirectCall || !!callStatus);

  usePreventRemove(isInRoom, async ({ data }) => {
    const confirmation = {
      title: t('leave.title'),
      confirmLabel: t('controls.leave'),
      isDestructive: true,
    };
    if (await askConfirmation(confirmation)) navigation.dispatch(data.action);
  });

  return (
    <Screen
      variant="modal"
      title={formatMeetingTitle(meeting)}
      subtitle={
        callStatus
          ? t(meeting.isVideo ? 'call.video' : 'call.voice')
          : room?.liveSince && <ElapsedTime since={room.liveSince} />
      }
      offlineMessage={null}
      actions={
        !isDirectCall && (
          <Button
            variant="outline"
            isCompact
            icon={Users}
            label={String(participants.length)}
            accessibilityLabel={t('participants', { total: participants.length })}
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }
      footer={
        <RoomControls
          controls={controls}
          isAudioOnly={isAudioOnly}
          onAudioOnlyChange={setIsAudioOnly}
        />
      }
    >
      {phase.name === 'reconnecting' && (
        <Banner isFullWidth tone="amber" icon={RefreshCw} title={t('reconnecting')} />
      )}
      <Column fill gap="sm" style={styles.stage}>
        <MediaPermissionBanner controls={controls} />
        {sharer && (
          <SharedScreen
            sharer={sharer}
            controls={controls}
            isExpanded={isScreenExpanded}
            onToggleExpanded={() => setIsScreenExpanded(!isScreenExpanded)}
          />
        )}
        {hasCallStage && <CallStage controls={controls} status={callStatus} />}
        {!hasCallStage && !(sharer && isScreenExpanded) && (
          <ParticipantGrid
            tiles={tiles}
            columnCount={sharer || tiles.length > 2 ? 2 : 1}
            isCompact={!!sharer}
            controls={controls}
          />
        )}
        {raisedNames.length > 0 && (
          <Row justify="center">
            <Badge
              tone="amber"
              icon={Hand}
              label={
                raisedNames.length === 1
                  ? t('handRaisedBy', { name: raisedNames[0] })
                  : t('handsRaised', { total: raisedNames.length })
              }
            />
          </Row>
        )}
        {pages.pageCount > 1 && (
          <Pager pageIndex={pages.pageIndex} pageCount={pages.pageCount} onChange={setPageIndex} />
        )}
      </Column>
      <ParticipantSheet
        controls={controls}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
      <ScreenCaptureHost />
    </Screen>
  );
};

const styles = StyleSheet.create({ stage: { padding: spacing.gap } });

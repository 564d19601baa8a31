import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  EmptyState,
  FloatingButton,
  IconButton,
  IconTile,
  ListRow,
  PaginatedList,
  Screen,
} from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useMeetingListQuery } from '@/hooks/meetings/useMeetingQueries';
import type { ScreenProps } from '@/routes';
import type { MeetingSummary } from '@/services/api/generated/types.gen';
import { formatMeetingTitle } from '@/utils/meetings';
import { joinDetails } from '@/utils/text';

export const MeetingListScreen = ({ navigation }: ScreenProps<'MeetingList'>) => {
  const { t } = useTranslation('meetings');
  const { formatDay, formatTime } = useDateFormatter();
  const query = useMeetingListQuery();
  const createAction = {
    label: t('create'),
    icon: Plus,
    onPress: () => navigation.navigate('NewMeeting'),
  };

  const renderMeeting = (meeting: MeetingSummary) => {
    const { id: meetingId, title, host, presentCount, startAt } = meeting;
    const isLive = meeting.status === 'live';
    const presentText = presentCount > 0 && t('presentCount', { count: presentCount });
    return (
      <ListRow
        title={formatMeetingTitle(meeting)}
        subtitle={joinDetails(isLive ? presentText : formatTime(startAt), host.displayName)}
        leading={
          <IconTile icon={isLive ? Video : CalendarClock} tone={isLive ? 'red' : 'indigo'} />
        }
        trailing={isLive ? <Badge tone="red" label={t('join')} /> : undefined}
        actions={
          meeting.allowedActions.includes('edit') && (
            <IconButton
              icon={Pencil}
              color="mutedText"
              label={t('editNamed', { title })}
              onPress={() => navigation.navigate('EditMeeting', { meetingId })}
            />
          )
        }
        onPress={() => navigation.navigate('Meeting', { meetingId })}
      />
    );
  };

  return (
    <Screen
      title={t('title')}
      floatingAction={query.items.length > 0 && <FloatingButton {...createAction} />}
    >
      <PaginatedList
        query={query}
        isGrouped
        getKey={meeting => meeting.id}
        getSectionTitle={meeting =>
          meeting.status === 'live' ? t('liveNow') : formatDay(meeting.startAt)
        }
        renderItem={renderMeeting}
        emptyState={
          <EmptyState
            icon={Video}
            accentIcons={[ScreenShare, Users]}
            title={t('empty.title')}
            message={t('empty.message')}
            action={createAction}
          />
        }
      />
    </Screen>
  );
};

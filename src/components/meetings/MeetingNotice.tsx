import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScrollContent, type IconSource } from '@/components/ui';
import type { MeetingSummary } from '@/services/api/generated/types.gen';
import { formatMeetingTitle } from '@/utils/meetings';

interface MeetingNoticeProps {
  meeting: MeetingSummary;
  icon: IconSource;
  title: string;
  message?: string;
}

/** Why the person is not in the room. */
export const MeetingNotice = ({ meeting, ...notice }: MeetingNoticeProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen variant="modal" title={formatMeetingTitle(meeting)}>
      <ScrollContent>
        <EmptyState
          {...notice}
          tone="cyan"
          action={{ label: t('done'), onPress: navigation.goBack }}
        />
      </ScrollContent>
    </Screen>
  );
};

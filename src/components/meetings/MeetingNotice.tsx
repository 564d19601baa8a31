import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScrollContent, type IconSource } from '@/components/ui';

interface MeetingNoticeProps {
  meetingTitle: string;
  icon: IconSource;
  title: string;
  message?: string;
}

/** Why the person is not in the room. */
export const MeetingNotice = ({ meetingTitle, ...notice }: MeetingNoticeProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen variant="modal" title={meetingTitle}>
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

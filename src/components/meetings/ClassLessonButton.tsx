import { useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useLiveLessonQuery } from '@/hooks/meetings/useMeetingQueries';
import { startLiveLessonMutation } from '@/services/api/generated/@tanstack/react-query.gen';

/** "Start lesson" for a teacher, and "Join lesson" for everyone while one is live. */
export const ClassLessonButton = ({
  classId,
  isTeacher,
}: {
  classId: string;
  isTeacher: boolean;
}) => {
  const { t } = useTranslation('meetings');
  const navigation = useNavigation();
  const { orgId } = useMembership();
  const liveMeetingId = useLiveLessonQuery(classId).data?.liveMeetingId;
  const openMeeting = (meetingId: string) => navigation.navigate('Meeting', { meetingId });
  const start = useApiMutation({
    ...startLiveLessonMutation(),
    onSuccess: ({ meetingId }) => openMeeting(meetingId),
  });
  if (!liveMeetingId && !isTeacher) return null;

  return (
    <Button
      variant="outline"
      isCompact
      icon={Video}
      label={liveMeetingId ? t('lesson.join') : t('lesson.start')}
      isBusy={start.isPending}
      onPress={() =>
        liveMeetingId ? openMeeting(liveMeetingId) : start.mutate({ path: { orgId, classId } })
      }
    />
  );
};

import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Screen, ScrollContent, Tabs, type QueryState } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type { AssignmentDetail } from '@/services/api/generated/types.gen';
import { formatClassName } from '@/utils/classNames';

import { AssignmentBrief } from './AssignmentBrief';
import { AssignmentMenu } from './AssignmentMenu';
import { SubmissionTracker } from './SubmissionTracker';

const TAB_NAMES = ['submissions', 'brief'] as const;

interface TeacherAssignmentViewProps {
  assignment: AssignmentDetail;
  query: QueryState;
}

const MainAction = ({ assignment }: { assignment: AssignmentDetail }) => {
  const { t } = useTranslation('assignments');
  const navigation = useNavigation();
  const { id: assignmentId, classId, postedAt, progress } = assignment;

  return postedAt ? (
    <Button
      fill
      icon={ClipboardCheck}
      label={t('grading.start', { count: progress?.waitingCount ?? 0 })}
      onPress={() => navigation.navigate('Grading', { assignmentId, filter: 'waiting' })}
    />
  ) : (
    <Button
      fill
      icon={Pencil}
      label={t('editAndPost')}
      onPress={() => navigation.navigate('AssignmentForm', { classId, assignmentId })}
    />
  );
};

export const TeacherAssignmentView = ({ assignment, query }: TeacherAssignmentViewProps) => {
  const { t } = useTranslation(['assignments', 'classes']);
  const { formatDayAndTime } = useDateFormatter();
  const [tab, setTab] = useState<(typeof TAB_NAMES)[number]>('submissions');
  const { title, postedAt, scheduledAt, progress } = assignment;
  const canEdit = assignment.allowedActions.includes('edit');

  return (
    <Screen
      title={title}
      subtitle={formatClassName(assignment)}
      actions={canEdit && <AssignmentMenu assignment={assignment} />}
      footer={
        canEdit && (!postedAt || !!progress?.waitingCount) && <MainAction assignment={assignment} />
      }
    >
      {!!postedAt && (
        <Tabs
          variant="underlined"
          options={TAB_NAMES.map(value => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      )}
      {postedAt && progress && tab === 'submissions' ? (
        <SubmissionTracker
          assignment={assignment}
          progress={progress}
          refetchAssignment={query.refetch}
        />
      ) : (
        <ScrollContent onRefresh={query.refetch}>
          {!postedAt && (
            <Banner
              tone="blue"
              icon={scheduledAt ? CalendarClock : EyeOff}
              title={
                scheduledAt
                  ? t('classes:work.posts', { time: formatDayAndTime(scheduledAt) })
                  : t('status.draft')
              }
              message={t('hiddenFromStudents')}
            />
          )}
          <AssignmentBrief assignment={assignment} />
        </ScrollContent>
      )}
    </Screen>
  );
};

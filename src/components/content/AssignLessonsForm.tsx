import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClassPicker } from '@/components/classes/ClassPicker';
import { Button, Card, Screen, ScrollContent } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { assignLessonsMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { ClassSummary, LessonSummary } from '@/services/api/generated/types.gen';
import { showToast } from '@/store/feedback';
import { formatClassName } from '@/utils/classNames';

import { LessonPicker } from './LessonPicker';
import { LessonScheduleFields, type LessonSchedule } from './LessonScheduleFields';

interface AssignLessonsFormProps {
  initialClass?: ClassSummary;
  initialLesson?: LessonSummary;
}

export const AssignLessonsForm = ({ initialClass, initialLesson }: AssignLessonsFormProps) => {
  const { t } = useTranslation(['content', 'classes']);
  const navigation = useNavigation();
  const { orgId } = useMembership();
  const [lessons, setLessons] = useState(initialLesson ? [initialLesson] : []);
  const [classIds, setClassIds] = useState(initialClass ? [initialClass.id] : []);
  const [schedule, setSchedule] = useState<LessonSchedule>({ unit: '', dueAt: null });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isComplete = lessons.length > 0 && classIds.length > 0;
  const allowLeave = useDiscardGuard(isComplete || !!schedule.unit || !!schedule.dueAt);
  const assign = useApiMutation({
    ...assignLessonsMutation(),
    onSuccess: () => {
      showToast({ kind: 'success', message: t('assign.done') });
      allowLeave();
      navigation.goBack();
    },
  });

  const submitForm = () => {
    setIsSubmitted(true);
    if (!isComplete) return;
    const itemIds = lessons.map(lesson => lesson.id);
    assign.mutate({ path: { orgId }, body: { ...schedule, classIds, itemIds } });
  };

  return (
    <Screen
      variant="modal"
      title={t('assign.title')}
      subtitle={initialClass && formatClassName(initialClass)}
      footer={
        <Button fill label={t('assign.action')} isBusy={assign.isPending} onPress={submitForm} />
      }
    >
      <ScrollContent>
        <Card>
          <LessonPicker
            label={t('assign.lessons')}
            value={lessons}
            onChange={setLessons}
            level={(initialClass ?? initialLesson)?.level}
            learningArea={(initialClass ?? initialLesson)?.learningArea}
            error={isSubmitted && lessons.length === 0 ? t('assign.chooseLesson') : undefined}
          />
          <ClassPicker
            label={initialClass ? t('classes:otherClasses') : t('assign.classes')}
            currentClassId={initialClass?.id}
            value={classIds}
            onChange={setClassIds}
            error={isSubmitted && classIds.length === 0 ? t('assign.chooseClass') : undefined}
          />
        </Card>
        <Card>
          <LessonScheduleFields value={schedule} onChange={setSchedule} />
        </Card>
      </ScrollContent>
    </Screen>
  );
};

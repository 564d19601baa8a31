import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LEARNING_AREA_STYLES } from '@/components/curriculum/learningAreas';
import {
  Button,
  ChoiceRow,
  Field,
  IconTile,
  QueryView,
  RowGroup,
  RowSkeleton,
  Screen,
  ScrollContent,
  Text,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useClassListQuery } from '@/hooks/classes/useClassQueries';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { assignLessonsMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { ClassSummary, LessonSummary } from '@/services/api/generated/types.gen';
import { showToast } from '@/store/feedback';
import { toggleItem } from '@/utils/collections';

import { LessonPicker } from './LessonPicker';
import { LessonScheduleFields, type LessonSchedule } from './LessonScheduleFields';

interface ClassChoicesProps {
  /** Listed first, whichever page of the list holds it. */
  initialClass?: ClassSummary;
  value: string[];
  onChange: (classIds: string[]) => void;
}

const ClassChoices = ({ initialClass, value, onChange }: ClassChoicesProps) => {
  const { t } = useTranslation(['content', 'common']);
  const query = useClassListQuery();
  const otherClasses = query.items.filter(({ id }) => id !== initialClass?.id);
  const classes = initialClass ? [initialClass, ...otherClasses] : otherClasses;

  return (
    <QueryView query={query} skeleton={<RowSkeleton rowCount={2} />}>
      {() => (
        <>
          {classes.length === 0 ? (
            <Text color="mutedText">{t('assign.noClasses')}</Text>
          ) : (
            <RowGroup>
              {classes.map(({ id, name, level, roomNumber, learningArea }) => (
                <ChoiceRow
                  key={id}
                  role="checkbox"
                  title={name}
                  subtitle={[t(`common:levels.${level}`), roomNumber].filter(Boolean).join('/')}
                  leading={<IconTile {...LEARNING_AREA_STYLES[learningArea]} size={36} />}
                  isChecked={value.includes(id)}
                  onPress={() => onChange(toggleItem(value, id))}
                />
              ))}
            </RowGroup>
          )}
          {query.hasNextPage && (
            <Button variant="link" label={t('picker.showMore')} onPress={query.fetchNextPage} />
          )}
        </>
      )}
    </QueryView>
  );
};

interface AssignLessonsFormProps {
  initialClass?: ClassSummary;
  initialLesson?: LessonSummary;
}

export const AssignLessonsForm = ({ initialClass, initialLesson }: AssignLessonsFormProps) => {
  const { t } = useTranslation('content');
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
      footer={
        <Button fill label={t('assign.action')} isBusy={assign.isPending} onPress={submitForm} />
      }
    >
      <ScrollContent>
        <LessonPicker
          label={t('assign.lessons')}
          value={lessons}
          onChange={setLessons}
          level={(initialClass ?? initialLesson)?.level}
          learningArea={(initialClass ?? initialLesson)?.learningArea}
          error={isSubmitted && lessons.length === 0 ? t('assign.chooseLesson') : undefined}
        />
        <Field
          label={t('assign.classes')}
          error={isSubmitted && classIds.length === 0 ? t('assign.chooseClass') : undefined}
        >
          <ClassChoices initialClass={initialClass} value={classIds} onChange={setClassIds} />
        </Field>
        <LessonScheduleFields value={schedule} onChange={setSchedule} />
      </ScrollContent>
    </Screen>
  );
};

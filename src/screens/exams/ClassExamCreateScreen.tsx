import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClassPicker } from '@/components/classes/ClassPicker';
import { ExamSettingsFields } from '@/components/exams/teaching/ExamSettingsFields';
import {
  ExamSourceField,
  type ExamSourceChoice,
} from '@/components/exams/teaching/ExamSourceField';
import { Button, Card, Screen, ScrollContent } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useExamPaperListQuery } from '@/hooks/exams/useExamQueries';
import { useExamSettingsForm } from '@/hooks/exams/useExamSettingsForm';
import { useClientId } from '@/hooks/forms/useClientId';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import type { ScreenProps } from '@/routes';
import { createClassExamsMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/store/feedback';

export const ClassExamCreateScreen = ({ navigation, route }: ScreenProps<'ClassExamCreate'>) => {
  const { classId } = route.params;
  const { t } = useTranslation(['exams', 'classes']);
  const { orgId } = useMembership();
  const id = useClientId();
  const paperQuery = useExamPaperListQuery();
  const { form, showRefusal } = useExamSettingsForm();
  const [choice, setChoice] = useState<ExamSourceChoice>();
  const [otherClassIds, setOtherClassIds] = useState<string[]>([]);
  const { isDirty, isSubmitted, dirtyFields } = form.formState;
  const allowLeave = useDiscardGuard(isDirty);
  // A new paper is chosen before it is written, and joins the list when it is saved.
  const paper = paperQuery.items.find(item => item.id === choice?.id);
  const chosenItem = choice?.kind === 'pastExam' ? choice.item : paper;
  const source = choice && chosenItem && { ...chosenItem, kind: choice.kind };
  const suggestedTitle = dirtyFields.title ? undefined : source?.title;
  const isIncomplete = paper?.isComplete === false;
  const missingError = isSubmitted && !source ? t('source.required') : undefined;

  useEffect(() => {
    if (suggestedTitle) form.setValue('title', suggestedTitle, { shouldValidate: true });
  }, [form, suggestedTitle]);

  const create = useApiMutation({
    ...createClassExamsMutation(),
    showRefusal,
    onSuccess: exams => {
      const exam = exams.find(created => created.classId === classId);
      allowLeave();
      if (exam) navigation.replace('ClassExam', { classExamId: exam.id });
    },
  });

  const submitForm = form.handleSubmit(settings => {
    if (!source) return showToast({ kind: 'error', message: t('source.required') });
    const classIds = [classId, ...otherClassIds];
    const body = { ...settings, id, classIds, sourceKind: source.kind, sourceId: source.id };
    create.mutate({ path: { orgId }, body });
  });

  return (
    <Screen
      variant="modal"
      title={t('form.createHeading')}
      footer={
        <Button fill label={t('form.create')} isBusy={create.isPending} onPress={submitForm} />
      }
    >
      <ScrollContent>
        <Card>
          <ExamSourceField
            paperQuery={paperQuery}
            source={source}
            error={isIncomplete ? t('errors.exam_paper_incomplete') : missingError}
            onChange={setChoice}
          />
          <ClassPicker
            label={t('classes:otherClasses')}
            currentClassId={classId}
            value={otherClassIds}
            onChange={setOtherClassIds}
          />
        </Card>
        <ExamSettingsFields form={form} />
      </ScrollContent>
    </Screen>
  );
};

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ExamSettingsFields } from '@/components/exams/teaching/ExamSettingsFields';
import { Button, QueryScreen, Screen, ScrollContent } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useClassExamQuery } from '@/hooks/exams/useExamQueries';
import { hasFixedSettings, useExamSettingsForm } from '@/hooks/exams/useExamSettingsForm';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import type { ScreenProps } from '@/routes';
import { updateClassExamMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { ClassExamDetail } from '@/services/api/generated/types.gen';

const SettingsEditor = ({ exam }: { exam: ClassExamDetail }) => {
  const { t } = useTranslation(['exams', 'common']);
  const navigation = useNavigation();
  const { orgId } = useMembership();
  const { form, showRefusal } = useExamSettingsForm(exam);
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const update = useApiMutation({
    ...updateClassExamMutation(),
    showRefusal,
    onSuccess: () => {
      allowLeave();
      navigation.goBack();
    },
  });
  const submitForm = form.handleSubmit(body =>
    update.mutate({ path: { orgId, classExamId: exam.id }, body })
  );

  return (
    <Screen
      variant="modal"
      title={t('form.editHeading')}
      footer={
        <Button fill label={t('common:save')} isBusy={update.isPending} onPress={submitForm} />
      }
    >
      <ScrollContent>
        <ExamSettingsFields form={form} startedExam={hasFixedSettings(exam) ? exam : undefined} />
      </ScrollContent>
    </Screen>
  );
};

export const ClassExamEditScreen = ({ route }: ScreenProps<'ClassExamEdit'>) => {
  const { t } = useTranslation('exams');
  const query = useClassExamQuery(route.params.classExamId);

  return (
    <QueryScreen query={query} variant="modal" title={t('form.editHeading')}>
      {exam => <SettingsEditor exam={exam} />}
    </QueryScreen>
  );
};

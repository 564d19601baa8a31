import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SubmissionCard } from '@/components/assignments/SubmissionCard';
import { Button, Card, FormTextField, Screen, ScrollContent } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import {
  useAssignmentQuery,
  useSubmissionListQuery,
} from '@/hooks/assignments/useAssignmentQueries';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import type { ScreenProps } from '@/routes';
import { gradeSubmissionMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { zSubmissionGrade } from '@/services/api/generated/zod.gen';
import { fromNumberText } from '@/utils/validation';

const { shape } = zSubmissionGrade;
const formSchema = z.object({ score: fromNumberText(shape.score), comment: shape.comment });

export const GradingScreen = ({ navigation, route }: ScreenProps<'Grading'>) => {
  const { t } = useTranslation(['assignments', 'common']);
  const { orgId } = useMembership();
  const { assignmentId, studentId } = route.params;
  const assignment = useAssignmentQuery(assignmentId).data;
  const row = useSubmissionListQuery(assignmentId).data?.find(
    ({ student }) => student.id === studentId
  );
  const { form, showRefusal } = useValidatedForm(formSchema, {
    score: String(row?.submission?.score ?? ''),
    comment: row?.submission?.comment ?? '',
  });
  const grade = useApiMutation({
    ...gradeSubmissionMutation(),
    showRefusal,
    onSuccess: () => navigation.goBack(),
  });
  const submit = form.handleSubmit(body =>
    grade.mutate({ path: { orgId, assignmentId, studentId }, body })
  );

  return (
    <Screen
      variant="modal"
      title={assignment?.title}
      footer={<Button fill label={t('common:save')} isBusy={grade.isPending} onPress={submit} />}
    >
      <ScrollContent>
        {assignment && row?.submission && (
          <SubmissionCard
            title={row.student.displayName}
            submission={row.submission}
            maxScore={assignment.maxScore}
          />
        )}
        <Card>
          <FormTextField
            control={form.control}
            name="score"
            label={t('score')}
            keyboardType="number-pad"
          />
          <FormTextField control={form.control} name="comment" label={t('comment')} multiline />
        </Card>
      </ScrollContent>
    </Screen>
  );
};

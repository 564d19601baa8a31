import { useTranslation } from 'react-i18next';

import { AssessmentFields } from '@/components/reports/AssessmentFields';
import { describeStudent } from '@/components/reports/describeStudent';
import { Button, QueryScreen, Screen, ScrollContent, Text } from '@/components/ui';
import { useAssessmentListQuery } from '@/hooks/reports/useReportQueries';
import { useStudentAssessmentForm } from '@/hooks/reports/useStudentAssessmentForm';
import type { ScreenProps } from '@/routes';
import type { AssessedStudent } from '@/services/api/generated/types.gen';

type StudentAssessmentFormProps = ScreenProps<'StudentAssessment'> & {
  row: AssessedStudent;
  nextStudentId: string | undefined;
};

const StudentAssessmentForm = (props: StudentAssessmentFormProps) => {
  const { route, row, nextStudentId } = props;
  const { t } = useTranslation(['reports', 'common']);
  const { values, setValues, save } = useStudentAssessmentForm(
    route.params,
    row.assessment,
    nextStudentId
  );

  return (
    <Screen
      title={row.student.displayName}
      subtitle={describeStudent(row.student)}
      footer={
        <>
          <Button
            fill={!nextStudentId}
            variant={nextStudentId ? 'secondary' : 'gradient'}
            label={t('common:save')}
            isBusy={save.isPending && !save.variables.opensNext}
            onPress={() => save.mutate({ opensNext: false })}
          />
          {!!nextStudentId && (
            <Button
              fill
              label={t('assessment.saveAndNext')}
              isBusy={save.isPending && save.variables.opensNext}
              onPress={() => save.mutate({ opensNext: true })}
            />
          )}
        </>
      }
    >
      <ScrollContent>
        <AssessmentFields values={values} onChange={setValues} />
      </ScrollContent>
    </Screen>
  );
};

export const StudentAssessmentScreen = (props: ScreenProps<'StudentAssessment'>) => {
  const { t } = useTranslation();
  const { params } = props.route;

  return (
    <QueryScreen query={useAssessmentListQuery(params)}>
      {({ students }) => {
        const index = students.findIndex(({ student }) => student.id === params.studentId);
        const row = students[index];
        return row ? (
          <StudentAssessmentForm
            {...props}
            row={row}
            nextStudentId={students[index + 1]?.student.id}
          />
        ) : (
          <Screen title={t('notFound.title')}>
            <ScrollContent>
              <Text color="mutedText">{t('notFound.message')}</Text>
            </ScrollContent>
          </Screen>
        );
      }}
    </QueryScreen>
  );
};

import Award from 'lucide-react-native/icons/award';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { GradebookQueryScreen } from '@/components/gradebook/GradebookQueryScreen';
import { PartPointsCard } from '@/components/gradebook/PartPointsCard';
import { ScoreItemRow } from '@/components/gradebook/ScoreItemRow';
import { StudentResultHero } from '@/components/gradebook/StudentResultHero';
import {
  Banner,
  Button,
  Card,
  FormSelectField,
  FormTextField,
  IconButton,
  RowGroup,
  Screen,
  ScrollContent,
  SectionHeader,
} from '@/components/ui';
import { useStudentResultForm } from '@/hooks/gradebook/useStudentResultForm';
import type { ScreenProps } from '@/routes';
import type { Gradebook, GradebookRow } from '@/services/api/generated/types.gen';
import { zResultFlag } from '@/services/api/generated/zod.gen';
import { joinDetails } from '@/utils/text';

type StudentResultFormProps = ScreenProps<'StudentResult'> & {
  gradebook: Gradebook;
  row: GradebookRow;
};

const StudentResultForm = ({ navigation, route, gradebook, row }: StudentResultFormProps) => {
  const { t } = useTranslation(['gradebook', 'common']);
  const { classId, studentId } = route.params;
  const { suggestedFlag, mark } = row;
  const { form, submitForm, isSaving } = useStudentResultForm(classId, row);
  const { control } = form;
  const flag = useWatch({ control, name: 'flag' });
  const hasResitField = row.outcome.canResit || mark.resitScore !== null;

  return (
    <Screen
      title={row.student.displayName}
      subtitle={joinDetails(
        row.rollNumber !== null && t('common:rollNumber', { number: row.rollNumber }),
        gradebook.className
      )}
      actions={
        <IconButton
          icon={Award}
          label={t('result.openCard')}
          onPress={() => navigation.navigate('StudentReportCard', { studentId })}
        />
      }
      footer={<Button fill label={t('common:save')} isBusy={isSaving} onPress={submitForm} />}
    >
      <ScrollContent>
        <StudentResultHero row={row} />
        {suggestedFlag && !flag && (
          <Banner
            tone="amber"
            icon={TriangleAlert}
            title={t(`result.suggestions.${suggestedFlag}`)}
            action={{
              label: t('result.confirmFlag', { flag: t(`flags.${suggestedFlag}`) }),
              onPress: () => form.setValue('flag', suggestedFlag, { shouldDirty: true }),
            }}
          />
        )}
        <Card>
          <FormSelectField
            control={control}
            name="flag"
            label={t('result.flag')}
            options={[
              { value: null, label: t('result.noFlag') },
              ...zResultFlag.options.map(value => ({ value, label: t(`flagNames.${value}`) })),
            ]}
          />
          <FormTextField
            control={control}
            name="termScore"
            label={t('result.termScore')}
            hint={t('result.termScoreHint')}
            placeholder={String(row.computedTotal ?? '')}
            keyboardType="decimal-pad"
          />
          {hasResitField && (
            <FormTextField
              control={control}
              name="resitScore"
              label={t('result.resitScore')}
              hint={t('result.resitHint')}
              keyboardType="number-pad"
            />
          )}
          <FormTextField
            control={control}
            name="aptitudeNote"
            label={t('result.aptitudeNote')}
            hint={t('result.aptitudeHint')}
            multiline
          />
        </Card>
        {gradebook.items.length > 0 && (
          <>
            <SectionHeader title={t('result.scores')} />
            <PartPointsCard parts={row.parts} />
            <RowGroup>
              {gradebook.items.map((item, index) => (
                <ScoreItemRow
                  key={item.id}
                  item={item}
                  cell={row.cells[index] ?? null}
                  onPress={() =>
                    navigation.navigate('ScoreEntry', {
                      classId,
                      itemId: item.id,
                      focusedStudent: studentId,
                    })
                  }
                />
              ))}
            </RowGroup>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
};

export const StudentResultScreen = (props: ScreenProps<'StudentResult'>) => {
  const { classId, studentId } = props.route.params;

  return (
    <GradebookQueryScreen classId={classId}>
      {gradebook => {
        const row = gradebook.rows.find(({ student }) => student.id === studentId);
        return row && <StudentResultForm {...props} gradebook={gradebook} row={row} />;
      }}
    </GradebookQueryScreen>
  );
};

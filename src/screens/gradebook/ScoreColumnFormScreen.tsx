import Trash2 from 'lucide-react-native/icons/trash-2';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { GradebookQueryScreen } from '@/components/gradebook/GradebookQueryScreen';
import { Button, Card, FormTextField, Screen, ScrollContent, SelectField } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useClientId } from '@/hooks/forms/useClientId';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useRefreshGradebook } from '@/hooks/gradebook/useRefreshGradebook';
import type { ScreenProps } from '@/routes';
import {
  deleteScoreColumnMutation,
  saveScoreColumnMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { Gradebook } from '@/services/api/generated/types.gen';
import { zGradePart, zScoreColumnInput } from '@/services/api/generated/zod.gen';
import { askConfirmation } from '@/store/feedback';
import { findGradePartInTitle } from '@/utils/gradeParts';
import { fromNumberText, fromTrimmedText } from '@/utils/validation';

const DEFAULT_MAX_SCORE = 10;

const { shape } = zScoreColumnInput;
const formSchema = z.object({
  title: fromTrimmedText(shape.title),
  maxScore: fromNumberText(shape.maxScore),
  // Undefined in a new column until the teacher chooses one.
  part: shape.part.optional(),
});

type ScoreColumnFormProps = ScreenProps<'ScoreColumnForm'> & { gradebook: Gradebook };

const ScoreColumnForm = ({ navigation, route, gradebook }: ScoreColumnFormProps) => {
  const { t } = useTranslation(['gradebook', 'common']);
  const { orgId } = useMembership();
  const newColumnId = useClientId();
  const { classId, columnId = newColumnId } = route.params;
  const isNew = columnId === newColumnId;
  const path = { orgId, classId, columnId };
  const column = gradebook.items.find(item => item.id === columnId);
  const { form, showRefusal } = useValidatedForm(formSchema, {
    title: column?.title ?? '',
    maxScore: String(column?.maxScore ?? DEFAULT_MAX_SCORE),
    part: column?.part,
  });
  const [title, chosenPart] = useWatch({ control: form.control, name: ['title', 'part'] });
  const part =
    chosenPart ?? findGradePartInTitle(title) ?? gradebook.items.at(-1)?.part ?? 'beforeMidterm';
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const refreshGradebook = useRefreshGradebook(classId);

  const finishEditing = async () => {
    await refreshGradebook();
    allowLeave();
    if (!isNew) return navigation.goBack();
    const focusedStudent = gradebook.rows[0]?.student.id;
    navigation.replace('ScoreEntry', { classId, itemId: columnId, focusedStudent });
  };
  const save = useApiMutation({
    ...saveScoreColumnMutation(),
    showRefusal,
    onSuccess: finishEditing,
  });
  const deletion = useApiMutation({ ...deleteScoreColumnMutation(), onSuccess: finishEditing });

  const confirmDeletion = async () => {
    const isConfirmed = await askConfirmation({
      title: t('column.deleteTitle', { title: column?.title }),
      message: t('column.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ path });
  };

  return (
    <Screen
      variant="modal"
      title={isNew ? t('menu.addColumn') : t('column.edit')}
      subtitle={t('menu.addColumnHint')}
      footer={
        <Button
          fill
          label={isNew ? t('column.create') : t('common:save')}
          isBusy={save.isPending}
          onPress={form.handleSubmit(values => save.mutate({ path, body: { ...values, part } }))}
        />
      }
    >
      <ScrollContent>
        <Card>
          <FormTextField
            control={form.control}
            name="title"
            label={t('column.title')}
            placeholder={t('column.titlePlaceholder')}
          />
          <FormTextField
            control={form.control}
            name="maxScore"
            label={t('column.maxScore')}
            keyboardType="number-pad"
            selectTextOnFocus
          />
          <SelectField
            label={t('column.part')}
            options={zGradePart.options.map(value => ({
              value,
              label: t(`common:gradeParts.${value}`),
              description: `${gradebook.weights[value]}%`,
            }))}
            value={part}
            onChange={value => form.setValue('part', value, { shouldDirty: true })}
          />
        </Card>
        {!isNew && (
          <Button
            variant="danger"
            icon={Trash2}
            label={t('column.delete')}
            isBusy={deletion.isPending}
            onPress={confirmDeletion}
          />
        )}
      </ScrollContent>
    </Screen>
  );
};

export const ScoreColumnFormScreen = (props: ScreenProps<'ScoreColumnForm'>) => (
  <GradebookQueryScreen variant="modal" classId={props.route.params.classId}>
    {gradebook => <ScoreColumnForm {...props} gradebook={gradebook} />}
  </GradebookQueryScreen>
);

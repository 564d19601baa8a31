import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect } from 'react';
import { z } from 'zod';

import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import type { Refusal } from '@/services/api/errors';
import { saveTermResultMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { GradebookRow } from '@/services/api/generated/types.gen';
import { zResultFlag, zTermResultValues } from '@/services/api/generated/zod.gen';
import { showToast } from '@/store/feedback';
import { fromTrimmedText } from '@/utils/validation';

import { confirmOverwrite, type Conflict } from './confirmOverwrite';
import { useRefreshGradebook } from './useRefreshGradebook';
import { parseScore } from './useScoreEntryForm';

const optionalScoreText = z.string().transform(text => (text.trim() ? parseScore(text) : null));

const { shape } = zTermResultValues;
const formSchema = z.object({
  termScore: optionalScoreText.pipe(shape.termScore),
  flag: shape.flag,
  resitScore: optionalScoreText.pipe(shape.resitScore),
  aptitudeNote: fromTrimmedText(shape.aptitudeNote),
});

const buildFormValues = ({ termScore, mark, aptitudeNote }: GradebookRow) => ({
  termScore: String(termScore ?? ''),
  flag: mark.flag,
  resitScore: String(mark.resitScore ?? ''),
  aptitudeNote,
});

const describeFlag = (value: string) => {
  const flag = zResultFlag.safeParse(value).data;
  return flag ? t(`gradebook:flagNames.${flag}`) : t('gradebook:result.noFlag');
};

const listConflicts = ({ params }: Refusal): Conflict[] =>
  formSchema.keyof().options.flatMap(name => {
    const value = params[name];
    if (value === undefined) return [];
    const storedText = name === 'flag' ? describeFlag(value) : value;
    return { label: t(`gradebook:result.${name}`), storedText };
  });

/** The form's default values are what the teacher saw, so the server saves only the edits. */
export const useStudentResultForm = (classId: string, row: GradebookRow) => {
  const navigation = useNavigation();
  const path = { orgId: useMembership().orgId, classId, studentId: row.student.id };
  const { form, showRefusal } = useValidatedForm(formSchema, buildFormValues(row));
  const { reset, formState } = form;
  const { isDirty, defaultValues } = formState;
  const allowLeave = useDiscardGuard(isDirty);
  const refreshGradebook = useRefreshGradebook(classId);

  // A form that has not been edited follows the server.
  useEffect(() => {
    if (!isDirty) reset(buildFormValues(row));
  }, [isDirty, reset, row]);

  const save = useApiMutation({
    ...saveTermResultMutation(),
    showRefusal: (refusal, message): boolean => {
      void refreshGradebook();
      if (refusal.code !== 'gradebook_result_changed') return showRefusal(refusal, message);
      void offerOverwrite(refusal, message);
      return true;
    },
    onSuccess: async () => {
      await refreshGradebook();
      showToast({ kind: 'success', message: t('saved') });
      allowLeave();
      navigation.goBack();
    },
  });

  const submitValues = (replacesConflicts: boolean): Promise<unknown> =>
    form.handleSubmit(values => {
      const seen = formSchema.parse(defaultValues);
      save.mutate({ path, body: { ...values, seen, replacesConflicts } });
    })();

  const offerOverwrite = async (refusal: Refusal, message: string) => {
    if (await confirmOverwrite(message, listConflicts(refusal))) await submitValues(true);
  };

  return { form, submitForm: () => submitValues(false), isSaving: save.isPending };
};

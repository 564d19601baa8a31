import { useNavigation, StackActions } from '@react-navigation/native';
import { t } from 'i18next';
import { useState } from 'react';

import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { confirmOverwrite, type Conflict } from '@/hooks/gradebook/confirmOverwrite';
import type { ScreenProps } from '@/routes';
import { getErrorMessage, getRefusal, type Refusal } from '@/services/api/errors';
import { saveStudentAssessment } from '@/services/api/generated/sdk.gen';
import type { AssessmentValues } from '@/services/api/generated/types.gen';
import { zLearnerActivity, zRatingTopic } from '@/services/api/generated/zod.gen';
import { getActivityResultName, getRatingName } from '@/utils/assessments';

import { useRefreshAssessments } from './useRefreshAssessments';

interface Edit {
  /** The saved values when the first edit was made. The server saves only what differs. */
  seen: AssessmentValues;
  values: AssessmentValues;
}

interface SaveOptions {
  opensNext: boolean;
  replacesConflicts?: boolean;
}

const describeConflict = (name: string, value: string): Conflict => {
  const topic = zRatingTopic.safeParse(name).data;
  if (topic) {
    return {
      label: t(`reports:assessment.topics.${topic}`),
      storedText: value && t(`reports:assessment.ratings.${getRatingName(Number(value))}`),
    };
  }
  const activity = zLearnerActivity.safeParse(name).data;
  if (activity) {
    return {
      label: t(`reports:assessment.activityNames.${activity}`),
      storedText:
        value && t(`reports:assessment.ratings.${getActivityResultName(value === 'true')}`),
    };
  }
  return { label: t('reports:assessment.comment'), storedText: value };
};

const listConflicts = ({ params }: Refusal) =>
  Object.entries(params).map(([name, value]) => describeConflict(name, value));

export const useStudentAssessmentForm = (
  params: ScreenProps<'StudentAssessment'>['route']['params'],
  savedValues: AssessmentValues,
  nextStudentId: string | undefined
) => {
  const navigation = useNavigation();
  const path = { orgId: useMembership().orgId, ...params };
  const [edit, setEdit] = useState<Edit>();
  const { seen, values } = edit ?? { seen: savedValues, values: savedValues };
  const allowLeave = useDiscardGuard(!!edit);
  const refreshAssessments = useRefreshAssessments(params);

  const save = useApiMutation({
    mutationFn: ({ replacesConflicts }: SaveOptions) =>
      saveStudentAssessment({
        path,
        body: { ...values, seen, replacesConflicts },
        throwOnError: true,
      }),
    showRefusal: ({ code }) => code === 'report_assessment_changed',
    onError: (error, options): void => void offerOverwrite(error, options),
    onSuccess: async (_, { opensNext }) => {
      await refreshAssessments();
      allowLeave();
      if (!opensNext || !nextStudentId) return navigation.goBack();
      navigation.dispatch(
        StackActions.replace('StudentAssessment', { ...params, studentId: nextStudentId })
      );
    },
  });

  const offerOverwrite = async (error: unknown, options: SaveOptions) => {
    const refusal = getRefusal(error);
    if (refusal?.code !== 'report_assessment_changed') return;
    void refreshAssessments();
    const isConfirmed = await confirmOverwrite(getErrorMessage(error), listConflicts(refusal));
    if (isConfirmed) save.mutate({ ...options, replacesConflicts: true });
  };

  return {
    values,
    setValues: (newValues: AssessmentValues) => setEdit({ seen, values: newValues }),
    save,
  };
};

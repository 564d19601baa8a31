import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import type { Refusal } from '@/services/api/errors';
import {
  getStudentSubmissionQueryKey,
  gradeSubmissionMutation,
  returnSubmissionMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { AssignmentDetail, StudentSubmission } from '@/services/api/generated/types.gen';
import { playLightHaptic } from '@/utils/haptics';
import { parseTypedNumber } from '@/utils/text';

import type { GradeInput, GradingQueue } from './useGradingQueue';

interface FieldError {
  studentId: string;
  field: string;
  message: string;
}

const buildSavedInput = (submission: StudentSubmission | undefined): GradeInput => ({
  revision: submission?.revision ?? 0,
  scoreText: String(submission?.score ?? ''),
  comment: submission?.comment ?? '',
});

/** The score and comment of the queue's current student, and the two ways to save them. */
export const useGradeEditor = (
  assignment: AssignmentDetail,
  queue: GradingQueue,
  submission: StudentSubmission | undefined
) => {
  const { t } = useTranslation(['assignments', 'common']);
  const queryClient = useQueryClient();
  const { studentId } = queue;
  const path = { orgId: useMembership().orgId, assignmentId: assignment.id, studentId };
  const [fieldError, setFieldError] = useState<FieldError>();
  const input = queue.input ?? buildSavedInput(submission);
  const { revision, comment } = input;

  const behaviour = {
    showRefusal: ({ code, field }: Refusal, message: string) => {
      if (code === 'submission_changed') void queryClient.invalidateQueries();
      if (field) setFieldError({ studentId, field, message });
      // On a small phone the comment field can be out of view, so its error is also a toast.
      return field === 'score';
    },
    onSuccess: (saved: StudentSubmission) => {
      const savedPath = { ...path, studentId: saved.student.id };
      queryClient.setQueryData(getStudentSubmissionQueryKey({ path: savedPath }), saved);
      playLightHaptic();
      queue.finishStudent(saved.student.id);
    },
  };
  const grading = useApiMutation({ ...gradeSubmissionMutation(), ...behaviour });
  const returning = useApiMutation({ ...returnSubmissionMutation(), ...behaviour });

  const changeInput = (changes: Partial<GradeInput>) => {
    // Input before the work has loaded would start from a wrong revision and an empty comment.
    if (!submission) return;
    setFieldError(undefined);
    queue.setInput({ ...input, ...changes });
  };

  const saveGrade = () => {
    const score = parseTypedNumber(input.scoreText);
    if (Number.isSafeInteger(score))
      return grading.mutate({ path, body: { score, comment, revision } });
    const message = Number.isNaN(score)
      ? t('errors.score_out_of_range', { maxScore: assignment.maxScore })
      : t('common:validation.integer');
    setFieldError({ studentId, field: 'score', message });
  };

  return {
    input,
    changeInput,
    getError: (field: 'score' | 'comment') =>
      fieldError?.studentId === studentId && fieldError.field === field
        ? fieldError.message
        : undefined,
    /** The work or its score changed after the teacher began. The server refuses a save until they accept. */
    isOutdated: !!submission && revision !== submission.revision,
    acceptChange: () => changeInput({ revision: submission?.revision }),
    saveGrade,
    returnWork: () => returning.mutate({ path, body: { comment, revision } }),
    isGrading: grading.isPending,
    isReturning: returning.isPending,
  };
};

export type GradeEditor = ReturnType<typeof useGradeEditor>;

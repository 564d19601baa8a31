import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { showToast } from '@/store/feedback';

/** What the teacher has entered for one student, and the revision that they were looking at. */
export interface GradeInput {
  revision: number;
  scoreText: string;
  comment: string;
}

/** Moves through `queuedIds`, and keeps each student's unsaved input while another is shown. */
export const useGradingQueue = (
  queuedIds: string[],
  firstStudentId: string,
  isCircular: boolean
) => {
  const { t } = useTranslation('assignments');
  const navigation = useNavigation();
  const studentIds = queuedIds.includes(firstStudentId)
    ? queuedIds
    : [firstStudentId, ...queuedIds];
  const [studentId, setStudentId] = useState(firstStudentId);
  const [savedIds, setSavedIds] = useState<string[]>([]);
  const [inputs, setInputs] = useState<Record<string, GradeInput | undefined>>({});
  const unsavedIds = studentIds.filter(id => inputs[id]);
  const allowLeave = useDiscardGuard(unsavedIds.length > 0);

  const index = studentIds.indexOf(studentId);
  const laterIds = [
    ...studentIds.slice(index + 1),
    ...(isCircular ? studentIds.slice(0, index) : []),
  ];
  const nextStudentId =
    laterIds.find(id => !savedIds.includes(id)) ?? unsavedIds.find(id => id !== studentId);

  const setInput = (id: string, input: GradeInput | undefined) =>
    setInputs(current => ({ ...current, [id]: input }));

  /** A retried save can finish after the teacher has moved to another student. */
  const finishStudent = (savedId: string) => {
    setInput(savedId, undefined);
    setSavedIds(current => [...current, savedId]);
    if (savedId !== studentId) return;
    if (nextStudentId) return setStudentId(nextStudentId);
    showToast({ kind: 'success', message: t('grading.finished') });
    allowLeave();
    navigation.goBack();
  };

  return {
    studentIds,
    studentId,
    index,
    nextStudentId,
    showStudent: setStudentId,
    input: inputs[studentId],
    setInput: (input: GradeInput | undefined) => setInput(studentId, input),
    finishStudent,
  };
};

export type GradingQueue = ReturnType<typeof useGradingQueue>;

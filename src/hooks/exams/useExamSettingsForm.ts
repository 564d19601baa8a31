import { useEffect } from 'react';
import { z } from 'zod';

import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import type { ClassExamDetail, GradePart } from '@/services/api/generated/types.gen';
import { zClassExamSettings } from '@/services/api/generated/zod.gen';
import { findGradePartInTitle } from '@/utils/gradeParts';
import { fromNumberText, fromTrimmedText } from '@/utils/validation';

const { shape } = zClassExamSettings;

/** `gradePart` is undefined until the teacher chooses one, and follows `title` until then. */
export const resolveGradePart = (title: string, gradePart: GradePart | null | undefined) =>
  gradePart === undefined ? findGradePartInTitle(title) : gradePart;

const formSchema = z
  .object({
    ...shape,
    title: fromTrimmedText(shape.title),
    durationMinutes: fromNumberText(shape.durationMinutes),
    attemptLimit: fromNumberText(shape.attemptLimit.unwrap().unwrap()),
  })
  .transform(settings => ({
    ...settings,
    gradePart: resolveGradePart(settings.title, settings.gradePart),
  }));

const NEW_EXAM = {
  title: '',
  unit: '',
  instructions: '',
  opensAt: null,
  closesAt: null,
  durationMinutes: 30,
  attemptLimit: 1,
  shufflesQuestions: true,
  shufflesChoices: true,
  gradePart: undefined,
  releaseRule: 'afterClose',
} as const;

/** A student has started, so the duration and shuffling are read-only. */
export const hasFixedSettings = (exam: ClassExamDetail) =>
  !exam.allowedActions.includes('editDurationAndShuffling');

export const useExamSettingsForm = (exam?: ClassExamDetail) => {
  const settings = exam ? zClassExamSettings.parse(exam) : NEW_EXAM;
  const { form, showRefusal } = useValidatedForm(formSchema, {
    ...settings,
    durationMinutes: String(settings.durationMinutes),
    attemptLimit: String(settings.attemptLimit),
  });
  const { resetField } = form;

  // A student can start while the form is open. Unsaved edits to the fixed settings are then undone.
  useEffect(() => {
    if (!exam || !hasFixedSettings(exam)) return;
    resetField('durationMinutes', { defaultValue: String(exam.durationMinutes) });
    resetField('shufflesQuestions', { defaultValue: exam.shufflesQuestions });
    resetField('shufflesChoices', { defaultValue: exam.shufflesChoices });
  }, [exam, resetField]);

  return { form, showRefusal };
};

export type ExamSettingsForm = ReturnType<typeof useExamSettingsForm>['form'];

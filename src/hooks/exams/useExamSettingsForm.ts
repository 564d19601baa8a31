import { z } from 'zod';

import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import type { ClassExamDetail } from '@/services/api/generated/types.gen';
import { zClassExamSettings } from '@/services/api/generated/zod.gen';
import { fromNumberText, fromTrimmedText } from '@/utils/validation';

const { shape } = zClassExamSettings;
const formSchema = z.object({
  ...shape,
  title: fromTrimmedText(shape.title),
  durationMinutes: fromNumberText(shape.durationMinutes),
  attemptLimit: fromNumberText(shape.attemptLimit.unwrap().unwrap()),
});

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
  gradePart: null,
  releaseRule: 'afterClose',
} as const;

export const useExamSettingsForm = (exam?: ClassExamDetail) => {
  const settings = exam ? zClassExamSettings.parse(exam) : NEW_EXAM;
  return useValidatedForm(formSchema, {
    ...settings,
    durationMinutes: String(settings.durationMinutes),
    attemptLimit: String(settings.attemptLimit),
  });
};

export type ExamSettingsForm = ReturnType<typeof useExamSettingsForm>['form'];

import { useNavigation, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useClientId } from '@/hooks/forms/useClientId';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { createClass, updateClass } from '@/services/api/generated/sdk.gen';
import type { ClassDetail } from '@/services/api/generated/types.gen';
import { zClassCreate } from '@/services/api/generated/zod.gen';
import { suggestSubject } from '@/utils/subjectCodes';
import { parseTypedNumber } from '@/utils/text';
import { fromTrimmedText } from '@/utils/validation';

const optionalNumberText = z
  .string()
  .transform(text => (text.trim() ? parseTypedNumber(text) : null));

const { shape } = zClassCreate;
const formSchema = z.object({
  name: fromTrimmedText(shape.name),
  subject: fromTrimmedText(shape.subject),
  subjectCode: shape.subjectCode,
  level: shape.level,
  learningArea: shape.learningArea,
  credits: optionalNumberText.pipe(shape.credits.unwrap()),
  hours: optionalNumberText.pipe(shape.hours.unwrap()),
  termId: shape.termId,
  homeroomIds: z.array(z.string()),
});

/** Edits `schoolClass`, or creates one class for each chosen homeroom. */
export const useClassForm = (schoolClass: ClassDetail | undefined) => {
  const navigation = useNavigation();
  const { orgId } = useMembership();
  const id = useClientId();
  const { form, showRefusal } = useValidatedForm(formSchema, {
    name: schoolClass?.name ?? '',
    subject: schoolClass?.subject ?? '',
    subjectCode: schoolClass?.subjectCode ?? '',
    level: schoolClass?.level,
    learningArea: schoolClass?.learningArea,
    credits: String(schoolClass?.credits ?? ''),
    hours: String(schoolClass?.hours ?? ''),
    termId: null,
    homeroomIds: [],
  });
  const className = useWatch({ control: form.control, name: 'name' });

  // A new class's subject follows its name until the teacher has visited the subject field.
  useEffect(() => {
    const { isTouched, invalid } = form.getFieldState('subject');
    if (schoolClass || isTouched) return;
    form.setValue('subject', suggestSubject(className), { shouldValidate: invalid });
  }, [className, form, schoolClass]);

  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const saving = useApiMutation({
    mutationFn: (values: z.output<typeof formSchema>) =>
      schoolClass
        ? updateClass({
            path: { orgId, classId: schoolClass.id },
            body: values,
            throwOnError: true,
          })
        : createClass({ path: { orgId }, body: { id, ...values }, throwOnError: true }),
    showRefusal,
    onSuccess: (_, { homeroomIds }) => {
      allowLeave();
      if (schoolClass || homeroomIds.length > 1) navigation.goBack();
      else navigation.dispatch(StackActions.replace('ClassDetail', { classId: id }));
    },
  });

  return {
    form,
    isSaving: saving.isPending,
    saveClass: form.handleSubmit(values => saving.mutate(values)),
  };
};

export type ClassForm = ReturnType<typeof useClassForm>['form'];

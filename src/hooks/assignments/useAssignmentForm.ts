import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { linkListSchema } from '@/hooks/classes/linkListSchema';
import { useAttachments } from '@/hooks/files/useAttachments';
import { useClientId } from '@/hooks/forms/useClientId';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { createAssignment, updateAssignment } from '@/services/api/generated/sdk.gen';
import type { AssignmentDetail, AssignmentUpdate } from '@/services/api/generated/types.gen';
import { zAssignmentUpdate } from '@/services/api/generated/zod.gen';
import { toAttachment } from '@/services/attachmentUploads';
import { showToast } from '@/store/feedback';
import { fromNumberText, fromTrimmedText } from '@/utils/validation';

const DEFAULT_MAX_SCORE = 10;

const { shape } = zAssignmentUpdate;
const formSchema = z.object({
  title: fromTrimmedText(shape.title),
  unit: shape.unit,
  brief: shape.brief,
  links: linkListSchema,
  dueAt: shape.dueAt,
  maxScore: fromNumberText(shape.maxScore),
  gradePart: shape.gradePart,
  scheduledAt: shape.scheduledAt,
  otherClassIds: z.array(z.string()),
});

export interface AssignmentFormOptions {
  classId: string;
  /** The assignment that fills the form. It is edited, unless `isReuse` is set. */
  source?: AssignmentDetail;
  isReuse?: boolean;
}

const joinIds = (records: { id: string }[]) => records.map(({ id }) => id).join();

export const useAssignmentForm = ({ classId, source, isReuse }: AssignmentFormOptions) => {
  const { t } = useTranslation('assignments');
  const navigation = useNavigation();
  const { orgId } = useMembership();
  const id = useClientId();
  const edited = isReuse ? undefined : source;
  const sourceFiles = source?.files ?? [];
  const sourceLessons = source?.lessons.map(({ lesson }) => lesson) ?? [];
  const files = useAttachments(sourceFiles.map(toAttachment));
  const [lessons, setLessons] = useState(sourceLessons);
  const { form, showRefusal } = useValidatedForm(formSchema, {
    title: source?.title ?? '',
    unit: source?.unit ?? '',
    brief: source?.brief ?? '',
    links: source?.links ?? [],
    maxScore: String(source?.maxScore ?? DEFAULT_MAX_SCORE),
    gradePart: source?.gradePart ?? null,
    dueAt: edited?.dueAt,
    scheduledAt: edited?.scheduledAt ?? null,
    otherClassIds: edited?.copies.map(copy => copy.classId) ?? [],
  });
  const hasMaterialChanges =
    joinIds([...files.attachments, ...lessons]) !== joinIds([...sourceFiles, ...sourceLessons]);
  const allowLeave = useDiscardGuard(form.formState.isDirty || hasMaterialChanges);

  const saving = useApiMutation({
    mutationFn: (body: AssignmentUpdate) =>
      edited
        ? updateAssignment({ path: { orgId, assignmentId: edited.id }, body, throwOnError: true })
        : createAssignment({
            path: { orgId, classId },
            body: { ...body, id, sourceAssignmentId: source?.id },
            throwOnError: true,
          }),
    // The form is longer than the screen, so a refused field may be out of view: show the toast too.
    showRefusal: (refusal, message) => {
      showRefusal(refusal, message);
      return false;
    },
    onSuccess: ({ data: { postedAt, scheduledAt } }) => {
      if (!postedAt) {
        showToast({
          kind: 'success',
          message: t(scheduledAt ? 'form.scheduled' : 'form.draftSaved'),
        });
      } else if (!edited?.postedAt) {
        showToast({ kind: 'success', message: t('form.posted') });
      }
      allowLeave();
      navigation.goBack();
    },
  });

  const saveAssignment = (isDraft: boolean) =>
    form.handleSubmit(values =>
      saving.mutate({
        ...values,
        isDraft,
        fileIds: files.fileIds,
        lessonIds: lessons.map(lesson => lesson.id),
      })
    )();

  return { form, files, lessons, setLessons, edited, saving, saveAssignment };
};

export type AssignmentForm = ReturnType<typeof useAssignmentForm>['form'];

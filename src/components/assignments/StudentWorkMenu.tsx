import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Eraser from 'lucide-react-native/icons/eraser';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormDateTimeField, MoreMenu, Sheet } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import {
  clearSubmissionGradeMutation,
  extendDueTimeMutation,
  saveGradebookScoresMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { StudentSubmission } from '@/services/api/generated/types.gen';
import { zDueExtension } from '@/services/api/generated/zod.gen';
import { askConfirmation } from '@/store/feedback';

interface StudentWorkMenuProps {
  assignmentId: string;
  submission: StudentSubmission;
}

const ExtensionForm = ({
  assignmentId,
  submission,
  onDone,
}: StudentWorkMenuProps & { onDone: () => void }) => {
  const { t } = useTranslation(['assignments', 'common']);
  const path = { orgId: useMembership().orgId, assignmentId, studentId: submission.student.id };
  const { form, showRefusal } = useValidatedForm(zDueExtension, { dueAt: submission.dueAt });
  const extension = useApiMutation({ ...extendDueTimeMutation(), showRefusal, onSuccess: onDone });

  return (
    <>
      <FormDateTimeField
        control={form.control}
        name="dueAt"
        label={t('extension.dueAt')}
        hint={t('extension.hint', { name: submission.student.displayName })}
      />
      <Button
        label={t('common:save')}
        isBusy={extension.isPending}
        onPress={form.handleSubmit(body => extension.mutate({ path, body }))}
      />
      {submission.isExtended && (
        <Button
          variant="danger"
          label={t('extension.remove')}
          onPress={() => extension.mutate({ path, body: { dueAt: null } })}
        />
      )}
    </>
  );
};

export const StudentWorkMenu = ({
  classId,
  assignmentId,
  submission,
}: StudentWorkMenuProps & { classId: string }) => {
  const { t } = useTranslation('assignments');
  const navigation = useNavigation();
  const { orgId } = useMembership();
  const { student, revision, status } = submission;
  const [isExtending, setIsExtending] = useState(false);
  const clearing = useApiMutation(clearSubmissionGradeMutation());
  const excusal = useApiMutation(saveGradebookScoresMutation());
  const closeSheet = () => setIsExtending(false);

  const clearGrade = () =>
    clearing.mutate({ path: { orgId, assignmentId, studentId: student.id }, query: { revision } });

  const excuseStudent = () => {
    const seenCell = {
      state: status === 'submitted' ? 'unmarked' : 'missing',
      score: null,
    } as const;
    const change = { itemId: assignmentId, studentId: student.id, score: null, isExcused: true };
    excusal.mutate({ path: { orgId, classId }, body: { changes: [{ ...change, seenCell }] } });
  };

  const confirmClearing = async () => {
    const isConfirmed = await askConfirmation({
      title: t('grading.clearQuestion'),
      confirmLabel: t('grading.clear'),
      isDestructive: true,
    });
    if (isConfirmed) clearGrade();
  };

  return (
    <>
      <MoreMenu
        title={student.displayName}
        actions={[
          { label: t('extension.title'), icon: CalendarPlus, onPress: () => setIsExtending(true) },
          {
            label: t('questions.title'),
            icon: MessageCircle,
            onPress: () =>
              navigation.navigate('PrivateComments', { assignmentId, studentId: student.id }),
          },
          status !== 'graded' &&
            status !== 'excused' && {
              label: t('grading.excuse'),
              description: t('grading.excuseHint'),
              icon: CircleSlash,
              onPress: excuseStudent,
            },
          status === 'excused' && {
            label: t('grading.unexcuse'),
            icon: Eraser,
            onPress: clearGrade,
          },
          status === 'graded' && {
            label: t('grading.clear'),
            icon: Eraser,
            isDestructive: true,
            onPress: confirmClearing,
          },
        ]}
      />
      <Sheet title={t('extension.title')} isOpen={isExtending} onClose={closeSheet}>
        <ExtensionForm assignmentId={assignmentId} submission={submission} onDone={closeSheet} />
      </Sheet>
    </>
  );
};

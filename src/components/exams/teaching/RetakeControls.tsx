import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Text } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import {
  allowExamRetakeMutation,
  revokeExamRetakeMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { ClassExamDetail, ExamTaker } from '@/services/api/generated/types.gen';
import { askConfirmation } from '@/store/feedback';

/** Allows a retake, or revokes one that the student has not started. */
export const RetakeControls = ({ exam, taker }: { exam: ClassExamDetail; taker: ExamTaker }) => {
  const { t } = useTranslation('exams');
  const path = { orgId: useMembership().orgId, classExamId: exam.id, studentId: taker.student.id };
  const retake = useApiMutation(allowExamRetakeMutation());
  const revocation = useApiMutation(revokeExamRetakeMutation());

  const confirmRevocation = async () => {
    const canTriggerRelease =
      exam.releaseRule === 'afterClose' && exam.phase === 'closed' && !exam.isReleased;
    const isConfirmed = await askConfirmation({
      title: t('teacher.revokeRetake.title', { name: taker.student.displayName }),
      message: t(`teacher.revokeRetake.${canTriggerRelease ? 'releaseMessage' : 'message'}`),
      confirmLabel: t('teacher.revokeRetake.confirm'),
      cancelLabel: t('teacher.revokeRetake.keep'),
      isDestructive: true,
    });
    if (isConfirmed) revocation.mutate({ path });
  };

  if (taker.hasUnusedRetake) {
    return (
      <>
        <Banner tone="green" icon={CircleCheck} title={t('teacher.retakeAllowed')} />
        <Button
          variant="secondary"
          icon={Undo2}
          label={t('teacher.revokeRetake.action')}
          isBusy={revocation.isPending}
          onPress={confirmRevocation}
        />
      </>
    );
  }
  return (
    taker.canAllowRetake && (
      <>
        <Button
          variant="secondary"
          icon={RotateCcw}
          label={t('teacher.allowRetake')}
          isBusy={retake.isPending}
          onPress={() => retake.mutate({ path })}
        />
        <Text variant="secondary">
          {exam.isReleased ? t('teacher.retakeAfterRelease') : t('teacher.retakeHint')}
        </Text>
      </>
    )
  );
};

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import {
  deleteClassExamMutation,
  releaseExamResultsMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { ClassExamDetail } from '@/services/api/generated/types.gen';
import { shareWorkbook } from '@/services/fileTransfers';
import { askConfirmation, showToast } from '@/store/feedback';
import { formatClassName } from '@/utils/classNames';

export const useClassExamActions = (exam: ClassExamDetail) => {
  const { t } = useTranslation(['exams', 'common']);
  const navigation = useNavigation();
  const adapters = useAdapters();
  const { userId, orgId } = useMembership();
  const path = { orgId, classExamId: exam.id };

  const release = useApiMutation({
    ...releaseExamResultsMutation(),
    onSuccess: () => showToast({ kind: 'success', message: t('schedule.resultsReleased') }),
  });
  const remove = useApiMutation({
    ...deleteClassExamMutation(),
    onSuccess: () => navigation.goBack(),
  });
  const share = useApiMutation({
    invalidatesQueries: false,
    mutationFn: () =>
      shareWorkbook(adapters, userId, {
        url: `/orgs/${orgId}/class-exams/${exam.id}/export`,
        name: `${exam.title} ${formatClassName(exam)}`,
      }),
  });

  const confirmRelease = async () => {
    const isConfirmed = await askConfirmation({
      title: t('teacher.releaseTitle'),
      message: t('teacher.releaseMessage'),
      confirmLabel: t('teacher.release'),
    });
    if (isConfirmed) release.mutate({ path });
  };

  const confirmDelete = async () => {
    const isConfirmed = await askConfirmation({
      title: t('teacher.deleteTitle'),
      message: t('teacher.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) remove.mutate({ path });
  };

  return {
    confirmRelease,
    confirmDelete,
    exportResults: () => share.mutate(),
    isExporting: share.isPending,
    openSettings: () => navigation.navigate('ClassExamEdit', { classExamId: exam.id }),
  };
};

import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { MoreMenu } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { deleteAssignmentMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { AssignmentDetail } from '@/services/api/generated/types.gen';
import { askConfirmation } from '@/store/feedback';

export const AssignmentMenu = ({ assignment }: { assignment: AssignmentDetail }) => {
  const { t } = useTranslation(['assignments', 'common']);
  const navigation = useNavigation();
  const { orgId } = useMembership();
  const { id: assignmentId, classId, title, progress } = assignment;
  const deletion = useApiMutation({
    ...deleteAssignmentMutation(),
    onSuccess: () => navigation.goBack(),
  });
  const workCount = progress ? progress.studentCount - progress.unsubmittedCount : 0;

  const confirmDeletion = async () => {
    const isConfirmed = await askConfirmation({
      title: t('deleteQuestion', { title }),
      message: workCount > 0 ? t('deleteEffect', { count: workCount }) : undefined,
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ path: { orgId, assignmentId } });
  };

  return (
    <MoreMenu
      title={title}
      actions={[
        {
          label: t('common:edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('AssignmentForm', { classId, assignmentId }),
        },
        { label: t('common:delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
      ]}
    />
  );
};

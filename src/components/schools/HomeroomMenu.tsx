import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { MoreMenu } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { deleteHomeroomMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { HomeroomDetail } from '@/services/api/generated/types.gen';
import { askConfirmation } from '@/store/feedback';
import { formatLevelAndRoom } from '@/utils/classNames';

export const HomeroomMenu = ({ homeroom }: { homeroom: HomeroomDetail }) => {
  const { t } = useTranslation(['schools', 'common']);
  const navigation = useNavigation();
  const { orgId } = useMembership();
  const name = formatLevelAndRoom(homeroom);
  const homeroomId = homeroom.id;
  const deletion = useApiMutation({
    ...deleteHomeroomMutation(),
    onSuccess: () => navigation.goBack(),
  });

  const deleteHomeroom = async () => {
    const isConfirmed = await askConfirmation({
      title: t('homerooms.deleteTitle', { name }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ path: { orgId, homeroomId } });
  };

  return (
    <MoreMenu
      title={name}
      actions={[
        {
          label: t('student.add'),
          icon: UserPlus,
          onPress: () => navigation.navigate('SchoolStudentForm', { homeroomId }),
        },
        {
          label: t('roster.title'),
          icon: FileSpreadsheet,
          onPress: () => navigation.navigate('RosterImport', { homeroomId }),
        },
        {
          label: t('homerooms.edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('HomeroomForm', { homeroom }),
        },
        homeroom.allowedActions.includes('delete') && {
          label: t('homerooms.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: deleteHomeroom,
        },
      ]}
    />
  );
};

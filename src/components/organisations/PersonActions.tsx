import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, IconTile, ListRow, OptionSheet, RowGroup } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import {
  changeMemberRoleMutation,
  deleteSchoolLoginMutation,
  removeOrganisationMemberMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { DirectoryAction, DirectoryDetail, Role } from '@/services/api/generated/types.gen';
import { askConfirmation } from '@/store/feedback';

import { useRoleOptions } from './useRoleOptions';

/** What an admin can do with one person. */
export const PersonActions = ({ person }: { person: DirectoryDetail }) => {
  const { t } = useTranslation(['organisations', 'common', 'schools']);
  const navigation = useNavigation();
  const { orgId, userId } = useMembership();
  const roleOptions = useRoleOptions(person.assignableRoles);
  const [isRoleSheetOpen, setIsRoleSheetOpen] = useState(false);
  const path = { orgId, userId: person.id };
  const name = person.displayName;
  const onSuccess = () => navigation.goBack();
  const roleChange = useApiMutation({
    ...changeMemberRoleMutation(),
    // An admin who steps down can no longer read this screen, or the list below it.
    onSuccess: () => person.id === userId && navigation.navigate('Tabs', undefined, { pop: true }),
  });
  const removal = useApiMutation({ ...removeOrganisationMemberMutation(), onSuccess });
  const deletion = useApiMutation({ ...deleteSchoolLoginMutation(), onSuccess });
  const isAllowed = (action: DirectoryAction) => person.allowedActions.includes(action);

  const changeRole = async (role: Role) => {
    if (role === person.role) return;
    const isConfirmed = await askConfirmation({
      title: t('person.roleTitle', { name, role: t(`common:roles.${role}`) }),
      message: t(`roleDescriptions.${role}`),
      confirmLabel: t('person.changeRole'),
    });
    if (isConfirmed) roleChange.mutate({ path, body: { role } });
  };

  const endMembership = async (action: 'remove' | 'deleteLogin') => {
    const isConfirmed = await askConfirmation({
      title: t(`person.${action}.title`, { name }),
      message: t(`person.${action}.message`),
      confirmLabel: t(`person.${action}.action`),
      isDestructive: true,
    });
    if (isConfirmed) (action === 'remove' ? removal : deletion).mutate({ path });
  };

  if (person.role === 'admin' && !isAllowed('changeRole')) {
    return (
      <Banner
        tone="purple"
        icon={Shield}
        title={t('lastAdmin.title')}
        message={t('lastAdmin.message')}
      />
    );
  }
  if (!isAllowed('changeRole') && !isAllowed('editStudent') && !isAllowed('restore')) return null;

  return (
    <>
      <RowGroup>
        {isAllowed('editStudent') && (
          <ListRow
            title={t('schools:student.edit')}
            subtitle={t('schools:student.editDescription')}
            leading={<IconTile icon={Pencil} tone="blue" size={36} />}
            onPress={() => navigation.navigate('SchoolStudentForm', { student: person })}
          />
        )}
        {isAllowed('restore') && (
          <ListRow
            title={t('schools:student.restore')}
            subtitle={t('schools:student.restoreDescription')}
            leading={<IconTile icon={UserCheck} tone="green" size={36} />}
            onPress={() => navigation.navigate('SchoolStudentForm', { student: person })}
          />
        )}
        {isAllowed('changeRole') && (
          <ListRow
            title={t('person.changeRole')}
            subtitle={t(`common:roles.${person.role}`)}
            leading={<IconTile icon={Shield} tone="purple" size={36} />}
            onPress={() => setIsRoleSheetOpen(true)}
          />
        )}
        {isAllowed('remove') && (
          <ListRow
            title={t('person.remove.action')}
            titleColor="red"
            leading={<IconTile icon={UserMinus} tone="red" size={36} />}
            onPress={() => endMembership('remove')}
          />
        )}
        {isAllowed('deleteLogin') && (
          <ListRow
            title={t('person.deleteLogin.action')}
            titleColor="red"
            leading={<IconTile icon={Trash} tone="red" size={36} />}
            onPress={() => endMembership('deleteLogin')}
          />
        )}
      </RowGroup>
      <OptionSheet
        title={t('person.changeRole')}
        isOpen={isRoleSheetOpen}
        onClose={() => setIsRoleSheetOpen(false)}
        options={roleOptions}
        value={person.role}
        onChange={changeRole}
      />
    </>
  );
};

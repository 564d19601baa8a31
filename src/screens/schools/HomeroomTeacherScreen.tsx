import { useTranslation } from 'react-i18next';

import { MemberPicker } from '@/components/organisations/MemberPicker';
import { Button, Screen } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import type { ScreenProps } from '@/routes';
import { saveHomeroomMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { formatLevelAndRoom } from '@/utils/classNames';

export const HomeroomTeacherScreen = ({ navigation, route }: ScreenProps<'HomeroomTeacher'>) => {
  const { t } = useTranslation('schools');
  const { orgId } = useMembership();
  const { id, level, roomNumber, teacher } = route.params.homeroom;
  const saving = useApiMutation({
    ...saveHomeroomMutation(),
    onSuccess: () => navigation.goBack(),
  });
  const selectedId = saving.isPending ? saving.variables.body.teacherId : teacher?.id;

  const assignTeacher = (teacherId: string | null) => {
    if (saving.isPending) return;
    saving.mutate({ path: { orgId, homeroomId: id }, body: { level, roomNumber, teacherId } });
  };

  return (
    <Screen
      variant="modal"
      title={t('homerooms.teacherOf', { name: formatLevelAndRoom({ level, roomNumber }) })}
      footer={
        teacher && (
          <Button
            fill
            variant="secondary"
            label={t('homerooms.unassign')}
            onPress={() => assignTeacher(null)}
          />
        )
      }
    >
      <MemberPicker
        isSingleChoice
        roles={['teacher', 'admin']}
        selectedIds={selectedId ? [selectedId] : []}
        onToggle={member => assignTeacher(member.id)}
      />
    </Screen>
  );
};

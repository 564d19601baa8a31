import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Sheet } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import {
  deleteLessonAssignmentMutation,
  updateLessonAssignmentMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { LessonAssignmentDetail } from '@/services/api/generated/types.gen';
import { askConfirmation } from '@/store/feedback';

import { LessonScheduleFields, type LessonSchedule } from './LessonScheduleFields';

export const LessonAssignmentActions = ({ assignment }: { assignment: LessonAssignmentDetail }) => {
  const { t } = useTranslation(['content', 'common']);
  const navigation = useNavigation();
  const path = { orgId: useMembership().orgId, lessonAssignmentId: assignment.id };
  const [isEditing, setIsEditing] = useState(false);
  const [schedule, setSchedule] = useState<LessonSchedule>({
    unit: assignment.unit,
    dueAt: assignment.dueAt,
  });
  const hasChanges = schedule.unit !== assignment.unit || schedule.dueAt !== assignment.dueAt;
  const update = useApiMutation({
    ...updateLessonAssignmentMutation(),
    onSuccess: () => setIsEditing(false),
  });
  const deletion = useApiMutation({
    ...deleteLessonAssignmentMutation(),
    onSuccess: () => navigation.goBack(),
  });

  const startEditing = () => {
    setSchedule({ unit: assignment.unit, dueAt: assignment.dueAt });
    setIsEditing(true);
  };
  const confirmDeletion = async () => {
    const isConfirmed = await askConfirmation({
      title: t('tracker.removeTitle'),
      message: t('tracker.removeMessage'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ path });
  };

  return (
    <>
      <IconButton icon={Pencil} label={t('common:edit')} onPress={startEditing} />
      <IconButton icon={Trash} label={t('common:remove')} onPress={confirmDeletion} />
      <Sheet
        title={t('tracker.edit')}
        isOpen={isEditing}
        hasUnsavedChanges={hasChanges}
        onClose={() => setIsEditing(false)}
      >
        <LessonScheduleFields value={schedule} onChange={setSchedule} />
        <Button
          label={t('common:save')}
          isBusy={update.isPending}
          onPress={() => update.mutate({ path, body: schedule })}
        />
      </Sheet>
    </>
  );
};

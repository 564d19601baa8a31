import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { remindUnsubmittedStudentsMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/store/feedback';

export const RemindButton = ({ assignment }: { assignment: { id: string; title: string } }) => {
  const { t } = useTranslation('assignments');
  const { orgId } = useMembership();
  const reminder = useApiMutation({
    ...remindUnsubmittedStudentsMutation(),
    invalidatesQueries: false,
    onSuccess: ({ remindedCount }) =>
      showToast({ kind: 'success', message: t('reminded', { count: remindedCount }) }),
  });

  return (
    <Button
      variant="link"
      isCompact
      icon={BellRing}
      label={t('remind')}
      accessibilityLabel={t('remindAbout', { title: assignment.title })}
      isBusy={reminder.isPending}
      onPress={() => reminder.mutate({ path: { orgId, assignmentId: assignment.id } })}
    />
  );
};

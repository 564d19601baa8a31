import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MemberPicker } from '@/components/organisations/MemberPicker';
import {
  Button,
  Card,
  FormDateTimeField,
  FormTextField,
  IconButton,
  Screen,
  SectionHeader,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import {
  cancelMeetingMutation,
  saveMeetingMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { MeetingDraft } from '@/services/api/generated/types.gen';
import { zMeetingDraft } from '@/services/api/generated/zod.gen';
import { askConfirmation } from '@/store/feedback';
import { toggleItem } from '@/utils/collections';
import { fromTrimmedText } from '@/utils/validation';

const formSchema = z.object({
  ...zMeetingDraft.shape,
  title: fromTrimmedText(zMeetingDraft.shape.title),
});

interface MeetingFormProps {
  meetingId: string;
  initialValues: MeetingDraft;
  isNew: boolean;
}

export const MeetingForm = ({ meetingId, initialValues, isNew }: MeetingFormProps) => {
  const { t } = useTranslation(['meetings', 'common']);
  const navigation = useNavigation();
  const { orgId, userId } = useMembership();
  const path = { orgId, meetingId };
  const { form, showRefusal } = useValidatedForm(formSchema, initialValues);
  const { field: invitees } = useController({ control: form.control, name: 'inviteeIds' });
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const closeForm = () => {
    allowLeave();
    navigation.goBack();
  };
  const save = useApiMutation({ ...saveMeetingMutation(), showRefusal, onSuccess: closeForm });
  const cancellation = useApiMutation({ ...cancelMeetingMutation(), onSuccess: closeForm });

  const confirmCancellation = async () => {
    const isConfirmed = await askConfirmation({
      title: t('cancel.title'),
      message: t('cancel.message'),
      confirmLabel: t('cancel.action'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate({ path });
  };

  return (
    <Screen
      variant="modal"
      title={isNew ? t('create') : t('edit')}
      actions={
        !isNew && (
          <IconButton
            icon={Trash}
            color="red"
            label={t('cancel.action')}
            onPress={confirmCancellation}
          />
        )
      }
      footer={
        <Button
          fill
          label={t('common:save')}
          isBusy={save.isPending}
          onPress={form.handleSubmit(body => save.mutate({ path, body }))}
        />
      }
    >
      <MemberPicker
        selectedIds={invitees.value}
        lockedIds={[userId]}
        onToggle={member => invitees.onChange(toggleItem(invitees.value, member.id))}
        header={
          <>
            <Card>
              <FormTextField control={form.control} name="title" label={t('form.title')} />
              <FormDateTimeField control={form.control} name="startAt" label={t('form.startAt')} />
            </Card>
            <SectionHeader title={t('form.invitees', { total: invitees.value.length })} />
          </>
        }
      />
    </Screen>
  );
};

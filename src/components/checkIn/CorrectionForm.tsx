import { useTranslation } from 'react-i18next';

import { Button, Card, FormDateTimeField, FormTextField, Text } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { requestCheckInCorrectionMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { CheckInSessionDetail } from '@/services/api/generated/types.gen';
import { zCorrectionCreate } from '@/services/api/generated/zod.gen';
import { fromTrimmedText } from '@/utils/validation';

const formSchema = zCorrectionCreate.extend({
  reason: fromTrimmedText(zCorrectionCreate.shape.reason),
});

export const CorrectionForm = ({ session }: { session: CheckInSessionDetail }) => {
  const { t } = useTranslation('checkIn');
  const { orgId } = useMembership();
  const { form, showRefusal } = useValidatedForm(formSchema, {
    endAt: session.endAt ?? session.lastSeenAt,
    reason: '',
  });
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const request = useApiMutation({
    ...requestCheckInCorrectionMutation(),
    showRefusal,
    onSuccess: allowLeave,
  });
  const submitForm = form.handleSubmit(body =>
    request.mutate({ path: { orgId, sessionId: session.id }, body })
  );

  return (
    <Card>
      <Text variant="header">{t('correction.heading')}</Text>
      <FormDateTimeField control={form.control} name="endAt" label={t('correction.endAt')} />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('correction.reason')}
        multiline
      />
      <Button label={t('correction.send')} isBusy={request.isPending} onPress={submitForm} />
    </Card>
  );
};

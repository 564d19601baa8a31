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

export const useCorrectionForm = (session: CheckInSessionDetail) => {
  const path = { orgId: useMembership().orgId, sessionId: session.id };
  const { form, showRefusal } = useValidatedForm(formSchema, {
    endAt: session.endAt ?? session.lastSeenAt,
    reason: '',
  });
  useDiscardGuard(form.formState.isDirty);
  const request = useApiMutation({
    ...requestCheckInCorrectionMutation(),
    showRefusal,
    onSuccess: (_session, { body }) => form.reset(body),
  });

  return {
    control: form.control,
    isPending: request.isPending,
    submitForm: form.handleSubmit(body => request.mutate({ path, body })),
  };
};

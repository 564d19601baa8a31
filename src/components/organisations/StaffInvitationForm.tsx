import { t as translate } from 'i18next';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Card, FormSelectField, FormTextField } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useOrganisationSettingsQuery } from '@/hooks/organisations/useAdministrationQueries';
import { createStaffInvitationsMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { zStaffInvitationCreate } from '@/services/api/generated/zod.gen';
import { showToast } from '@/store/feedback';
import { joinDetails } from '@/utils/text';

import { useRoleOptions } from './useRoleOptions';

const { shape } = zStaffInvitationCreate;

const parseAddresses = (text: string, context: z.RefinementCtx) => {
  const addresses = text.split(/[\s,;]+/).filter(Boolean);
  const address = addresses.find(candidate => !shape.emails.element.safeParse(candidate).success);
  if (address) context.addIssue(translate('organisations:invitations.invalidAddress', { address }));
  return addresses;
};

const formSchema = z.object({
  emails: z.string().transform(parseAddresses).pipe(shape.emails),
  role: shape.role,
});

export const StaffInvitationForm = () => {
  const { t } = useTranslation('organisations');
  const { orgId, organisation } = useMembership();
  const roleOptions = useRoleOptions(useOrganisationSettingsQuery().data?.assignableRoles ?? []);
  const { form, showRefusal } = useValidatedForm(formSchema, {
    emails: '',
    role: organisation.type === 'school' ? 'teacher' : 'member',
  });
  useDiscardGuard(!!form.formState.dirtyFields.emails);
  const invitation = useApiMutation({
    ...createStaffInvitationsMutation(),
    showRefusal,
    onSuccess: ({ sentCount, existingMemberCount }, { body }) => {
      form.reset({ emails: '', role: body.role });
      const message = joinDetails(
        t('invitations.sent', { count: sentCount }),
        existingMemberCount > 0 && t('invitations.skipped', { count: existingMemberCount })
      );
      showToast({ message });
    },
  });

  return (
    <Card>
      <FormTextField
        control={form.control}
        name="emails"
        label={t('invitations.addresses')}
        hint={t('invitations.addressesHint')}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="email-address"
      />
      <FormSelectField
        control={form.control}
        name="role"
        label={t('invitations.role')}
        options={roleOptions}
      />
      <Button
        icon={Send}
        label={t('invitations.send')}
        isBusy={invitation.isPending}
        onPress={form.handleSubmit(body => invitation.mutate({ path: { orgId }, body }))}
      />
    </Card>
  );
};

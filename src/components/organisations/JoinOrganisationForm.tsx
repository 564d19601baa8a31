import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { joinOrganisationMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { JoinedOrganisation } from '@/services/api/generated/types.gen';
import { zOrganisationJoin } from '@/services/api/generated/zod.gen';

export interface OrganisationFormProps {
  onSuccess: (organisation: JoinedOrganisation) => void;
}

export const JoinOrganisationForm = ({ onSuccess }: OrganisationFormProps) => {
  const { t } = useTranslation('organisations');
  const { form, showRefusal } = useValidatedForm(zOrganisationJoin, { inviteCode: '' });
  const join = useApiMutation({ ...joinOrganisationMutation(), showRefusal, onSuccess });

  return (
    <>
      <FormTextField
        control={form.control}
        name="inviteCode"
        label={t('inviteCode')}
        hint={t('join.hint')}
        icon={KeyRound}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button
        label={t('join.action')}
        isBusy={join.isPending}
        onPress={form.handleSubmit(body => join.mutate({ body }))}
      />
    </>
  );
};

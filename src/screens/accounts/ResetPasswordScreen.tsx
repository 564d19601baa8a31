import { useTranslation } from 'react-i18next';

import { NEW_PASSWORD_INPUT_PROPS } from '@/components/accounts/inputProps';
import { WelcomeLayout } from '@/components/accounts/WelcomeLayout';
import { Button, FormTextField } from '@/components/ui';
import { useStartSession } from '@/hooks/accounts/useStartSession';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import type { ScreenProps } from '@/routes';
import { resetPassword } from '@/services/api/generated/sdk.gen';
import { zPasswordResetConfirmation } from '@/services/api/generated/zod.gen';

const formSchema = zPasswordResetConfirmation.pick({ password: true });

export const ResetPasswordScreen = ({ route }: ScreenProps<'ResetPassword'>) => {
  const { t } = useTranslation('accounts');
  const { form, showRefusal } = useValidatedForm(formSchema, { password: '' });
  const session = useStartSession<{ password: string }>(
    values => resetPassword({ body: { ...values, token: route.params?.token ?? '' } }),
    showRefusal
  );
  const submitForm = form.handleSubmit(values => session.mutate(values));

  return (
    <WelcomeLayout title={t('reset.title')} subtitle={t('reset.subtitle')} hasBackButton>
      <FormTextField
        control={form.control}
        name="password"
        label={t('newPassword')}
        hint={t('passwordHint')}
        {...NEW_PASSWORD_INPUT_PROPS}
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('reset.action')} isBusy={session.isPending} onPress={submitForm} />
    </WelcomeLayout>
  );
};

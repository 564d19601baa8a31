import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EMAIL_INPUT_PROPS } from '@/components/accounts/inputProps';
import { WelcomeLayout } from '@/components/accounts/WelcomeLayout';
import { Banner, Button, FormTextField } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import type { ScreenProps } from '@/routes';
import { requestPasswordResetMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { zPasswordResetRequest } from '@/services/api/generated/zod.gen';
import { fromTrimmedText } from '@/utils/validation';

const formSchema = z.object({ email: fromTrimmedText(zPasswordResetRequest.shape.email) });

export const ForgotPasswordScreen = ({ route }: ScreenProps<'ForgotPassword'>) => {
  const { t } = useTranslation('accounts');
  const { form, showRefusal } = useValidatedForm(formSchema, { email: route.params?.email ?? '' });
  const request = useApiMutation({ ...requestPasswordResetMutation(), showRefusal });
  const submitForm = form.handleSubmit(body => request.mutate({ body }));

  return (
    <WelcomeLayout title={t('forgot.title')} subtitle={t('forgot.subtitle')} hasBackButton>
      <FormTextField
        control={form.control}
        name="email"
        label={t('email')}
        {...EMAIL_INPUT_PROPS}
        onSubmitEditing={() => submitForm()}
      />
      {request.isSuccess && (
        <Banner
          tone="green"
          icon={MailCheck}
          title={t('forgot.sentTitle')}
          message={t('forgot.sentMessage')}
        />
      )}
      <Button label={t('forgot.action')} isBusy={request.isPending} onPress={submitForm} />
    </WelcomeLayout>
  );
};

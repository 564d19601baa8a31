import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FieldAction, FormTextField } from '@/components/ui';
import { useStartSession } from '@/hooks/accounts/useStartSession';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { signIn } from '@/services/api/generated/sdk.gen';
import { zLoginRequest } from '@/services/api/generated/zod.gen';
import { fromTrimmedText } from '@/utils/validation';

import { EMAIL_INPUT_PROPS, NEXT_KEY_PROPS, PASSWORD_INPUT_PROPS } from './inputProps';

const { email, password } = zLoginRequest.shape;
const formSchema = z.object({ email: fromTrimmedText(email), password });

export const EmailSignInForm = () => {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const { form, showRefusal } = useValidatedForm(formSchema, { email: '', password: '' });
  const session = useStartSession<z.output<typeof formSchema>>(
    body => signIn({ body }),
    showRefusal
  );
  const submitForm = form.handleSubmit(values => session.mutate(values));

  const forgotPasswordLink = (
    <FieldAction
      label={t('signIn.forgotPassword')}
      onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
    />
  );

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label={t('email')}
        {...EMAIL_INPUT_PROPS}
        {...NEXT_KEY_PROPS}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('password')}
        labelAction={forgotPasswordLink}
        {...PASSWORD_INPUT_PROPS}
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('signIn.action')} isBusy={session.isPending} onPress={submitForm} />
    </>
  );
};

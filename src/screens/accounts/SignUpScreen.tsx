import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  EMAIL_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
  NEXT_KEY_PROPS,
} from '@/components/accounts/inputProps';
import { WelcomeLayout } from '@/components/accounts/WelcomeLayout';
import { Button, FormTextField } from '@/components/ui';
import { useStartSession } from '@/hooks/accounts/useStartSession';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { signUp } from '@/services/api/generated/sdk.gen';
import { zSignUpRequest } from '@/services/api/generated/zod.gen';
import { usePreferences } from '@/store/preferences';
import { fromTrimmedText } from '@/utils/validation';

const { displayName, email, password } = zSignUpRequest.shape;
const formSchema = z.object({
  displayName: fromTrimmedText(displayName),
  email: fromTrimmedText(email),
  password,
});

export const SignUpScreen = () => {
  const { t } = useTranslation('accounts');
  const language = usePreferences(preferences => preferences.language);
  const { form, showRefusal } = useValidatedForm(formSchema, {
    displayName: '',
    email: '',
    password: '',
  });
  const session = useStartSession<z.output<typeof formSchema>>(
    values => signUp({ body: { ...values, language } }),
    showRefusal
  );
  const submitForm = form.handleSubmit(values => session.mutate(values));

  return (
    <WelcomeLayout title={t('signUp.title')} subtitle={t('signUp.subtitle')} hasBackButton>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('name')}
        icon={User}
        autoComplete="name"
        {...NEXT_KEY_PROPS}
        onSubmitEditing={() => form.setFocus('email')}
      />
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
        hint={t('passwordHint')}
        {...NEW_PASSWORD_INPUT_PROPS}
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('signUp.submit')} isBusy={session.isPending} onPress={submitForm} />
    </WelcomeLayout>
  );
};

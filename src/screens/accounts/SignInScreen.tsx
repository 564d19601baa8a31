import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS } from '@/components/accounts/inputProps';
import { WelcomeLayout } from '@/components/accounts/WelcomeLayout';
import { Button, FormTextField, Row, Text } from '@/components/ui';
import { useStartSession } from '@/hooks/accounts/useStartSession';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import type { ScreenProps } from '@/routes';
import { signIn } from '@/services/api/generated/sdk.gen';
import { zLoginRequest } from '@/services/api/generated/zod.gen';
import { fromTrimmedText } from '@/utils/validation';

const { email, password } = zLoginRequest.shape;
const formSchema = z.object({ email: fromTrimmedText(email), password });

export const SignInScreen = ({ navigation }: ScreenProps<'SignIn'>) => {
  const { t } = useTranslation('accounts');
  const { form, showRefusal } = useValidatedForm(formSchema, { email: '', password: '' });
  const session = useStartSession<z.output<typeof formSchema>>(
    body => signIn({ body }),
    showRefusal
  );
  const submit = form.handleSubmit(values => session.mutate(values));

  const signUpLink = (
    <Row justify="center" gap="none" wrap>
      <Text color="mutedText">{t('signIn.noAccount')}</Text>
      <Button
        variant="link"
        label={t('signUp.action')}
        onPress={() => navigation.navigate('SignUp')}
      />
    </Row>
  );

  return (
    <WelcomeLayout title={t('appName')} subtitle={t('tagline')} link={signUpLink}>
      <FormTextField
        control={form.control}
        name="email"
        label={t('email')}
        {...EMAIL_INPUT_PROPS}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('password')}
        {...PASSWORD_INPUT_PROPS}
        onSubmitEditing={() => submit()}
      />
      <Button label={t('signIn.action')} isBusy={session.isPending} onPress={submit} />
      <Button
        variant="link"
        isCompact
        label={t('signIn.forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
    </WelcomeLayout>
  );
};

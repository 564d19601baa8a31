import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailSignInForm } from '@/components/accounts/EmailSignInForm';
import { StudentSignInForm } from '@/components/accounts/StudentSignInForm';
import { WelcomeLayout } from '@/components/accounts/WelcomeLayout';
import { Banner, Button, Row, Tabs, Text } from '@/components/ui';
import type { ScreenProps } from '@/routes';
import { usePendingLink } from '@/store/pendingLink';
import { useLastSchoolCode } from '@/store/schoolCode';

const METHODS = ['email', 'studentCode'] as const;

export const SignInScreen = ({ navigation }: ScreenProps<'SignIn'>) => {
  const { t } = useTranslation('accounts');
  const hasInvitation = usePendingLink(({ path }) => !!path?.startsWith('invitation?'));
  const hasSchoolCode = useLastSchoolCode(({ schoolCode }) => !!schoolCode);
  const [chosenMethod, setChosenMethod] = useState<(typeof METHODS)[number]>();
  const method = chosenMethod ?? (hasSchoolCode && !hasInvitation ? 'studentCode' : 'email');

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
      {hasInvitation && (
        <Banner tone="cyan" icon={MailOpen} title={t('signIn.toAcceptInvitation')} />
      )}
      <Tabs
        variant="segmented"
        options={METHODS.map(value => ({ value, label: t(value) }))}
        value={method}
        onChange={setChosenMethod}
      />
      {method === 'email' ? <EmailSignInForm /> : <StudentSignInForm />}
    </WelcomeLayout>
  );
};

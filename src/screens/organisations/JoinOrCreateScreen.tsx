import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WelcomeLayout } from '@/components/accounts/WelcomeLayout';
import { CreateOrganisationForm } from '@/components/organisations/CreateOrganisationForm';
import { JoinOrganisationForm } from '@/components/organisations/JoinOrganisationForm';
import { Button, Row, Tabs } from '@/components/ui';
import { useSignOut } from '@/hooks/accounts/useSignOut';
import type { JoinedOrganisation } from '@/services/api/generated/types.gen';
import { openOrganisation } from '@/store/session';

const MODES = ['join', 'create'] as const;

export const JoinOrCreateScreen = () => {
  const { t } = useTranslation(['organisations', 'accounts']);
  const navigation = useNavigation();
  const signOut = useSignOut();
  const [mode, setMode] = useState<(typeof MODES)[number]>('join');
  const canGoBack = navigation.canGoBack();
  const Form = mode === 'join' ? JoinOrganisationForm : CreateOrganisationForm;

  const handleSuccess = (organisation: JoinedOrganisation) => {
    if (canGoBack) navigation.goBack();
    openOrganisation(organisation);
  };

  return (
    <WelcomeLayout
      title={t('welcome.title')}
      subtitle={t('welcome.subtitle')}
      hasBackButton={canGoBack}
      link={
        !canGoBack && (
          <Row justify="center" gap="lg" wrap>
            <Button variant="link" label={t('accounts:signOut.action')} onPress={signOut} />
            <Button
              variant="link"
              label={t('accounts:deletion.title')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </Row>
        )
      }
    >
      <Tabs
        variant="segmented"
        options={MODES.map(value => ({ value, label: t(`${value}.tab`) }))}
        value={mode}
        onChange={setMode}
      />
      <Form onSuccess={handleSuccess} />
    </WelcomeLayout>
  );
};

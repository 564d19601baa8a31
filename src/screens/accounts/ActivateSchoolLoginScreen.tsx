import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { CODE_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS } from '@/components/accounts/inputProps';
import { SchoolLoginFields } from '@/components/accounts/SchoolLoginFields';
import { WelcomeLayout } from '@/components/accounts/WelcomeLayout';
import { Button, FormTextField } from '@/components/ui';
import { useStartSession } from '@/hooks/accounts/useStartSession';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import type { ScreenProps } from '@/routes';
import { activateSchoolLogin } from '@/services/api/generated/sdk.gen';
import { zSchoolActivationRequest } from '@/services/api/generated/zod.gen';
import { useLastSchoolCode } from '@/store/schoolCode';

const formSchema = zSchoolActivationRequest.omit({ deviceId: true });

export const ActivateSchoolLoginScreen = ({ route }: ScreenProps<'ActivateSchoolLogin'>) => {
  const { t } = useTranslation('accounts');
  const { form, showRefusal } = useValidatedForm(formSchema, {
    ...route.params,
    activationCode: '',
    password: '',
  });
  const session = useStartSession<z.output<typeof formSchema>>(async body => {
    const response = await activateSchoolLogin({ body });
    useLastSchoolCode.setState({ schoolCode: body.schoolCode });
    return response;
  }, showRefusal);
  const submitForm = form.handleSubmit(values => session.mutate(values));

  return (
    <WelcomeLayout title={t('activation.title')} subtitle={t('activation.subtitle')} hasBackButton>
      <SchoolLoginFields control={form.control} />
      <FormTextField
        control={form.control}
        name="activationCode"
        label={t('activationCode')}
        icon={Ticket}
        {...CODE_INPUT_PROPS}
      />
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

import { useNavigation } from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { Button, FormTextField } from '@/components/ui';
import { useStartSession } from '@/hooks/accounts/useStartSession';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { signInStudent } from '@/services/api/generated/sdk.gen';
import { zSchoolLoginRequest } from '@/services/api/generated/zod.gen';
import { useLastSchoolCode } from '@/store/schoolCode';

import { PASSWORD_INPUT_PROPS } from './inputProps';
import { SchoolLoginFields } from './SchoolLoginFields';

const formSchema = zSchoolLoginRequest.omit({ deviceId: true });

export const StudentSignInForm = () => {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const { form, showRefusal } = useValidatedForm(formSchema, {
    schoolCode: useLastSchoolCode(state => state.schoolCode),
    studentCode: '',
    password: '',
  });
  const session = useStartSession<z.output<typeof formSchema>>(async body => {
    const response = await signInStudent({ body });
    useLastSchoolCode.setState({ schoolCode: body.schoolCode });
    return response;
  }, showRefusal);
  const submitForm = form.handleSubmit(values => session.mutate(values));

  const openActivation = () => {
    const { schoolCode, studentCode } = form.getValues();
    navigation.navigate('ActivateSchoolLogin', { schoolCode, studentCode });
  };

  return (
    <>
      <Button
        variant="secondary"
        icon={Ticket}
        label={t('activation.open')}
        onPress={openActivation}
      />
      <SchoolLoginFields control={form.control} />
      <FormTextField
        control={form.control}
        name="password"
        label={t('password')}
        hint={t('signIn.askTeacher')}
        {...PASSWORD_INPUT_PROPS}
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('signIn.action')} isBusy={session.isPending} onPress={submitForm} />
    </>
  );
};

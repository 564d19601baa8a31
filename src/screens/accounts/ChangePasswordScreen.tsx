import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import {
  NEW_PASSWORD_INPUT_PROPS,
  NEXT_KEY_PROPS,
  PASSWORD_INPUT_PROPS,
} from '@/components/accounts/inputProps';
import { Banner, Button, Card, FormTextField, Screen, ScrollContent } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import type { ScreenProps } from '@/routes';
import { changePasswordMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { zPasswordChange } from '@/services/api/generated/zod.gen';
import { showToast } from '@/store/feedback';

export const ChangePasswordScreen = ({ navigation }: ScreenProps<'ChangePassword'>) => {
  const { t } = useTranslation(['accounts', 'common']);
  const { form, showRefusal } = useValidatedForm(zPasswordChange, {
    currentPassword: '',
    newPassword: '',
  });
  const change = useApiMutation({
    ...changePasswordMutation(),
    showRefusal,
    invalidatesQueries: false,
    onSuccess: () => {
      showToast({ message: t('passwordChange.done') });
      navigation.goBack();
    },
  });
  const submitForm = form.handleSubmit(body => change.mutate({ body }));

  return (
    <Screen
      variant="modal"
      title={t('passwordChange.title')}
      footer={
        <Button fill label={t('common:save')} isBusy={change.isPending} onPress={submitForm} />
      }
    >
      <ScrollContent>
        <Card>
          <FormTextField
            control={form.control}
            name="currentPassword"
            label={t('currentPassword')}
            {...PASSWORD_INPUT_PROPS}
            {...NEXT_KEY_PROPS}
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
          <FormTextField
            control={form.control}
            name="newPassword"
            label={t('newPassword')}
            hint={t('passwordHint')}
            {...NEW_PASSWORD_INPUT_PROPS}
            onSubmitEditing={() => submitForm()}
          />
        </Card>
        <Banner tone="cyan" icon={ShieldCheck} title={t('reset.subtitle')} />
      </ScrollContent>
    </Screen>
  );
};

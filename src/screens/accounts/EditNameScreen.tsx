import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Card, FormTextField, Screen, ScrollContent } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import type { ScreenProps } from '@/routes';
import { updateAccountMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { zSignUpRequest } from '@/services/api/generated/zod.gen';
import { fromTrimmedText } from '@/utils/validation';

const formSchema = z.object({ displayName: fromTrimmedText(zSignUpRequest.shape.displayName) });

export const EditNameScreen = ({ navigation, route }: ScreenProps<'EditName'>) => {
  const { t } = useTranslation(['accounts', 'common']);
  const { form, showRefusal } = useValidatedForm(formSchema, route.params);
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const update = useApiMutation({
    ...updateAccountMutation(),
    showRefusal,
    onSuccess: () => {
      allowLeave();
      navigation.goBack();
    },
  });
  const submitForm = form.handleSubmit(body => update.mutate({ body }));

  return (
    <Screen
      variant="modal"
      title={t('profile.editName')}
      footer={
        <Button fill label={t('common:save')} isBusy={update.isPending} onPress={submitForm} />
      }
    >
      <ScrollContent>
        <Card>
          <FormTextField
            control={form.control}
            name="displayName"
            label={t('name')}
            hint={t('profile.nameHint')}
            icon={User}
            autoComplete="name"
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
};

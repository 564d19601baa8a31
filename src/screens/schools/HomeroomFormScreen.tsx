import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCurriculumOptions } from '@/components/curriculum/useCurriculumOptions';
import {
  Button,
  Card,
  FormSelectField,
  FormTextField,
  Screen,
  ScrollContent,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useClientId } from '@/hooks/forms/useClientId';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import type { ScreenProps } from '@/routes';
import { saveHomeroomMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { zHomeroomInput } from '@/services/api/generated/zod.gen';
import { fromNumberText } from '@/utils/validation';

const { level, roomNumber } = zHomeroomInput.shape;
const formSchema = z.object({ level, roomNumber: fromNumberText(roomNumber) });

export const HomeroomFormScreen = ({ navigation, route }: ScreenProps<'HomeroomForm'>) => {
  const { t } = useTranslation(['schools', 'common']);
  const { orgId } = useMembership();
  const homeroom = route.params?.homeroom;
  const newId = useClientId();
  const { levelOptions } = useCurriculumOptions();
  const { form, showRefusal } = useValidatedForm(formSchema, {
    level: homeroom?.level,
    roomNumber: String(homeroom?.roomNumber ?? ''),
  });
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const saving = useApiMutation({
    ...saveHomeroomMutation(),
    showRefusal,
    onSuccess: () => {
      allowLeave();
      navigation.goBack();
    },
  });
  const submitForm = form.handleSubmit(values =>
    saving.mutate({
      path: { orgId, homeroomId: homeroom?.id ?? newId },
      body: { ...values, teacherId: homeroom?.teacher?.id ?? null },
    })
  );

  return (
    <Screen
      variant="modal"
      title={t(homeroom ? 'homerooms.edit' : 'homerooms.add')}
      footer={
        <Button fill label={t('common:save')} isBusy={saving.isPending} onPress={submitForm} />
      }
    >
      <ScrollContent>
        <Card>
          <FormSelectField
            control={form.control}
            name="level"
            label={t('common:level')}
            options={levelOptions}
          />
          <FormTextField
            control={form.control}
            name="roomNumber"
            label={t('homerooms.roomNumber')}
            hint={t('homerooms.roomNumberHint')}
            keyboardType="number-pad"
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
};

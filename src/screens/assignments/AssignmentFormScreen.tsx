import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  Card,
  FormDateTimeField,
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
import { createAssignmentMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { zAssignmentCreate } from '@/services/api/generated/zod.gen';
import { fromNumberText, fromTrimmedText } from '@/utils/validation';

const { shape } = zAssignmentCreate;
const formSchema = z.object({
  title: fromTrimmedText(shape.title),
  brief: shape.brief,
  dueAt: shape.dueAt,
  maxScore: fromNumberText(shape.maxScore),
});

export const AssignmentFormScreen = ({ navigation, route }: ScreenProps<'AssignmentForm'>) => {
  const { t } = useTranslation('assignments');
  const { orgId } = useMembership();
  const id = useClientId();
  const { form, showRefusal } = useValidatedForm(formSchema, {
    title: '',
    brief: '',
    maxScore: '10',
  });
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const create = useApiMutation({
    ...createAssignmentMutation(),
    showRefusal,
    onSuccess: () => {
      allowLeave();
      navigation.goBack();
    },
  });
  const submit = form.handleSubmit(values =>
    create.mutate({ path: { orgId, classId: route.params.classId }, body: { id, ...values } })
  );

  return (
    <Screen
      variant="modal"
      title={t('form.heading')}
      footer={<Button fill label={t('form.assign')} isBusy={create.isPending} onPress={submit} />}
    >
      <ScrollContent>
        <Card>
          <FormTextField control={form.control} name="title" label={t('form.title')} />
          <FormTextField control={form.control} name="brief" label={t('form.brief')} multiline />
          <FormDateTimeField control={form.control} name="dueAt" label={t('form.dueAt')} />
          <FormTextField
            control={form.control}
            name="maxScore"
            label={t('form.maxScore')}
            keyboardType="number-pad"
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
};

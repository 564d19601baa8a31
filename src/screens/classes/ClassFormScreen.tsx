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
import { createClassMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { zClassCreate } from '@/services/api/generated/zod.gen';
import { fromTrimmedText } from '@/utils/validation';

const { shape } = zClassCreate;
const formSchema = z.object({
  name: fromTrimmedText(shape.name),
  subject: fromTrimmedText(shape.subject),
  level: shape.level,
  learningArea: shape.learningArea,
});

export const ClassFormScreen = ({ navigation }: ScreenProps<'ClassForm'>) => {
  const { t } = useTranslation(['classes', 'common']);
  const { orgId } = useMembership();
  const id = useClientId();
  const { levelOptions, learningAreaOptions } = useCurriculumOptions();
  const { form, showRefusal } = useValidatedForm(formSchema, { name: '', subject: '' });
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const create = useApiMutation({
    ...createClassMutation(),
    showRefusal,
    onSuccess: () => {
      allowLeave();
      navigation.replace('ClassDetail', { classId: id });
    },
  });
  const submit = form.handleSubmit(values =>
    create.mutate({ path: { orgId }, body: { id, ...values } })
  );

  return (
    <Screen
      variant="modal"
      title={t('create')}
      footer={<Button fill label={t('create')} isBusy={create.isPending} onPress={submit} />}
    >
      <ScrollContent>
        <Card>
          <FormTextField
            control={form.control}
            name="name"
            label={t('form.name')}
            hint={t('form.nameHint')}
          />
          <FormSelectField
            control={form.control}
            name="level"
            label={t('common:level')}
            options={levelOptions}
          />
          <FormSelectField
            control={form.control}
            name="learningArea"
            label={t('common:learningArea')}
            options={learningAreaOptions}
          />
          <FormTextField
            control={form.control}
            name="subject"
            label={t('form.subject')}
            hint={t('form.subjectHint')}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
};

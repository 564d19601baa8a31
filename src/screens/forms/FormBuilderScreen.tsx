import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AnswerFields } from '@/components/forms/AnswerFields';
import { FieldListEditor } from '@/components/forms/FieldListEditor';
import { StarterFormPicker } from '@/components/forms/StarterFormPicker';
import { MemberField } from '@/components/organisations/MemberField';
import {
  Banner,
  Button,
  Card,
  FormTextField,
  Screen,
  ScrollContent,
  SectionHeader,
  Tabs,
  Text,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useClientId } from '@/hooks/forms/useClientId';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useAnswerForm } from '@/hooks/formTemplates/useAnswerForm';
import type { ScreenProps } from '@/routes';
import { saveFormTemplateMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { FormTemplateSave, Role } from '@/services/api/generated/types.gen';
import { zFormTemplateSave } from '@/services/api/generated/zod.gen';
import { showToast } from '@/store/feedback';
import { fromTrimmedText } from '@/utils/validation';

const APPROVER_ROLES: Role[] = ['manager', 'teacher', 'admin'];
const formSchema = zFormTemplateSave.extend({
  title: fromTrimmedText(zFormTemplateSave.shape.title),
});

const FormPreview = ({ title, description = '', fields }: FormTemplateSave) => {
  const { t } = useTranslation('forms');
  const { form } = useAnswerForm(fields);

  return (
    <>
      <Banner
        tone="blue"
        icon={Eye}
        title={t(fields.length > 0 ? 'builder.previewHint' : 'builder.noFields')}
      />
      {!!title && <Text variant="header">{title}</Text>}
      <AnswerFields control={form.control} description={description} fields={fields} />
    </>
  );
};

export const FormBuilderScreen = ({ navigation, route }: ScreenProps<'FormBuilder'>) => {
  const { t } = useTranslation(['forms', 'common']);
  const { orgId } = useMembership();
  const template = route.params?.template;
  const newId = useClientId();
  const [isPreviewing, setIsPreviewing] = useState(false);
  const [approver, setApprover] = useState(template?.approver ?? null);
  const { form, showRefusal } = useValidatedForm(formSchema, {
    title: template?.title ?? '',
    description: template?.description ?? '',
    approverId: template?.approver.id ?? null,
    fields: template?.fields ?? [],
  });
  const { control } = form;
  const { field: fields, fieldState: fieldsState } = useController({ control, name: 'fields' });
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const save = useApiMutation({
    ...saveFormTemplateMutation(),
    showRefusal,
    onSuccess: () => {
      allowLeave();
      navigation.goBack();
    },
  });
  const submitForm = form.handleSubmit(
    body => save.mutate({ path: { orgId, templateId: template?.id ?? newId }, body }),
    errors => {
      setIsPreviewing(false);
      // The error beside the questions may be off screen.
      if (errors.fields) showToast({ kind: 'error', message: t('builder.checkQuestions') });
    }
  );
  const applyStarter = (title: string, starterFields: FormTemplateSave['fields']) => {
    if (!form.getValues('title')) form.setValue('title', title, { shouldValidate: true });
    fields.onChange(starterFields);
  };
  const fieldsError =
    fieldsState.error &&
    (fields.value.length === 0 ? t('builder.noFields') : fieldsState.error.message);

  return (
    <Screen
      variant="modal"
      title={t(template ? 'builder.editTitle' : 'create')}
      footer={
        <Button
          fill
          label={template ? t('common:save') : t('builder.publish')}
          isBusy={save.isPending}
          onPress={submitForm}
        />
      }
    >
      <Tabs
        variant="underlined"
        value={isPreviewing}
        onChange={setIsPreviewing}
        options={[
          { value: false, label: t('builder.build') },
          { value: true, label: t('builder.preview') },
        ]}
      />
      <ScrollContent key={String(isPreviewing)}>
        {isPreviewing ? (
          <FormPreview {...form.getValues()} />
        ) : (
          <>
            {fields.value.length === 0 && <StarterFormPicker onPick={applyStarter} />}
            <Card>
              <FormTextField control={control} name="title" label={t('builder.title')} />
              <FormTextField
                control={control}
                name="description"
                label={t('builder.description')}
                multiline
                style={{ minHeight: 0 }}
              />
              <MemberField
                label={t('approver')}
                placeholder={t('builder.myself')}
                roles={APPROVER_ROLES}
                value={approver}
                onChange={person => {
                  setApprover(person);
                  form.setValue('approverId', person.id, { shouldDirty: true });
                }}
              />
            </Card>
            <SectionHeader title={t('builder.questions')} />
            <FieldListEditor fields={fields.value} onChange={fields.onChange} error={fieldsError} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
};

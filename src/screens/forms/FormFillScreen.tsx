import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { AnswerFields } from '@/components/forms/AnswerFields';
import { Button, QueryScreen, Screen, ScrollContent } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useClientId } from '@/hooks/forms/useClientId';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { toResponseContent, useAnswerForm } from '@/hooks/formTemplates/useAnswerForm';
import { useFormTemplateQuery } from '@/hooks/formTemplates/useFormQueries';
import type { ScreenProps } from '@/routes';
import { submitFormResponseMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { FormTemplateDetail } from '@/services/api/generated/types.gen';
import { showToast } from '@/store/feedback';
import { playLightHaptic } from '@/utils/haptics';

interface FormFillerProps {
  template: FormTemplateDetail;
  onTemplateChanged: () => void;
  onSubmitted: (responseId: string) => void;
}

const FormFiller = ({ template, onTemplateChanged, onSubmitted }: FormFillerProps) => {
  const { t } = useTranslation('forms');
  const { orgId } = useMembership();
  const id = useClientId();
  const { form, showRefusal } = useAnswerForm(template.fields);
  const allowLeave = useDiscardGuard(Object.keys(form.formState.dirtyFields).length > 0);
  const submission = useApiMutation({
    ...submitFormResponseMutation(),
    showRefusal: (refusal, message) => {
      if (refusal.code === 'form_changed') onTemplateChanged();
      return showRefusal(refusal, message);
    },
    onSuccess: () => {
      playLightHaptic();
      allowLeave();
      onSubmitted(id);
    },
  });
  const submitForm = form.handleSubmit(
    answers =>
      submission.mutate({
        path: { orgId, templateId: template.id },
        body: { id, version: template.version, ...toResponseContent(template.fields, answers) },
      }),
    // The marked question may be off screen.
    errors =>
      showToast({
        kind: 'error',
        message: t('checkAnswer', {
          label: template.fields.find(field => field.id in errors)?.label,
        }),
      })
  );

  return (
    <Screen
      variant="modal"
      title={template.title}
      subtitle={t('goesTo', { name: template.recipientName })}
      footer={
        <Button
          fill
          icon={Send}
          label={t('submit')}
          isBusy={submission.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent>
        <AnswerFields
          control={form.control}
          description={template.description}
          fields={template.fields}
        />
      </ScrollContent>
    </Screen>
  );
};

export const FormFillScreen = ({ navigation, route }: ScreenProps<'FormFill'>) => {
  const query = useFormTemplateQuery(route.params.templateId);

  return (
    <QueryScreen query={query} variant="modal">
      {template => (
        <FormFiller
          template={template}
          onTemplateChanged={query.refetch}
          onSubmitted={responseId => navigation.replace('FormResponse', { responseId })}
        />
      )}
    </QueryScreen>
  );
};

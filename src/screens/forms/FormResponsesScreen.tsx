import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';

import { ResponseList } from '@/components/forms/ResponseList';
import { Button, RecordMenu, Screen } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import { useFormTemplateQuery } from '@/hooks/formTemplates/useFormQueries';
import type { ScreenProps } from '@/routes';
import { deleteFormTemplateMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { shareWorkbook } from '@/services/fileTransfers';

export const FormResponsesScreen = ({ navigation, route }: ScreenProps<'FormResponses'>) => {
  const { t, i18n } = useTranslation('forms');
  const adapters = useAdapters();
  const { orgId, userId } = useMembership();
  const { templateId } = route.params;
  const template = useFormTemplateQuery(templateId).data;
  const deletion = useApiMutation({
    ...deleteFormTemplateMutation(),
    onSuccess: () => navigation.goBack(),
  });
  const exporter = useApiMutation({
    invalidatesQueries: false,
    mutationFn: () =>
      shareWorkbook(adapters, userId, {
        url: `/orgs/${orgId}/forms/${templateId}/export?language=${i18n.language}`,
        name: template?.title ?? t('responses'),
      }),
  });

  return (
    <Screen
      title={t('responses')}
      subtitle={template?.title}
      footer={
        <Button
          fill
          icon={FileSpreadsheet}
          label={t('export')}
          isBusy={exporter.isPending}
          onPress={exporter.mutate}
        />
      }
      actions={
        template?.isEditable && (
          <RecordMenu
            title={template.title}
            deleteConfirmation={{ title: t('delete.title'), message: t('delete.message') }}
            onEdit={() => navigation.navigate('FormBuilder', { template })}
            onDelete={() => deletion.mutate({ path: { orgId, templateId } })}
          />
        )
      }
    >
      <ResponseList templateId={templateId} />
    </Screen>
  );
};

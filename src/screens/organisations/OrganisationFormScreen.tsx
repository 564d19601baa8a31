import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TimeZoneField } from '@/components/organisations/TimeZoneField';
import { Button, Card, FormTextField, QueryView, Screen, ScrollContent } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useOrganisationSettingsQuery } from '@/hooks/organisations/useAdministrationQueries';
import type { ScreenProps } from '@/routes';
import { updateOrganisationMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { zOrganisationUpdate } from '@/services/api/generated/zod.gen';
import { replaceOrganisation } from '@/services/session';
import { fromTrimmedText } from '@/utils/validation';

const formSchema = zOrganisationUpdate.extend({
  name: fromTrimmedText(zOrganisationUpdate.shape.name),
});

export const OrganisationFormScreen = ({ navigation }: ScreenProps<'OrganisationForm'>) => {
  const { t } = useTranslation(['organisations', 'common']);
  const { orgId, organisation } = useMembership();
  const { name, timeZone, type } = organisation;
  const settingsQuery = useOrganisationSettingsQuery();
  const { form, showRefusal } = useValidatedForm(formSchema, { name, timeZone });
  const { field, fieldState } = useController({ control: form.control, name: 'timeZone' });
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const update = useApiMutation({
    ...updateOrganisationMutation(),
    showRefusal,
    onSuccess: updated => {
      replaceOrganisation(updated);
      allowLeave();
      navigation.goBack();
    },
  });
  const submitForm = form.handleSubmit(body => update.mutate({ path: { orgId }, body }));

  return (
    <Screen
      variant="modal"
      title={t('settings.details')}
      footer={
        <Button fill label={t('common:save')} isBusy={update.isPending} onPress={submitForm} />
      }
    >
      <ScrollContent>
        <QueryView query={settingsQuery}>
          {({ timeZones }) => (
            <Card>
              <FormTextField control={form.control} name="name" label={t(`nameLabels.${type}`)} />
              <TimeZoneField
                timeZones={timeZones}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            </Card>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
};

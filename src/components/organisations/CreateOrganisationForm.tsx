import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, ChoiceRow, Column, FormTextField, IconTile } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useClientId } from '@/hooks/forms/useClientId';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { createOrganisationMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { zOrganisationCreate } from '@/services/api/generated/zod.gen';
import { fromTrimmedText } from '@/utils/validation';

import type { OrganisationFormProps } from './JoinOrganisationForm';
import { ORGANISATION_TYPE_STYLES } from './organisationTypes';

const { shape } = zOrganisationCreate;
const formSchema = z.object({ name: fromTrimmedText(shape.name), type: shape.type });

export const CreateOrganisationForm = ({ onSuccess }: OrganisationFormProps) => {
  const { t } = useTranslation('organisations');
  const id = useClientId();
  const { form, showRefusal } = useValidatedForm(formSchema, { name: '', type: 'school' });
  const { field: typeField } = useController({ control: form.control, name: 'type' });
  const create = useApiMutation({ ...createOrganisationMutation(), showRefusal, onSuccess });

  return (
    <>
      <Column gap="none">
        {(['school', 'work'] as const).map(type => (
          <ChoiceRow
            key={type}
            role="radio"
            title={t(`types.${type}`)}
            subtitle={t(`typeDescriptions.${type}`)}
            leading={<IconTile {...ORGANISATION_TYPE_STYLES[type]} />}
            isChecked={typeField.value === type}
            onPress={() => typeField.onChange(type)}
          />
        ))}
      </Column>
      <FormTextField
        control={form.control}
        name="name"
        label={typeField.value === 'school' ? t('nameLabels.school') : t('nameLabels.work')}
      />
      <Button
        label={t('create.action')}
        isBusy={create.isPending}
        onPress={form.handleSubmit(values => create.mutate({ body: { id, ...values } }))}
      />
    </>
  );
};

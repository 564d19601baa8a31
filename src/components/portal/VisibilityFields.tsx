import X from 'lucide-react-native/icons/x';
import { Controller, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, Field, IconButton, Row, SwitchRow, WallClockInput } from '@/components/ui';
import type { PortalItemForm } from '@/hooks/portal/usePortalItemForm';

import { AudienceField } from './AudienceField';

const OptionalDateField = ({
  form,
  name,
}: {
  form: PortalItemForm;
  name: 'showFrom' | 'showUntil';
}) => {
  const { t } = useTranslation(['portal', 'common']);
  const { field, fieldState } = useController({ control: form.control, name });
  const label = t(`form.${name}`);

  return (
    <Field
      label={label}
      hint={field.value ? undefined : t(`form.${name}Hint`)}
      error={fieldState.error?.message}
    >
      <Row gap="xs">
        <Column fill>
          <WallClockInput
            mode="date"
            label={label}
            value={field.value}
            onChange={field.onChange}
            isInvalid={fieldState.invalid}
          />
        </Column>
        {!!field.value && (
          <IconButton
            icon={X}
            label={`${t('common:clear')} ${label}`}
            color="mutedText"
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
    </Field>
  );
};

export const VisibilityFields = ({ form }: { form: PortalItemForm }) => {
  const { t } = useTranslation('portal');
  const isFeatured = useWatch({ control: form.control, name: 'isFeatured' });

  const renderSwitch = (name: 'isFeatured' | 'notifiesAudience') => (
    <Controller
      control={form.control}
      name={name}
      render={({ field }) => (
        <SwitchRow
          title={t(`form.${name}`)}
          subtitle={t(`form.${name}Hint`)}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    />
  );

  return (
    <>
      <Controller
        control={form.control}
        name="audience"
        render={({ field, fieldState }) => (
          <AudienceField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <OptionalDateField form={form} name="showFrom" />
      <OptionalDateField form={form} name="showUntil" />
      <Column gap="none">
        {renderSwitch('isFeatured')}
        {isFeatured && renderSwitch('notifiesAudience')}
      </Column>
    </>
  );
};

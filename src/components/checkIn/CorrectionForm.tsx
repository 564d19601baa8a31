import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, FormDateTimeField, FormTextField, Text } from '@/components/ui';
import type { CorrectionCreate } from '@/services/api/generated/types.gen';

export const CorrectionForm = ({ control }: { control: Control<CorrectionCreate> }) => {
  const { t } = useTranslation('checkIn');

  return (
    <Card>
      <Text variant="header">{t('correction.heading')}</Text>
      <FormDateTimeField control={control} name="endAt" label={t('correction.endAt')} />
      <FormTextField control={control} name="reason" label={t('correction.reason')} multiline />
    </Card>
  );
};

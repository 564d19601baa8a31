import { useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, FormDateTimeField, FormTextField, Text, useScrollRef } from '@/components/ui';
import type { CorrectionCreate } from '@/services/api/generated/types.gen';

/** The last child of a `ScrollContent`. It scrolls into view when an error changes its height. */
export const CorrectionForm = ({ control }: { control: Control<CorrectionCreate> }) => {
  const { t } = useTranslation('checkIn');
  const scrollRef = useScrollRef();
  const { errors } = useFormState({ control });

  const revealErrors = () => {
    if (errors.endAt || errors.reason) scrollRef?.current?.scrollToEnd();
  };

  return (
    <View onLayout={revealErrors}>
      <Card>
        <Text variant="header">{t('correction.heading')}</Text>
        <FormDateTimeField control={control} name="endAt" label={t('correction.endAt')} />
        <FormTextField
          control={control}
          name="reason"
          label={t('correction.reason')}
          multiline
          style={{ minHeight: 0 }}
        />
      </Card>
    </View>
  );
};

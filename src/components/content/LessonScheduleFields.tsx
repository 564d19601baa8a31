import { useTranslation } from 'react-i18next';

import { Column, DateTimeField, TextField } from '@/components/ui';

const MAX_UNIT_LENGTH = 120;

export interface LessonSchedule {
  unit: string;
  dueAt: string | null;
}

interface LessonScheduleFieldsProps {
  value: LessonSchedule;
  onChange: (schedule: LessonSchedule) => void;
}

export const LessonScheduleFields = ({ value, onChange }: LessonScheduleFieldsProps) => {
  const { t } = useTranslation('content');

  return (
    <Column>
      <DateTimeField
        label={t('assign.dueAt')}
        isClearable
        value={value.dueAt}
        onChange={dueAt => onChange({ ...value, dueAt })}
      />
      <TextField
        label={t('assign.unit')}
        hint={t('assign.unitHint')}
        maxLength={MAX_UNIT_LENGTH}
        value={value.unit}
        onChangeText={unit => onChange({ ...value, unit })}
      />
    </Column>
  );
};

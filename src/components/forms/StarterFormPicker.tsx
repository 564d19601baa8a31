import { randomUUID } from 'expo-crypto';
import type { TFunction } from 'i18next';
import Clock from 'lucide-react-native/icons/clock';
import Receipt from 'lucide-react-native/icons/receipt';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, Field } from '@/components/ui';
import type { FormFieldType, FormTemplateField } from '@/services/api/generated/types.gen';

const STARTERS = [
  { name: 'leave', icon: TreePalm },
  { name: 'expense', icon: Receipt },
  { name: 'overtime', icon: Clock },
] as const;

const buildField = (type: FormFieldType, label: string, options: string[] = []) => ({
  id: randomUUID(),
  type,
  label,
  options,
  required: true,
});

const buildQuestions = (name: (typeof STARTERS)[number]['name'], t: TFunction<'forms'>) => {
  switch (name) {
    case 'leave':
      return [
        buildField('choice', t('starters.leave.kind'), t('starters.leave.kinds').split('\n')),
        buildField('date', t('starters.leave.firstDay')),
        { ...buildField('number', t('starters.leave.dayCount')), minimum: 0.5 },
        buildField('text', t('starters.leave.reason')),
      ];
    case 'expense':
      return [
        buildField('text', t('starters.expense.item')),
        buildField('date', t('starters.expense.day')),
        { ...buildField('number', t('starters.expense.amount')), minimum: 1 },
      ];
    case 'overtime':
      return [
        buildField('date', t('starters.overtime.day')),
        { ...buildField('number', t('starters.overtime.hourCount')), minimum: 0.5, maximum: 24 },
        buildField('text', t('starters.overtime.work')),
      ];
  }
};

interface StarterFormPickerProps {
  onPick: (title: string, fields: FormTemplateField[]) => void;
}

/** Fills the builder with a common form, in the user's language. */
export const StarterFormPicker = ({ onPick }: StarterFormPickerProps) => {
  const { t } = useTranslation('forms');

  return (
    <Field label={t('starters.heading')}>
      <ChipRow>
        {STARTERS.map(({ name, icon }) => (
          <Chip
            key={name}
            icon={icon}
            label={t(`starters.${name}.title`)}
            onPress={() =>
              onPick(t(`starters.${name}.title`), [
                ...buildQuestions(name, t),
                buildField('signature', t('fieldTypes.signature')),
              ])
            }
          />
        ))}
      </ChipRow>
    </Field>
  );
};

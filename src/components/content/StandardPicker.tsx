import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurriculumOptions } from '@/components/curriculum/useCurriculumOptions';
import {
  Button,
  ChipFilter,
  ChoiceRow,
  Column,
  Field,
  PickerButton,
  QueryView,
  Sheet,
} from '@/components/ui';
import { useCurriculumStandards } from '@/hooks/content/useCurriculumStandards';
import type { LearningArea } from '@/services/api/generated/types.gen';
import { toggleItem } from '@/utils/collections';

interface StandardPickerProps {
  label?: string;
  /** The area that the sheet opens on. */
  learningArea?: LearningArea;
  /** Standard codes. */
  value: readonly string[];
  onChange: (codes: string[]) => void;
  isSingleChoice?: boolean;
  error?: string;
}

/** A form field for curriculum standards. Pressing a chosen standard again clears it. */
export const StandardPicker = (props: StandardPickerProps) => {
  const { value, onChange, isSingleChoice, error } = props;
  const { t } = useTranslation('content');
  const { learningAreaOptions } = useCurriculumOptions();
  const { query, getStrandName, describeStandard } = useCurriculumStandards();
  const [openArea, setOpenArea] = useState<LearningArea>('mathematics');
  const [isOpen, setIsOpen] = useState(false);
  const label = props.label ?? t('standards');

  const openSheet = () => {
    setOpenArea(props.learningArea ?? openArea);
    setIsOpen(true);
  };
  const closeSheet = () => setIsOpen(false);
  const toggleStandard = (code: string) => {
    if (!isSingleChoice) return onChange(toggleItem(value, code));
    onChange(value.includes(code) ? [] : [code]);
    closeSheet();
  };

  return (
    <Field label={label} error={error}>
      <PickerButton
        label={label}
        valueText={value.map(describeStandard).join(', ') || undefined}
        isInvalid={!!error}
        onPress={openSheet}
      />
      <Sheet title={label} isOpen={isOpen} onClose={closeSheet}>
        <ChipFilter options={learningAreaOptions} value={openArea} onChange={setOpenArea} />
        <QueryView query={query}>
          {standards => (
            <Column gap="none">
              {standards
                .filter(standard => standard.learningArea === openArea)
                .map(standard => (
                  <ChoiceRow
                    key={standard.code}
                    role={isSingleChoice ? 'radio' : 'checkbox'}
                    title={`${standard.code} ${standard.labelTh}`}
                    subtitle={getStrandName(standard)}
                    isChecked={value.includes(standard.code)}
                    onPress={() => toggleStandard(standard.code)}
                  />
                ))}
            </Column>
          )}
        </QueryView>
        {!isSingleChoice && (
          <Button variant="solid" label={t('done', { ns: 'common' })} onPress={closeSheet} />
        )}
      </Sheet>
    </Field>
  );
};

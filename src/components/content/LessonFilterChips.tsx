import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, OptionSheet, type Option } from '@/components/ui';
import { useLessonSubjectsQuery, type LessonFilters } from '@/hooks/content/useCatalogueQueries';
import { useCurriculumStandards } from '@/hooks/content/useCurriculumStandards';
import { zContentKind } from '@/services/api/generated/zod.gen';

import { KIND_ICONS } from './LessonThumbnail';

interface FilterProps {
  filters: LessonFilters;
  onChange: (changes: LessonFilters) => void;
}

interface OptionChipProps {
  label: string;
  options: Option<string>[];
  value: string | null | undefined;
  onChange: (value: string | undefined) => void;
}

const OptionChip = ({ label, options, value, onChange }: OptionChipProps) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        icon={ChevronDown}
        label={options.find(option => option.value === value)?.label ?? value ?? label}
        isSelected={!!value}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={[{ value: '', label: t('all') }, ...options]}
        value={value ?? ''}
        onChange={chosen => onChange(chosen || undefined)}
      />
    </>
  );
};

export const KindFilterChips = ({ filters, onChange }: FilterProps) => {
  const { t } = useTranslation(['content', 'common']);

  return (
    <ChipRow>
      <Chip
        label={t('common:all')}
        isSelected={!filters.kind}
        onPress={() => onChange({ kind: undefined })}
      />
      {zContentKind.options.map(kind => (
        <Chip
          key={kind}
          icon={KIND_ICONS[kind]}
          label={t(`kinds.${kind}`)}
          isSelected={filters.kind === kind}
          onPress={() => onChange({ kind })}
        />
      ))}
    </ChipRow>
  );
};

/** The subjects and strands of `filters.learningArea`. */
export const AreaFilterChips = ({ filters, onChange }: FilterProps) => {
  const { t } = useTranslation('content');
  const subjects = useLessonSubjectsQuery(filters).data ?? [];
  const { standards, getStrandName } = useCurriculumStandards();
  const strandNames = new Map(
    standards
      .filter(standard => standard.learningArea === filters.learningArea)
      .map(standard => [standard.strandCode, getStrandName(standard)])
  );

  return (
    <ChipRow>
      <OptionChip
        label={t('subject')}
        options={subjects.map(subject => ({ value: subject, label: subject }))}
        value={filters.subject}
        onChange={subject => onChange({ subject })}
      />
      <OptionChip
        label={t('strand')}
        options={[...strandNames].map(([value, label]) => ({ value, label }))}
        value={filters.strandCode}
        onChange={strandCode => onChange({ strandCode })}
      />
    </ChipRow>
  );
};

import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui';
import type { PortalSectionSummary } from '@/services/api/generated/types.gen';

interface SectionFieldProps {
  sections: PortalSectionSummary[];
  value: string | null;
  onChange: (sectionId: string | null) => void;
  error?: string;
}

export const SectionField = ({ sections, ...props }: SectionFieldProps) => {
  const { t } = useTranslation('portal');
  const options = [...sections, { id: null, title: t('unsectioned') }].map(({ id, title }) => ({
    value: id,
    label: title,
  }));

  return <SelectField label={t('form.section')} options={options} {...props} />;
};

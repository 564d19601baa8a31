import { useTranslation } from 'react-i18next';

import { PERSISTED, useApiQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import { listCurriculumStandardsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { CurriculumStandard } from '@/services/api/generated/types.gen';

const ONE_DAY_MS = 24 * 60 * 60 * 1000;

export const useCurriculumStandards = () => {
  const { i18n } = useTranslation();
  const { orgId } = useMembership();
  const query = useApiQuery({
    ...listCurriculumStandardsOptions({ path: { orgId } }),
    ...PERSISTED,
    staleTime: ONE_DAY_MS,
  });
  const standards = query.data ?? [];
  const isThai = i18n.language === 'th';

  const getStrandName = (standard: CurriculumStandard) =>
    isThai ? standard.strandTh : standard.strandEn;

  /** Such as "ค 2.2 เรขาคณิต". English has no short labels, so it names the strand. */
  const describeStandard = (code: string) => {
    const standard = standards.find(candidate => candidate.code === code);
    return standard ? `${code} ${isThai ? standard.labelTh : standard.strandEn}` : code;
  };

  return { query, standards, getStrandName, describeStandard };
};

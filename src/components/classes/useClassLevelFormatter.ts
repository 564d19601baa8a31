import { useTranslation } from 'react-i18next';

import { useHomeroomFormatter } from '@/components/schools/useHomeroomFormatter';
import type { ClassSummary } from '@/services/api/generated/types.gen';

/** Returns a function that gives a class's homeroom ("ม.2/1"), or its level when it has none. */
export const useClassLevelFormatter = () => {
  const { t } = useTranslation();
  const formatHomeroom = useHomeroomFormatter();

  return function formatClassLevel({ level, roomNumber }: ClassSummary) {
    return roomNumber === null ? t(`levels.${level}`) : formatHomeroom({ level, roomNumber });
  };
};

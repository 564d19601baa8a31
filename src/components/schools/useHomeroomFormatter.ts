import { useTranslation } from 'react-i18next';

import type { Level } from '@/services/api/generated/types.gen';

/** Returns a function that gives a homeroom's name, such as "ม.2/1". */
export const useHomeroomFormatter = () => {
  const { t } = useTranslation();

  return function formatHomeroom(homeroom: { level: Level; roomNumber: number }) {
    return `${t(`levels.${homeroom.level}`)}/${homeroom.roomNumber}`;
  };
};

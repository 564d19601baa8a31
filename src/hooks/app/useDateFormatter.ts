import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { selectOrganisation, useSessionStore } from '@/store/session';
import { createDateFormatter } from '@/utils/dates';

const DEFAULT_TIME_ZONE = 'Asia/Bangkok';

/** Formats in the app's language and the organisation's time zone. */
export const useDateFormatter = () => {
  const { t, i18n } = useTranslation();
  const timeZone = useSessionStore(session => selectOrganisation(session)?.timeZone);

  return useMemo(
    () =>
      createDateFormatter({
        language: i18n.language,
        timeZone: timeZone ?? DEFAULT_TIME_ZONE,
        dayNames: { yesterday: t('yesterday'), today: t('today'), tomorrow: t('tomorrow') },
      }),
    [i18n.language, t, timeZone]
  );
};

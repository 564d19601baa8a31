import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type { ClassExamDetail } from '@/services/api/generated/types.gen';

/** Says when `exam` opens or closes, and when its results are released. */
export const useScheduleText = (exam: ClassExamDetail) => {
  const { t } = useTranslation('exams');
  const { formatDayAndTime } = useDateFormatter();

  const describeWindow = () => {
    if (exam.phase === 'scheduled') {
      return t('schedule.opens', { time: formatDayAndTime(exam.opensAt) });
    }
    if (!exam.closesAt) return t('schedule.noClosingTime');
    const time = formatDayAndTime(exam.closesAt);
    return exam.phase === 'open' ? t('schedule.closes', { time }) : t('schedule.closed', { time });
  };

  const describeRelease = () => {
    if (exam.releaseRule === 'onFinish') return t('schedule.resultsOnFinish');
    if (exam.isReleased) return t('schedule.resultsReleased');
    if (!exam.releasesAt) return t('schedule.resultsManual');
    return t('schedule.resultsAt', { time: formatDayAndTime(exam.releasesAt) });
  };

  return { windowText: describeWindow(), releaseText: describeRelease() };
};

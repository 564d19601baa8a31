import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type { ClassExamDetail } from '@/services/api/generated/types.gen';

const MS_PER_MINUTE = 60_000;

/** Renders only when `closesAt` would end a new attempt before `durationMinutes`. */
export const ShortTimeBanner = ({ exam }: { exam: ClassExamDetail }) => {
  const { t } = useTranslation('exams');
  const { formatTime } = useDateFormatter();
  if (!exam.closesAt) return null;

  const earliestStartMs = Math.max(Date.parse(exam.serverTime), Date.parse(exam.opensAt));
  const availableMinutes = Math.ceil((Date.parse(exam.closesAt) - earliestStartMs) / MS_PER_MINUTE);
  if (availableMinutes >= exam.durationMinutes) return null;

  return (
    <Banner
      tone="amber"
      icon={ClockAlert}
      title={t('intro.shortTimeTitle', { duration: t('minutes', { count: availableMinutes }) })}
      message={t('intro.shortTimeMessage', { time: formatTime(exam.closesAt) })}
    />
  );
};

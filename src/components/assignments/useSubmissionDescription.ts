import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type { TrackedSubmission } from '@/services/api/generated/types.gen';
import { joinDetails } from '@/utils/text';

/** Returns a function that gives the line under a student's name, such as "No. 7 · Sent today 07:12". */
export const useSubmissionDescription = () => {
  const { t } = useTranslation(['assignments', 'common']);
  const { formatShortDayAndTime } = useDateFormatter();

  return function describeSubmission({
    student,
    status,
    firstSubmittedAt,
    late,
    isExtended,
    dueAt,
  }: TrackedSubmission) {
    return joinDetails(
      student.rollNumber !== null && t('common:rollNumber', { number: student.rollNumber }),
      firstSubmittedAt && t('sentAt', { time: formatShortDayAndTime(firstSubmittedAt) }),
      late && status !== 'submitted' && t('status.late'),
      !firstSubmittedAt &&
        isExtended &&
        t('extension.until', { time: formatShortDayAndTime(dueAt) })
    );
  };
};

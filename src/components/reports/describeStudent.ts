import { t } from 'i18next';

import type { ReportStudent } from '@/services/api/generated/types.gen';
import { formatLevelAndRoom } from '@/utils/classNames';
import { joinDetails } from '@/utils/text';

/** Such as "ม.2/1 · No. 4 · 04204". */
export const describeStudent = ({ homeroom, rollNumber, studentCode }: ReportStudent) =>
  joinDetails(
    homeroom && formatLevelAndRoom(homeroom),
    rollNumber !== null && t('rollNumber', { number: rollNumber }),
    studentCode
  );

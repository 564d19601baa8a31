import { t } from 'i18next';

import type { MemberListItem } from '@/services/api/generated/types.gen';

import { formatLevelAndRoom } from './classNames';
import { joinDetails } from './text';

/** "ม.2/1 · เลขที่ 4" when `homeroom` is set, and otherwise the role. */
export const formatMemberDetails = ({ role, homeroom, rollNumber }: MemberListItem) =>
  homeroom
    ? joinDetails(
        formatLevelAndRoom(homeroom),
        rollNumber !== null && t('rollNumber', { number: rollNumber })
      )
    : t(`roles.${role}`);

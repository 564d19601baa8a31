import { useTranslation } from 'react-i18next';

import type { Role } from '@/services/api/generated/types.gen';

export const useRoleOptions = (roles: Role[]) => {
  const { t } = useTranslation(['organisations', 'common']);

  return roles.map(role => ({
    value: role,
    label: t(`common:roles.${role}`),
    description: t(`roleDescriptions.${role}`),
  }));
};

import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { FormResponseStatus } from '@/services/api/generated/types.gen';

export const RESPONSE_TONES = { submitted: 'purple', approved: 'green', rejected: 'red' } as const;

export const ResponseStatusBadge = ({ status }: { status: FormResponseStatus }) => {
  const { t } = useTranslation('forms');

  return <Badge tone={RESPONSE_TONES[status]} label={t(`statuses.${status}`)} />;
};

import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { ContentStatus } from '@/services/api/generated/types.gen';
import type { Tone } from '@/theme';

const STATUS_TONES: Record<ContentStatus, Tone> = {
  draft: 'amber',
  published: 'green',
  unpublished: 'gray',
};

export const ContentStatusBadge = ({ status }: { status: ContentStatus }) => {
  const { t } = useTranslation('content');
  return <Badge tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />;
};

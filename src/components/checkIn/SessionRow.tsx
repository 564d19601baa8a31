import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Presentation from 'lucide-react-native/icons/presentation';
import { useTranslation } from 'react-i18next';

import { Badge, IconTile, ListRow } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type { CheckInSessionSummary } from '@/services/api/generated/types.gen';
import { joinDetails } from '@/utils/text';
import { formatHours } from '@/utils/workHours';

const KIND_ICONS = { work: Briefcase, learn: BookOpen, teach: Presentation };
const STATUS_TONES = {
  open: 'green',
  autoClosed: 'amber',
  pending: 'purple',
  approved: 'green',
  rejected: 'red',
} as const;

interface SessionRowProps {
  session: CheckInSessionSummary;
  onPress?: () => void;
}

export const SessionRow = ({ session, onPress }: SessionRowProps) => {
  const { t } = useTranslation('checkIn');
  const { formatDay, formatTime } = useDateFormatter();
  const status = session.correctionStatus ?? session.status;
  const endText = session.endAt ? formatTime(session.endAt) : t('now');

  return (
    <ListRow
      title={`${formatTime(session.startAt)} – ${endText}`}
      subtitle={joinDetails(
        formatDay(session.startAt),
        t('hours', { hours: formatHours(session.durationSeconds) })
      )}
      leading={
        <IconTile
          icon={KIND_ICONS[session.kind]}
          tone={status === 'closed' ? 'cyan' : STATUS_TONES[status]}
        />
      }
      trailing={
        status === 'closed' ? undefined : (
          <Badge tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />
        )
      }
      onPress={onPress}
    />
  );
};

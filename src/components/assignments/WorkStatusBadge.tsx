import Check from 'lucide-react-native/icons/check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { ClassworkKind, ClassworkStanding } from '@/services/api/generated/types.gen';

interface WorkStatusBadgeProps extends ClassworkStanding {
  maxScore: number | null;
  kind?: ClassworkKind;
}

export const WorkStatusBadge = ({
  status,
  late,
  score,
  maxScore,
  kind = 'assignment',
}: WorkStatusBadgeProps) => {
  const { t } = useTranslation('assignments');

  switch (status) {
    case 'graded':
      return <Badge tone="green" icon={Check} label={`${score}/${maxScore}`} />;
    case 'excused':
      return <Badge icon={CircleSlash} label={t('status.excused')} />;
    case 'returned':
      return <Badge tone="amber" icon={Undo2} label={t('status.returned')} />;
    case 'missing':
      return <Badge tone="red" label={t(kind === 'exam' ? 'status.missed' : 'status.missing')} />;
    case 'assigned':
      return (
        <Badge label={t(kind === 'assignment' ? 'status.notSubmitted' : 'status.notFinished')} />
      );
    case 'submitted':
      if (kind !== 'assignment')
        return <Badge tone="green" icon={Check} label={t('status.finished')} />;
      return late ? (
        <Badge tone="amber" icon={Clock} label={t('status.late')} />
      ) : (
        <Badge tone="purple" label={t('status.submitted')} />
      );
  }
};

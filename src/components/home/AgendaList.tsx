import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Flag from 'lucide-react-native/icons/flag';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import Timer from 'lucide-react-native/icons/timer';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LEARNING_AREA_STYLES } from '@/components/curriculum/learningAreas';
import { Badge, Button, IconTile, ListRow, RowGroup, type IconSource } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type { AgendaItem, AgendaKind } from '@/services/api/generated/types.gen';
import { openPath } from '@/store/pendingLink';
import type { Tone } from '@/theme';
import { formatLevelAndRoom } from '@/utils/classNames';
import { getGivenName, joinDetails } from '@/utils/text';

const KIND_STYLES: Record<AgendaKind, { icon: IconSource; tone: Tone }> = {
  assignment: { icon: PencilLine, tone: 'amber' },
  missingAssignment: { icon: PencilLine, tone: 'red' },
  grading: { icon: ClipboardCheck, tone: 'amber' },
  exam: { icon: Timer, tone: 'blue' },
  closingExam: { icon: Timer, tone: 'amber' },
  lesson: { icon: CirclePlay, tone: 'cyan' },
  liveMeeting: { icon: Video, tone: 'red' },
  meeting: { icon: Video, tone: 'indigo' },
  task: { icon: Flag, tone: 'amber' },
  approval: { icon: BadgeCheck, tone: 'purple' },
  card: { icon: SquareKanban, tone: 'indigo' },
};

const DUE_KINDS: AgendaKind[] = ['assignment', 'lesson'];
// More rows would push the tiles off a phone's first screen.
const COLLAPSED_ROW_COUNT = 3;

const AgendaRow = ({ item }: { item: AgendaItem }) => {
  const { t } = useTranslation('home');
  const { formatShortDay, formatTime, getDayOffset } = useDateFormatter();
  const { room } = item;
  const { icon, tone } = KIND_STYLES[item.kind];
  const time = getDayOffset(item.at) === 0 ? formatTime(item.at) : formatShortDay(item.at);
  const isDueTomorrow = DUE_KINDS.includes(item.kind) && getDayOffset(item.at) === 1;
  const label = isDueTomorrow
    ? t('dueTomorrow')
    : t(`agenda.${item.kind}`, { time, total: item.count });
  const iconTone = item.learningArea ? LEARNING_AREA_STYLES[item.learningArea].tone : tone;
  const text =
    item.kind === 'approval'
      ? {
          title: t('approvalsWaiting'),
          subtitle: joinDetails(getGivenName(item.context), item.title),
        }
      : {
          title: item.title,
          subtitle: joinDetails(item.context, room && formatLevelAndRoom(room)),
        };

  return (
    <ListRow
      {...text}
      leading={<IconTile icon={icon} tone={iconTone} />}
      trailing={<Badge tone={isDueTomorrow ? 'gray' : tone} label={label} />}
      onPress={() => openPath(item.path)}
    />
  );
};

export const AgendaList = ({ items }: { items: AgendaItem[] }) => {
  const { t } = useTranslation('home');
  const [isExpanded, setIsExpanded] = useState(false);
  const shownItems = isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = items.length - shownItems.length;

  return (
    <RowGroup>
      {shownItems.map(item => (
        <AgendaRow key={`${item.kind}:${item.id}`} item={item} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          isCompact
          label={t('showMore', { total: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {items.length === 0 && (
        <ListRow
          title={t('emptyAgenda.title')}
          subtitle={t('emptyAgenda.message')}
          leading={<IconTile icon={CalendarCheck} tone="green" />}
        />
      )}
    </RowGroup>
  );
};

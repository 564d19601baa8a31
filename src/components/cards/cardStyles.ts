import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListChecks from 'lucide-react-native/icons/list-checks';

import type { IconSource } from '@/components/ui';
import type { CardKind } from '@/services/api/generated/types.gen';
import type { Tone } from '@/theme';

export const CARD_STYLES: Record<CardKind, { icon: IconSource; tone: Tone }> = {
  timetable: { icon: CalendarDays, tone: 'indigo' },
  checklist: { icon: ListChecks, tone: 'green' },
  followup: { icon: BellRing, tone: 'amber' },
};

import Building from 'lucide-react-native/icons/building';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Compass from 'lucide-react-native/icons/compass';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Timer from 'lucide-react-native/icons/timer';
import Video from 'lucide-react-native/icons/video';

import type { IconSource } from '@/components/ui';
import type { NotificationCategory } from '@/services/api/generated/types.gen';
import type { Tone } from '@/theme';

export const CATEGORY_STYLES: Record<NotificationCategory, { icon: IconSource; tone: Tone }> = {
  organisation: { icon: Building, tone: 'amber' },
  classes: { icon: GraduationCap, tone: 'blue' },
  exams: { icon: Timer, tone: 'indigo' },
  reports: { icon: ChartColumn, tone: 'purple' },
  portal: { icon: LayoutGrid, tone: 'cyan' },
  chat: { icon: MessageCircle, tone: 'cyan' },
  discover: { icon: Compass, tone: 'pink' },
  meetings: { icon: Video, tone: 'red' },
  work: { icon: SquareCheck, tone: 'green' },
};

import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Compass from 'lucide-react-native/icons/compass';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Library from 'lucide-react-native/icons/library';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import SquareCheck from 'lucide-react-native/icons/square-check';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';

import { Card, GridTile, IconTile, TileGrid, type IconSource } from '@/components/ui';
import type { Tile } from '@/services/api/generated/types.gen';
import { openPath } from '@/store/pendingLink';
import type { Tone } from '@/theme';

const TILES: Record<Tile, { icon: IconSource; tone: Tone; path: string }> = {
  classes: { icon: GraduationCap, tone: 'blue', path: 'classes' },
  lessons: { icon: BookOpen, tone: 'cyan', path: 'lessons' },
  reportCard: { icon: ChartNoAxesColumn, tone: 'purple', path: 'report-card' },
  checkIn: { icon: MapPinCheck, tone: 'green', path: 'check-in' },
  meetings: { icon: Video, tone: 'red', path: 'meetings' },
  tasks: { icon: SquareCheck, tone: 'blue', path: 'tasks' },
  chats: { icon: MessageCircle, tone: 'cyan', path: 'chats' },
  portal: { icon: LayoutGrid, tone: 'indigo', path: 'portal' },
  library: { icon: Library, tone: 'amber', path: 'library' },
  discover: { icon: Compass, tone: 'pink', path: 'discover' },
  forms: { icon: ClipboardPen, tone: 'green', path: 'forms' },
  cards: { icon: SquareKanban, tone: 'indigo', path: 'cards' },
  attendance: { icon: CalendarClock, tone: 'cyan', path: 'attendance' },
  approvals: { icon: BadgeCheck, tone: 'green', path: 'approvals' },
  contentWorkspace: { icon: NotebookPen, tone: 'pink', path: 'content-workspace' },
  people: { icon: Users, tone: 'purple', path: 'people' },
  organisationSettings: { icon: Settings, tone: 'gray', path: 'organisation-settings' },
};

export const HomeTiles = ({ tiles }: { tiles: Tile[] }) => {
  const { t } = useTranslation('home');

  return (
    <Card>
      <TileGrid>
        {tiles.map(tile => (
          <GridTile
            key={tile}
            label={t(`tiles.${tile}`)}
            onPress={() => openPath(TILES[tile].path)}
          >
            <IconTile icon={TILES[tile].icon} tone={TILES[tile].tone} size={52} />
          </GridTile>
        ))}
      </TileGrid>
    </Card>
  );
};

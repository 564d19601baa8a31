import BookMarked from 'lucide-react-native/icons/book-marked';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Bus from 'lucide-react-native/icons/bus';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import CodeXml from 'lucide-react-native/icons/code-xml';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import Globe from 'lucide-react-native/icons/globe';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ImageIcon from 'lucide-react-native/icons/image';
import Languages from 'lucide-react-native/icons/languages';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Music from 'lucide-react-native/icons/music';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Palette from 'lucide-react-native/icons/palette';
import Scale from 'lucide-react-native/icons/scale';
import Shapes from 'lucide-react-native/icons/shapes';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Telescope from 'lucide-react-native/icons/telescope';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Wallet from 'lucide-react-native/icons/wallet';

import type { IconSource } from '@/components/ui';
import type { PortalMediaType, TileIcon } from '@/services/api/generated/types.gen';

export const TILE_ICONS: Record<TileIcon, IconSource> = {
  globe: Globe,
  calendar: CalendarDays,
  book: BookMarked,
  graduation: GraduationCap,
  food: Utensils,
  bus: Bus,
  shapes: Shapes,
  languages: Languages,
  code: CodeXml,
  telescope: Telescope,
  form: ClipboardPen,
  document: FileText,
  folder: Folder,
  rules: Scale,
  money: Wallet,
  health: HeartPulse,
  people: Users,
  chat: MessageCircle,
  mail: Mail,
  news: Newspaper,
  sport: Trophy,
  art: Palette,
  work: Briefcase,
  chart: ChartColumn,
  help: LifeBuoy,
  app: Smartphone,
  video: CirclePlay,
  music: Music,
  image: ImageIcon,
  safety: ShieldCheck,
};

export const MEDIA_TILE_ICONS: Record<PortalMediaType, TileIcon> = {
  video: 'video',
  audio: 'music',
  image: 'image',
  pdf: 'document',
};

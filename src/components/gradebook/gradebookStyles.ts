import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Timer from 'lucide-react-native/icons/timer';

import type { IconSource } from '@/components/ui';
import type { GradebookItemKind, GradePart } from '@/services/api/generated/types.gen';
import type { Tone } from '@/theme';

export const PART_TONES: Record<GradePart, Tone> = {
  beforeMidterm: 'blue',
  midterm: 'purple',
  afterMidterm: 'green',
  final: 'pink',
};

export const ITEM_KIND_STYLES: Record<GradebookItemKind, { icon: IconSource; tone: Tone }> = {
  assignment: { icon: ClipboardList, tone: 'blue' },
  exam: { icon: Timer, tone: 'purple' },
  column: { icon: PencilLine, tone: 'cyan' },
};

export const UNSCORED_STATE_TONES = {
  excused: 'gray',
  unmarked: 'purple',
  notDue: 'gray',
  missing: 'red',
} satisfies Record<string, Tone>;

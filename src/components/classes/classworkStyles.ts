import CirclePlay from 'lucide-react-native/icons/circle-play';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Timer from 'lucide-react-native/icons/timer';

import type { IconSource } from '@/components/ui';
import type { ClassworkKind } from '@/services/api/generated/types.gen';
import type { Tone } from '@/theme';

export const CLASSWORK_STYLES: Record<ClassworkKind, { icon: IconSource; tone: Tone }> = {
  assignment: { icon: PencilLine, tone: 'blue' },
  exam: { icon: Timer, tone: 'indigo' },
  lesson: { icon: CirclePlay, tone: 'cyan' },
};

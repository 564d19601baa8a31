import Feather from 'lucide-react-native/icons/feather';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import Palette from 'lucide-react-native/icons/palette';
import Sigma from 'lucide-react-native/icons/sigma';
import Sprout from 'lucide-react-native/icons/sprout';

import type { IconSource } from '@/components/ui';
import type { LearningArea } from '@/services/api/generated/types.gen';
import type { Tone } from '@/theme';

export const LEARNING_AREA_STYLES: Record<LearningArea, { icon: IconSource; tone: Tone }> = {
  mathematics: { icon: Sigma, tone: 'blue' },
  science: { icon: FlaskConical, tone: 'green' },
  thai: { icon: Feather, tone: 'pink' },
  foreignLanguages: { icon: Languages, tone: 'purple' },
  socialStudies: { icon: Landmark, tone: 'amber' },
  health: { icon: HeartPulse, tone: 'red' },
  arts: { icon: Palette, tone: 'indigo' },
  occupations: { icon: Sprout, tone: 'cyan' },
};

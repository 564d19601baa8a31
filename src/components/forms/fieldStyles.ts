import Calendar from 'lucide-react-native/icons/calendar';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Hash from 'lucide-react-native/icons/hash';
import Signature from 'lucide-react-native/icons/signature';
import Type from 'lucide-react-native/icons/type';

import type { IconSource } from '@/components/ui';
import type { FormFieldType } from '@/services/api/generated/types.gen';
import type { Tone } from '@/theme';

export const FIELD_STYLES: Record<FormFieldType, { icon: IconSource; tone: Tone }> = {
  text: { icon: Type, tone: 'blue' },
  number: { icon: Hash, tone: 'amber' },
  choice: { icon: CircleDot, tone: 'purple' },
  date: { icon: Calendar, tone: 'green' },
  signature: { icon: Signature, tone: 'pink' },
};

import Building from 'lucide-react-native/icons/building';
import School from 'lucide-react-native/icons/school';

export const ORGANISATION_TYPE_STYLES = {
  school: { icon: School, tone: 'blue' },
  work: { icon: Building, tone: 'indigo' },
} as const;

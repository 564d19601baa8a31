import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Badge } from '@/components/ui';
import type {
  AttendanceStanding,
  ClassAttendanceSummary,
} from '@/services/api/generated/types.gen';
import type { Tone } from '@/theme';

export const ATTENDANCE_TONES: Record<AttendanceStanding, Tone> = {
  sufficient: 'green',
  nearMinimum: 'amber',
  belowMinimum: 'red',
};

export const AttendanceBadge = ({ attendance }: { attendance: ClassAttendanceSummary }) =>
  attendance.percent !== null && (
    <Badge
      tone={ATTENDANCE_TONES[attendance.standing]}
      icon={attendance.standing === 'sufficient' ? undefined : TriangleAlert}
      label={`${attendance.percent}%`}
    />
  );

import Check from 'lucide-react-native/icons/check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import { useTranslation } from 'react-i18next';

import type { LocationAccess, LocationFix } from '@/adapters/checkIn';
import { Badge, Column, Text } from '@/components/ui';
import type { CheckInRules } from '@/services/api/generated/types.gen';
import { measureDistanceM } from '@/utils/geography';

import { isSettingsProblem } from './LocationProblemState';

const BADGE_STYLES = {
  unavailable: { tone: 'amber', icon: LocateOff },
  locating: { tone: 'gray', icon: Crosshair },
  inaccurate: { tone: 'amber', icon: Crosshair },
  outside: { tone: 'red', icon: MapPinX },
  inside: { tone: 'green', icon: Check },
  anywhere: { tone: 'green', icon: Check },
} as const;

interface PositionStatusProps {
  access: LocationAccess | null;
  fix: LocationFix | null;
  rules: CheckInRules | undefined;
}

const classifyPosition = ({ access, fix, rules }: PositionStatusProps) => {
  if (isSettingsProblem(access)) return 'unavailable';
  if (!fix || !rules) return 'locating';
  if (fix.accuracyM > rules.maxAccuracyM) return 'inaccurate';
  if (!rules.zone) return 'anywhere';
  return measureDistanceM(rules.zone, fix) > rules.zone.radiusM ? 'outside' : 'inside';
};

/** Advisory only: the server validates the position at check-in. */
export const PositionStatus = (props: PositionStatusProps) => {
  const { t } = useTranslation('checkIn');
  const status = classifyPosition(props);

  return (
    <Column fill gap="xs" align="flex-end">
      <Badge {...BADGE_STYLES[status]} label={t(`position.${status}`)} />
      {props.fix && (
        <Text variant="secondary">
          {t('accuracy', { metres: Math.round(props.fix.accuracyM) })}
        </Text>
      )}
    </Column>
  );
};

import Clock from 'lucide-react-native/icons/clock';
import Crosshair from 'lucide-react-native/icons/crosshair';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useAdapters } from '@/hooks/app/useServices';

const ICONS = { denied: MapPinOff, servicesOff: LocateOff, approximate: Crosshair };

/** A problem that only the device's settings can solve. */
export type SettingsProblem = keyof typeof ICONS;

export const isSettingsProblem = (problem: string | null): problem is SettingsProblem =>
  problem !== null && problem in ICONS;

interface LocationProblemStateProps {
  problem: SettingsProblem;
  onRetry: () => void;
}

export const LocationProblemState = ({ problem, onRetry }: LocationProblemStateProps) => {
  const { t } = useTranslation(['checkIn', 'common']);
  const { system } = useAdapters();

  return (
    <EmptyState
      icon={ICONS[problem]}
      accentIcons={[Clock, ShieldCheck]}
      tone="cyan"
      title={t(`refusals.${problem}.title`)}
      message={t(`refusals.${problem}.message`)}
      action={{ label: t('common:openSettings'), icon: Settings, onPress: system.openSettings }}
      secondaryAction={{ label: t('common:retry'), onPress: onRetry }}
    />
  );
};

import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useAdapters } from '@/hooks/app/useServices';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationQueries';

export const NotificationPermissionBanner = () => {
  const { t } = useTranslation(['notifications', 'common']);
  const { system } = useAdapters();
  const { permission, requestPermission } = useNotificationPermission();
  if (!permission || permission === 'granted') return null;

  const action =
    permission === 'denied'
      ? { label: t('common:openSettings'), onPress: system.openSettings }
      : { label: t('permission.action'), onPress: requestPermission };

  return <Banner tone="amber" icon={BellOff} title={t('permission.title')} action={action} />;
};

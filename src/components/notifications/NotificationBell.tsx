import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge, IconButton } from '@/components/ui';

/** For a gradient header. */
export const NotificationBell = ({ unreadCount }: { unreadCount: number }) => {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();

  return (
    <View>
      <IconButton
        icon={Bell}
        variant="onGradient"
        label={unreadCount > 0 ? t('titleWithUnread', { count: unreadCount }) : t('title')}
        onPress={() => navigation.navigate('NotificationInbox')}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={unreadCount} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -6, right: -6, pointerEvents: 'none' },
});

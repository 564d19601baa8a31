import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CheckInCard } from '@/components/checkIn/CheckInCard';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { OrganisationSheet } from '@/components/organisations/OrganisationSheet';
import { Avatar, Column, Gradient, Icon, Row, Text, Touchable } from '@/components/ui';
import { useAccountQuery } from '@/hooks/accounts/useAccountQueries';
import { useMembership } from '@/hooks/app/useMembership';
import type { Home } from '@/services/api/generated/types.gen';
import { sizes, spacing } from '@/theme';
import { getGivenName } from '@/utils/text';

const CARD_OVERLAP = 40;

interface HomeHeaderProps {
  home: Home | undefined;
  fetchedAt: number;
}

export const HomeHeader = ({ home, fetchedAt }: HomeHeaderProps) => {
  const { t } = useTranslation('home');
  const { organisation } = useMembership();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A person who is waiting for approval cannot load `home`.
  const account = useAccountQuery(organisation.status === 'invited').data;
  const person = home?.person ?? account;
  const paddingBottom = spacing.gutter + (home ? CARD_OVERLAP : 0);
  const paddingTop = useSafeAreaInsets().top + spacing.gap;

  return (
    <View>
      <Gradient hasRings style={[styles.header, { paddingTop, paddingBottom }]}>
        <Row>
          <Avatar person={person ?? { displayName: organisation.name }} size={46} isOnGradient />
          <Column fill gap="none" align="flex-start">
            <Text role="heading" variant="header" color="onGradient" numberOfLines={1}>
              {t('greeting', { name: getGivenName(person?.displayName ?? '') })}
            </Text>
            <Touchable
              aria-label={t('switchOrganisation', { name: organisation.name })}
              hitSlop={spacing.gap}
              onPress={() => setIsSheetOpen(true)}
              style={styles.switcher}
            >
              <Text variant="secondary" color="onGradient" numberOfLines={1}>
                {organisation.name}
              </Text>
              <Icon source={ChevronDown} color="onGradient" size={16} />
            </Touchable>
          </Column>
          {home && <NotificationBell unreadCount={home.unreadNotificationCount} />}
        </Row>
        <OrganisationSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
      </Gradient>
      {home && (
        <View style={styles.card}>
          <CheckInCard state={home.checkIn} fetchedAt={fetchedAt} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter },
  card: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  switcher: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

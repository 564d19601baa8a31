import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OrganisationSheet } from '@/components/organisations/OrganisationSheet';
import { Avatar, Column, Gradient, Icon, Row, Text, Touchable } from '@/components/ui';
import { useMembership } from '@/hooks/app/useMembership';
import type { Person } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme';
import { getGivenName } from '@/utils/text';

export const HomeHeader = ({ person }: { person: Person | undefined }) => {
  const { t } = useTranslation('home');
  const { organisation } = useMembership();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const paddingTop = useSafeAreaInsets().top + spacing.gap;

  return (
    <Gradient hasRings style={[styles.header, { paddingTop }]}>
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
      </Row>
      <OrganisationSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Gradient>
  );
};

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingBottom: 20 },
  switcher: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomBar, Icon, Text, Touchable } from '@/components/ui';
import type { TabName } from '@/routes';
import { createStylesHook, radii, spacing } from '@/theme';

import type { TabDefinition } from './definitions';

interface TabBarProps extends BottomTabBarProps {
  tabs: (TabDefinition & { name: TabName })[];
}

export const TabBar = ({ tabs, state, navigation, insets }: TabBarProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingStyle = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };

  return (
    <BottomBar role="tablist" style={[styles.bar, paddingStyle]}>
      {tabs.map(({ name, icon, Badge }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'primary' : 'mutedText';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon source={icon} color={color} size={22} />
              <View style={styles.badge}>{Badge && <Badge />}</View>
            </View>
            <Text
              variant={isSelected ? 'badge' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </BottomBar>
  );
};

const useStyles = createStylesHook(palette => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  tab: { flex: 1, alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xs },
  pill: { paddingHorizontal: 17, paddingVertical: 3, borderRadius: radii.pill },
  selectedPill: { backgroundColor: palette.tones.cyan.tint },
  badge: { position: 'absolute', top: -6, left: 32, flexDirection: 'row', width: 40 },
}));

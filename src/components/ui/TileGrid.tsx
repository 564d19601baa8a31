import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export const TileGrid = ({ children }: { children: ReactNode }) => (
  <View style={styles.grid}>{children}</View>
);

interface GridTileProps {
  label: string;
  /** Usually an `IconTile` of size 52. */
  children: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
}

export const GridTile = ({ label, children, onPress, onLongPress }: GridTileProps) => (
  <Touchable aria-label={label} onPress={onPress} onLongPress={onLongPress} style={styles.tile}>
    {children}
    <Text variant="caption" align="center" numberOfLines={2}>
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.gap, marginHorizontal: -8 },
  tile: { width: '25%', alignItems: 'center', gap: 6 },
});

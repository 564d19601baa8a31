import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { createStylesHook, MAX_FONT_SCALE } from '@/theme';

const NAME_WIDTH = 136;
const CELL_WIDTH = 72;

export const useGridWidths = () => {
  const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
  // Names grow less, so that scores still fit beside them on a small phone.
  return { nameWidth: NAME_WIDTH * Math.sqrt(scale), cellWidth: CELL_WIDTH * scale };
};

interface FixedCellProps {
  scrollX: SharedValue<number>;
  children: ReactNode;
}

/** A row's first cell, which stays at the left edge while the grid scrolls sideways. */
export const FixedCell = ({ scrollX, children }: FixedCellProps) => {
  const styles = useGridStyles();
  const width = useGridWidths().nameWidth;
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));

  return (
    <Animated.View style={[styles.fixedCell, { width }, offsetStyle]}>{children}</Animated.View>
  );
};

export const useGridStyles = createStylesHook(palette => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  fixedCell: {
    zIndex: 1,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    boxShadow: `2px 0 0 ${palette.background}`,
  },
  cell: { minHeight: 56, paddingHorizontal: 4, alignItems: 'center', justifyContent: 'center' },
  totalCell: { backgroundColor: palette.tones.cyan.tint },
}));

import { FlashList } from '@shopify/flash-list';
import { useContext, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { createStylesHook, MAX_FONT_SCALE } from '@/theme';

import { BottomInsetContext, useRefreshControl } from './ScrollContent';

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

interface FixedColumnGridProps<Item> {
  rows: readonly Item[];
  /** The total width of the cells after the `FixedCell`. */
  scrollingWidth: number;
  /** Applied when the grid is first laid out. */
  initialScrollX?: number;
  getKey: (row: Item) => string;
  renderHeader: (scrollX: SharedValue<number>) => ReactNode;
  renderRow: (row: Item, scrollX: SharedValue<number>) => ReactElement;
  onRefresh: () => Promise<unknown>;
}

/** The header stays in view vertically, and each row's `FixedCell` horizontally. */
export const FixedColumnGrid = <Item,>(props: FixedColumnGridProps<Item>) => {
  const { rows, scrollingWidth, initialScrollX, getKey, renderHeader, renderRow, onRefresh } =
    props;
  const styles = useGridStyles();
  const { nameWidth } = useGridWidths();
  const windowWidth = useWindowDimensions().width;
  const [height, setHeight] = useState<number>();
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollX.set(event.contentOffset.x));
  const scrollRef = useRef<Animated.ScrollView>(null);
  const pendingScrollX = useRef(initialScrollX);

  const applyInitialScroll = () => {
    if (pendingScrollX.current)
      scrollRef.current?.scrollTo({ x: pendingScrollX.current, animated: false });
    pendingScrollX.current = undefined;
  };

  return (
    <View style={styles.grid} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        bounces={false}
        overScrollMode="never"
        onScroll={handleScroll}
        onContentSizeChange={applyInitialScroll}
        style={StyleSheet.absoluteFill}
      >
        <View style={{ width: Math.max(nameWidth + scrollingWidth, windowWidth), height }}>
          {renderHeader(scrollX)}
          <FlashList
            data={rows}
            keyExtractor={getKey}
            renderItem={({ item }) => renderRow(item, scrollX)}
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={useRefreshControl(onRefresh)}
            contentContainerStyle={{ paddingBottom: useContext(BottomInsetContext) }}
          />
        </View>
      </Animated.ScrollView>
    </View>
  );
};

export const useGridStyles = createStylesHook(palette => ({
  grid: { flex: 1 },
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  fixedCell: {
    flexGrow: 1,
    zIndex: 1,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    boxShadow: `2px 0 0 ${palette.background}`,
  },
  cell: { minHeight: 56, paddingHorizontal: 4, alignItems: 'center', justifyContent: 'center' },
  totalCell: { backgroundColor: palette.tones.cyan.tint },
}));

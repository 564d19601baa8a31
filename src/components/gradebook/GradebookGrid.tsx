import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { useRefreshControl } from '@/components/ui';
import type { Gradebook } from '@/services/api/generated/types.gen';

import { GradebookGridHeader } from './GradebookGridHeader';
import { GradebookGridRow } from './GradebookGridRow';
import { useGridWidths } from './gridLayout';

interface GradebookGridProps {
  classId: string;
  gradebook: Gradebook;
  onRefresh: () => Promise<unknown>;
}

/** Students by items. The header stays in view vertically, and the names horizontally. */
export const GradebookGrid = ({ classId, gradebook, onRefresh }: GradebookGridProps) => {
  const { items, rows } = gradebook;
  const { nameWidth, cellWidth } = useGridWidths();
  const [height, setHeight] = useState<number>();
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollX.set(event.contentOffset.x));

  return (
    <View style={styles.grid} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <Animated.ScrollView
        horizontal
        bounces={false}
        overScrollMode="never"
        onScroll={handleScroll}
        style={StyleSheet.absoluteFill}
      >
        <View style={{ width: nameWidth + (items.length + 1) * cellWidth, height }}>
          <GradebookGridHeader classId={classId} gradebook={gradebook} scrollX={scrollX} />
          <FlashList
            data={rows}
            extraData={items}
            keyExtractor={row => row.student.id}
            renderItem={({ item: row }) => (
              <GradebookGridRow classId={classId} items={items} row={row} scrollX={scrollX} />
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={useRefreshControl(onRefresh)}
          />
        </View>
      </Animated.ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({ grid: { flex: 1 } });

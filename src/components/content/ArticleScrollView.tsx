import { useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { useContentStyle } from '@/components/ui';
import { spacing } from '@/theme';

// Only the Finish button completes an article.
const MAX_READ_FRACTION = 0.99;
const SCROLL_EVENT_INTERVAL_MS = 250;

interface ArticleScrollViewProps {
  initialFraction: number;
  onPositionChange: (fraction: number) => void;
  /** The measured part. */
  article: ReactNode;
  appendix: ReactNode;
}

/** Opens where the reader stopped, and reports how far through `article` they have scrolled. */
export const ArticleScrollView = (props: ArticleScrollViewProps) => {
  const { initialFraction, onPositionChange, article, appendix } = props;
  const scrollRef = useRef<ScrollView>(null);
  const layout = useRef({ viewportHeight: 0, articleHeight: 0, isRestored: false });

  const getScrollRange = () =>
    Math.max(1, layout.current.articleHeight - layout.current.viewportHeight / 2);

  const updateLayout = (changes: { viewportHeight: number } | { articleHeight: number }) => {
    const { viewportHeight, articleHeight, isRestored } = Object.assign(layout.current, changes);
    if (isRestored || !viewportHeight || !articleHeight) return;
    layout.current.isRestored = true;
    scrollRef.current?.scrollTo({ y: initialFraction * getScrollRange(), animated: false });
  };

  const handleScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const fraction = nativeEvent.contentOffset.y / getScrollRange();
    if (fraction > 0) onPositionChange(Math.min(fraction, MAX_READ_FRACTION));
  };

  return (
    <ScrollView
      ref={scrollRef}
      onScroll={handleScroll}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onLayout={({ nativeEvent }) => updateLayout({ viewportHeight: nativeEvent.layout.height })}
      contentContainerStyle={[useContentStyle(), styles.column]}
    >
      <View
        onLayout={({ nativeEvent }) => updateLayout({ articleHeight: nativeEvent.layout.height })}
        style={styles.column}
      >
        {article}
      </View>
      {appendix}
    </ScrollView>
  );
};

const styles = StyleSheet.create({ column: { gap: spacing.gap } });

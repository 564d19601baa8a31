import { createContext, useContext, useState, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, type View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardController,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';

import { useIsOnline } from '@/hooks/app/useIsOnline';
import { sizes, spacing, usePalette } from '@/theme';

// Shows the lower edge of a focused field, and the line of its hint or error.
const FIELD_CLEARANCE = 48;

/** The space that `Screen` needs at the end of its content: the home bar and a floating button. */
export const BottomInsetContext = createContext(0);

/** The height of `Screen`'s footer above an open keyboard. A focused field must clear both. */
export const FooterHeightContext = createContext(0);

const ScrollRefContext = createContext<AnimatedRef<KeyboardAwareScrollViewRef> | undefined>(
  undefined
);

/** The enclosing `ScrollContent`'s scroll view. */
export const useScrollRef = () => useContext(ScrollRefContext);

// React Native's type definitions omit this method of `ScrollView`.
type ScrollViewRef = KeyboardAwareScrollViewRef & { getInnerViewRef: () => View };

/** Returns a function that scrolls the enclosing `ScrollContent`, if any, to `view`. */
export const useScrollToView = () => {
  const scrollRef = useScrollRef();

  return async (view: View | null) => {
    if (!scrollRef) return;
    // A closing keyboard restores the scroll offset, so it must close first.
    await KeyboardController.dismiss();
    const scrollView = scrollRef.current as ScrollViewRef | null;
    if (!scrollView) return;
    view?.measureLayout(scrollView.getInnerViewRef(), (_, top) =>
      scrollView.scrollTo({ y: top - spacing.gutter })
    );
  };
};

export const useContentStyle = () => [
  styles.content,
  { paddingBottom: spacing.gutter + useContext(BottomInsetContext) },
];

/** Spins only for the user's own pull, not for a refetch in the background. */
export const useRefreshControl = (onRefresh?: () => Promise<unknown>) => {
  const { primary } = usePalette();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  };

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={handleRefresh}
        tintColor={primary}
        colors={[primary]}
      />
    )
  );
};

interface ScrollContentProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
  isScrollEnabled?: boolean;
}

/** A screen's scrolling body, with gutters and gaps. It keeps the focused field in view. */
export const ScrollContent = ({ children, onRefresh, isScrollEnabled }: ScrollContentProps) => {
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={useContext(FooterHeightContext) + FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      scrollEnabled={isScrollEnabled}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[useContentStyle(), styles.column]}
    >
      <ScrollRefContext value={scrollRef}>{children}</ScrollRefContext>
    </KeyboardAwareScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    paddingTop: spacing.gutter,
    paddingHorizontal: spacing.gutter,
  },
  column: { gap: spacing.gap },
});

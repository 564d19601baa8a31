import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useFeedbackStore } from '@/store/feedback';
import { radii, shadows, spacing } from '@/theme';

import { Banner } from './Banner';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 8000;
const HEADER_HEIGHT = 64;
const APPEARANCES = {
  success: { tone: 'green', icon: CircleCheck },
  warning: { tone: 'amber', icon: CircleAlert },
  error: { tone: 'red', icon: CircleAlert },
} as const;

/** Shows `showToast` messages below the header, where the keyboard cannot cover them. */
export const ToastHost = () => {
  const toast = useFeedbackStore(state => state.toast);
  const top = useSafeAreaInsets().top + HEADER_HEIGHT;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, kind = 'success', action } = toast;
  const runAction = () => {
    hideToast();
    action?.onPress();
  };

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      style={[styles.toast, { top, pointerEvents: action ? 'auto' : 'none' }]}
    >
      <Banner
        {...APPEARANCES[kind]}
        title={message}
        action={action && { label: action.label, onPress: runAction }}
      />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    borderRadius: radii.button,
    boxShadow: shadows.raised,
  },
});

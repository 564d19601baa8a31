import { NavigationContainerRefContext } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useFeedbackStore, type Toast } from '@/store/feedback';
import { useToastLayout } from '@/store/toastLayout';
import { radii, shadows, sizes, spacing, usePalette } from '@/theme';

import { Banner } from './Banner';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 8000;
// A save shows its toast and then closes its form. That navigation must not hide the toast.
const NAVIGATION_GRACE_MS = 300;
const APPEARANCES = {
  success: { tone: 'green', icon: CircleCheck },
  warning: { tone: 'amber', icon: CircleAlert },
  error: { tone: 'red', icon: CircleAlert },
} as const;

/** Hides `toast` after its duration, or when the user opens another screen. */
const useToastExpiry = (toast: Toast) => {
  const navigation = useContext(NavigationContainerRefContext);

  useEffect(() => {
    let removeListener: (() => void) | undefined;
    const graceTimer = setTimeout(() => {
      const routeKey = navigation?.getCurrentRoute()?.key;
      removeListener = navigation?.addListener('state', () => {
        if (navigation.getCurrentRoute()?.key !== routeKey) hideToast();
      });
    }, NAVIGATION_GRACE_MS);
    const expiryTimer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => {
      clearTimeout(graceTimer);
      clearTimeout(expiryTimer);
      removeListener?.();
    };
  }, [navigation, toast]);
};

const ToastView = ({ toast }: { toast: Toast }) => {
  const { message, kind = 'success', action } = toast;
  const insets = useSafeAreaInsets();
  const { barHeight, openSheetCount } = useToastLayout();
  const borderColor = usePalette().tones[APPEARANCES[kind].tone].foreground;
  const isAtBottom = openSheetCount === 0;
  const position = isAtBottom
    ? { bottom: Math.max(barHeight, insets.bottom) + spacing.gap }
    : { top: insets.top + spacing.gap };

  useToastExpiry(toast);
  useEffect(() => AccessibilityInfo.announceForAccessibility(toast.message), [toast]);

  const runAction = () => {
    hideToast();
    action?.onPress();
  };

  return (
    <KeyboardStickyView
      enabled={isAtBottom}
      offset={{ opened: isAtBottom ? insets.bottom : 0 }}
      style={[styles.container, position, { pointerEvents: action ? 'auto' : 'none' }]}
    >
      <Animated.View entering={FadeIn.duration(150)} style={[styles.toast, { borderColor }]}>
        <Banner
          {...APPEARANCES[kind]}
          title={message}
          action={action && { label: action.label, onPress: runAction }}
        />
      </Animated.View>
    </KeyboardStickyView>
  );
};

/** Shows `showToast` messages above the bottom bars and the keyboard, or at the top over a sheet. */
export const ToastHost = () => {
  const toast = useFeedbackStore(state => state.toast);
  return toast && <ToastView toast={toast} />;
};

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    borderWidth: 1,
    borderRadius: radii.button + 1,
    boxShadow: shadows.raised,
  },
});

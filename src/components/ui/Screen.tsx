import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '@/hooks/app/useIsOnline';
import { createStylesHook, sizes, spacing, usePalette } from '@/theme';

import { Banner } from './Banner';
import { BottomBar } from './BottomBar';
import { RegisterOfflineStateContext } from './QueryView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { BottomInsetContext, FooterHeightContext } from './ScrollContent';
import { Row } from './Stack';

interface ScreenProps extends ScreenHeaderProps {
  /** Replaces the standard header, and pads for the status bar itself. */
  header?: ReactNode;
  hasLightStatusBar?: boolean;
  /** Replaces the standard text of the offline banner. Null hides the banner. */
  offlineMessage?: string | null;
  /** A row of buttons, pinned to the bottom and lifted by the keyboard. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
  children?: ReactNode;
}

/** The standard text promises saved information, so it is left out above an offline state. */
const useOfflineBanner = (offlineMessage: ScreenProps['offlineMessage']) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [offlineStateCount, setOfflineStateCount] = useState(0);
  const registerOfflineState = useCallback(() => {
    setOfflineStateCount(count => count + 1);
    return () => setOfflineStateCount(count => count - 1);
  }, []);
  const standardMessage = offlineStateCount === 0 ? t('offline.banner') : null;
  const message = offlineMessage === undefined ? standardMessage : offlineMessage;

  return { bannerMessage: isOnline ? null : message, registerOfflineState };
};

export const Screen = (props: ScreenProps) => {
  const { header, hasLightStatusBar, offlineMessage, footer, floatingAction, children } = props;
  const styles = useStyles();
  const { isDark } = usePalette();
  const isFocused = useIsFocused();
  const { bannerMessage, registerOfflineState } = useOfflineBanner(offlineMessage);
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const homeBarInset = hasTabBar ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const bodyInset = footer ? 0 : homeBarInset;

  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {isFocused && <StatusBar style={isDark || hasLightStatusBar ? 'light' : 'dark'} />}
      {header ?? <ScreenHeader {...props} />}
      {!!bannerMessage && <Banner isFullWidth tone="amber" icon={WifiOff} title={bannerMessage} />}
      <View style={styles.body}>
        <BottomInsetContext
          value={bodyInset + (floatingAction ? sizes.control + spacing.gutter : 0)}
        >
          <FooterHeightContext value={footer ? footerHeight : 0}>
            <RegisterOfflineStateContext value={registerOfflineState}>
              {children}
            </RegisterOfflineStateContext>
          </FooterHeightContext>
        </BottomInsetContext>
        {!!floatingAction && (
          <BottomBar style={[styles.floating, { paddingBottom: bodyInset + spacing.gutter }]}>
            {floatingAction}
          </BottomBar>
        )}
      </View>
      {!!footer && (
        <KeyboardStickyView offset={{ opened: homeBarInset }} style={styles.footer}>
          <BottomBar style={[styles.footerBar, { paddingBottom: homeBarInset + spacing.gap }]}>
            <Row
              onLayout={event => setFooterHeight(event.nativeEvent.layout.height + 2 * spacing.gap)}
            >
              {footer}
            </Row>
          </BottomBar>
        </KeyboardStickyView>
      )}
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  screen: { flex: 1, backgroundColor: palette.background },
  body: { flex: 1 },
  floating: { position: 'absolute', right: spacing.gutter, bottom: 0, pointerEvents: 'box-none' },
  footer: { borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.surface },
  footerBar: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    paddingTop: spacing.gap,
    paddingHorizontal: spacing.gutter,
  },
}));

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Gradient, Icon, Row, Text, Touchable, type IconSource } from '@/components/ui';
import { createStylesHook, radii, spacing, type ColorName } from '@/theme';

export interface BubbleStatus {
  label: string;
  icon: IconSource;
  color?: ColorName;
}

interface BubbleProps {
  isOwn: boolean;
  /** `gradient` needs `onGradient` content. `bare` is for a photo, which is its own frame. */
  variant: 'gradient' | 'surface' | 'bare';
  time?: string;
  status?: BubbleStatus;
  onPress?: () => void;
  onShowActions?: () => void;
  children: ReactNode;
}

export const Bubble = (props: BubbleProps) => {
  const { isOwn, variant, time, status, onShowActions, onPress = onShowActions, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const style = [styles.bubble, styles[variant], isOwn ? styles.own : styles.other];
  const content = (
    <>
      {variant === 'gradient' && <Gradient style={[StyleSheet.absoluteFill, styles.backdrop]} />}
      {children}
    </>
  );

  return (
    <Column gap="none" align={isOwn ? 'flex-end' : 'flex-start'}>
      {onPress ? (
        <Touchable
          onPress={onPress}
          onLongPress={onShowActions}
          accessibilityActions={[{ name: 'longpress', label: t('more') }]}
          onAccessibilityAction={onShowActions}
          style={style}
        >
          {content}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
      <Row gap="xs" style={styles.footer}>
        {!!time && (
          <Text variant="caption" color="mutedText">
            {time}
          </Text>
        )}
        {status && (
          <>
            <Icon source={status.icon} color={status.color ?? 'mutedText'} size={14} />
            <Text variant="caption" color={status.color === 'red' ? 'red' : 'mutedText'}>
              {status.label}
            </Text>
          </>
        )}
      </Row>
    </Column>
  );
};

const useStyles = createStylesHook(palette => {
  const padding = { paddingHorizontal: 13, paddingVertical: 10 };
  return {
    bubble: { maxWidth: '82%', gap: spacing.xs, borderRadius: radii.card, overflow: 'hidden' },
    own: { borderBottomRightRadius: 5 },
    other: { borderBottomLeftRadius: 5 },
    gradient: padding,
    surface: {
      ...padding,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.surface,
    },
    bare: {},
    backdrop: { pointerEvents: 'none' },
    footer: { maxWidth: '90%', paddingHorizontal: spacing.xs, paddingTop: 2 },
  };
});

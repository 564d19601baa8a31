import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, spacing, type ColorName } from '@/theme';

import { IconButton } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';

export const BackButton = ({ isClose, color }: { isClose?: boolean; color?: ColorName }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon={isClose ? X : ArrowLeft}
      label={isClose ? t('close') : t('back')}
      color={color}
      onPress={navigation.goBack}
    />
  );
};

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: ReactNode;
  /** `tab` has a large title, `stack` a back arrow, and `modal` a close button. */
  variant?: 'tab' | 'stack' | 'modal';
  actions?: ReactNode;
}

export const ScreenHeader = ({
  title,
  subtitle,
  variant = 'stack',
  actions,
}: ScreenHeaderProps) => {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const isTab = variant === 'tab';

  return (
    <Row gap="xs" style={[isTab ? styles.tabHeader : styles.stackHeader, { paddingTop }]}>
      {!isTab && <BackButton isClose={variant === 'modal'} />}
      <Column fill gap="none" justify="center" style={styles.titles}>
        <Text role="heading" variant={isTab ? 'title' : 'header'} numberOfLines={1}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </Column>
      {actions}
    </Row>
  );
};

const useStyles = createStylesHook(palette => ({
  tabHeader: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  stackHeader: {
    paddingLeft: spacing.xs,
    paddingRight: spacing.gap,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  titles: { minHeight: 44 },
}));

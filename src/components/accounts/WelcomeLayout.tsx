import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  BackButton,
  Button,
  Card,
  Column,
  Row,
  Screen,
  ScrollContent,
  Text,
} from '@/components/ui';
import { usePreferences } from '@/store/preferences';
import { sizes, spacing } from '@/theme';

import { BrandMark } from './BrandMark';

interface WelcomeLayoutProps {
  title: string;
  subtitle: string;
  hasBackButton?: boolean;
  children: ReactNode;
  /** Shown below the card. */
  link?: ReactNode;
}

/** The frame of the screens that come before Home. */
export const WelcomeLayout = (props: WelcomeLayoutProps) => {
  const { title, subtitle, hasBackButton, children, link } = props;
  const { t, i18n } = useTranslation();
  const otherLanguage = i18n.language === 'th' ? 'en' : 'th';

  const header = (
    <Row style={[styles.header, { paddingTop: useSafeAreaInsets().top + spacing.sm }]}>
      <Row fill style={styles.backSlot}>
        {hasBackButton && <BackButton />}
      </Row>
      <Button
        variant="outline"
        isCompact
        icon={Languages}
        label={t(`languages.${otherLanguage}`)}
        onPress={() => usePreferences.setState({ language: otherLanguage })}
      />
    </Row>
  );

  return (
    <Screen header={header}>
      <ScrollContent>
        <Column align="center" gap="none" style={styles.brand}>
          <BrandMark />
          <Text role="heading" variant="title" align="center" style={styles.title}>
            {title}
          </Text>
          <Text color="mutedText" align="center">
            {subtitle}
          </Text>
        </Column>
        <Card style={styles.card}>{children}</Card>
        {link}
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.xs, paddingRight: spacing.gutter },
  backSlot: { minHeight: sizes.touchTarget },
  brand: { marginBottom: spacing.gap },
  title: { marginTop: spacing.gutter },
  card: { paddingHorizontal: 20, paddingVertical: 20, gap: 14 },
});

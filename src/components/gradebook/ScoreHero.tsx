import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Gradient, Row, Text } from '@/components/ui';
import { radii, spacing } from '@/theme';

interface ScoreHeroProps {
  label: string;
  value: string;
  badge?: ReactNode;
  /** One line each. Absent ones are skipped. */
  details: (string | false | null | undefined)[];
}

/** The gradient card with a screen's main figure. */
export const ScoreHero = ({ label, value, badge, details }: ScoreHeroProps) => (
  <Gradient hasRings style={styles.hero}>
    <Row>
      <Column accessible gap="none" style={styles.figure}>
        <Text variant="secondary" color="onGradient">
          {label}
        </Text>
        <Text variant="display" color="onGradient">
          {value}
        </Text>
      </Column>
      <Column fill gap="xs" align="flex-end">
        {badge}
        {details.filter(Boolean).map((detail, index) => (
          <Text key={index} variant="secondary" color="onGradient" align="right">
            {detail}
          </Text>
        ))}
      </Column>
    </Row>
  </Gradient>
);

const styles = StyleSheet.create({
  hero: { borderRadius: radii.card, paddingHorizontal: 18, paddingVertical: spacing.gutter - 2 },
  figure: { maxWidth: '55%' },
});

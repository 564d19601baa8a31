import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Column, Gradient, Row, Text } from '@/components/ui';
import { radii, spacing } from '@/theme';

interface IdentityCardProps {
  picture: ReactNode;
  name: string;
  detail?: string | null;
  /** Absent entries are skipped. */
  badges: (string | false | null | undefined)[];
}

/** The gradient card at the top of a person's or an organisation's page. */
export const IdentityCard = ({ picture, name, detail, badges }: IdentityCardProps) => (
  <Gradient hasRings style={styles.card}>
    <Row gap="gutter">
      {picture}
      <Column fill gap="none">
        <Text variant="header" color="onGradient">
          {name}
        </Text>
        {!!detail && (
          <Text selectable variant="secondary" color="onGradient">
            {detail}
          </Text>
        )}
        <Row gap="xs" wrap style={styles.badges}>
          {badges.map(label => !!label && <Badge key={label} tone="onGradient" label={label} />)}
        </Row>
      </Column>
    </Row>
  </Gradient>
);

const styles = StyleSheet.create({
  card: { padding: spacing.gutter, borderRadius: radii.card },
  badges: { marginTop: spacing.sm },
});

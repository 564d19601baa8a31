import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Button } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export const SectionHeader = ({ title, action }: SectionHeaderProps) => (
  <Row justify="space-between" style={styles.header}>
    <Text role="heading" variant="header">
      {title}
    </Text>
    {action && <Button variant="link" isCompact {...action} style={styles.action} />}
  </Row>
);

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
  action: { marginVertical: -6 },
});

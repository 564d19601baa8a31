import { Card, Column, Row, Text } from '@/components/ui';
import type { Tone } from '@/theme';

interface CountSummaryProps {
  counts: { label: string; count: number; tone: Tone }[];
}

export const CountSummary = ({ counts }: CountSummaryProps) => (
  <Card>
    <Row gap="xs" align="flex-start">
      {counts.map(({ label, count, tone }) => (
        <Column
          key={label}
          accessible
          aria-label={`${label}: ${count}`}
          fill
          align="center"
          gap="none"
        >
          <Text variant="title" color={count > 0 ? tone : 'mutedText'}>
            {count}
          </Text>
          <Text variant="secondary" align="center">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  </Card>
);

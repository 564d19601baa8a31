import { useTranslation } from 'react-i18next';

import { Card, Column, ProgressBar, Row, Text } from '@/components/ui';
import type { GradebookPartPoints } from '@/services/api/generated/types.gen';
import { formatScore } from '@/utils/grades';

import { PART_TONES } from './gradebookStyles';

export const PartPointsCard = ({ parts }: { parts: GradebookPartPoints[] }) => {
  const { t } = useTranslation(['gradebook', 'common']);

  return (
    <Card>
      <Text role="heading" variant="strong">
        {t('running.parts')}
      </Text>
      {parts
        .filter(({ weight }) => weight > 0)
        .map(({ part, weight, points }) => {
          const name = t(`common:gradeParts.${part}`);
          const value = `${formatScore(points)}/${weight}`;
          return (
            <Column key={part} gap="xs">
              <Row justify="space-between">
                <Text>{name}</Text>
                <Text variant="strong">{value}</Text>
              </Row>
              <ProgressBar
                label={`${name} ${value}`}
                segments={[{ fraction: (points ?? 0) / weight, tone: PART_TONES[part] }]}
              />
            </Column>
          );
        })}
    </Card>
  );
};

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, ProgressBar, Row, Text } from '@/components/ui';
import type { ExamStandardResult } from '@/services/api/generated/types.gen';

interface StandardResultsProps {
  standards: ExamStandardResult[];
  /** A class's totals read better as a percentage, and one student's as a count. */
  format: 'count' | 'percentage';
  children?: ReactNode;
}

/** Draws nothing for a paper without standards. */
export const StandardResults = ({ standards, format, children }: StandardResultsProps) => {
  const { t, i18n } = useTranslation('exams');
  if (standards.length === 0) return null;

  return (
    <Card>
      <Text role="heading" variant="strong">
        {t('result.byStandard')}
      </Text>
      {standards.map(({ code, labelTh, labelEn, correctCount, questionCount, isWeak }) => {
        const name = `${code} ${i18n.language === 'th' ? labelTh : labelEn}`;
        const fraction = correctCount / questionCount;
        const value =
          format === 'count'
            ? `${correctCount}/${questionCount}`
            : `${Math.round(100 * fraction)}%`;
        return (
          <Column key={code} gap="xs">
            <Row align="flex-end">
              <Column fill>
                <Text>{name}</Text>
              </Column>
              <Text variant="strong">{value}</Text>
            </Row>
            <ProgressBar
              label={`${name}: ${value}`}
              segments={[{ fraction, tone: isWeak ? 'red' : 'green' }]}
            />
          </Column>
        );
      })}
      {children}
    </Card>
  );
};

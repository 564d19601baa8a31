import { useTranslation } from 'react-i18next';

import { Badge, Card, Column, Row, Text } from '@/components/ui';
import type { HomeroomAssessment } from '@/services/api/generated/types.gen';
import { zLearnerActivity, zRatingTopic } from '@/services/api/generated/zod.gen';
import type { Tone } from '@/theme';
import { getActivityResultName, getRatingName, isCharacteristic } from '@/utils/assessments';

type RatingName = ReturnType<typeof getRatingName>;

const RATING_TONES: Record<RatingName, Tone> = {
  excellent: 'green',
  good: 'blue',
  pass: 'cyan',
  fail: 'red',
};

interface ResultListProps {
  title?: string;
  results: { label: string; name: RatingName }[];
}

const ResultList = ({ title, results }: ResultListProps) => {
  const { t } = useTranslation('reports');
  if (results.length === 0) return null;

  return (
    <Card>
      {!!title && (
        <Text role="heading" variant="strong">
          {title}
        </Text>
      )}
      {results.map(({ label, name }) => (
        <Row key={label} accessible>
          <Column fill>
            <Text variant={title ? 'body' : 'strong'}>{label}</Text>
          </Column>
          <Badge tone={RATING_TONES[name]} label={t(`assessment.ratings.${name}`)} />
        </Row>
      ))}
    </Card>
  );
};

export const AssessmentSummary = ({ assessment }: { assessment: HomeroomAssessment }) => {
  const { t } = useTranslation('reports');

  const listRatings = (topics: typeof zRatingTopic.options) =>
    topics.flatMap(topic => {
      const rating = assessment.ratings[topic];
      if (rating === undefined) return [];
      return [{ label: t(`assessment.topics.${topic}`), name: getRatingName(rating) }];
    });
  const activityResults = zLearnerActivity.options.flatMap(activity => {
    const isPassed = assessment.activities[activity];
    if (isPassed === undefined) return [];
    const label = t(`assessment.activityNames.${activity}`);
    return [{ label, name: getActivityResultName(isPassed) } as const];
  });

  return (
    <>
      <ResultList results={listRatings(['literacy'])} />
      <ResultList
        title={t('assessment.characteristics')}
        results={listRatings(zRatingTopic.options.filter(isCharacteristic))}
      />
      <ResultList title={t('assessment.activities')} results={activityResults} />
    </>
  );
};

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LEARNING_AREA_STYLES } from '@/components/curriculum/learningAreas';
import { Card, Column, ProgressBar, Row, Text } from '@/components/ui';
import type { LessonSummary } from '@/services/api/generated/types.gen';

import { LessonThumbnail } from './LessonThumbnail';

export const ContinueCard = ({ lesson }: { lesson: LessonSummary }) => {
  const { t } = useTranslation('content');
  const navigation = useNavigation();
  const fraction = lesson.progressFraction;
  const remainingMinutes = Math.max(1, Math.round((lesson.durationMin ?? 0) * (1 - fraction)));
  const { tone } = LEARNING_AREA_STYLES[lesson.learningArea];

  return (
    <Card onPress={() => navigation.navigate('Lesson', { itemId: lesson.id })} style={styles.card}>
      <Row>
        <LessonThumbnail lesson={lesson} width={108} />
        <Column fill gap="xs">
          <Text variant="strong" numberOfLines={2}>
            {lesson.title}
          </Text>
          <Text variant="secondary">{t('minutesLeft', { count: remainingMinutes })}</Text>
          <ProgressBar label={`${Math.floor(fraction * 100)}%`} segments={[{ fraction, tone }]} />
        </Column>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ card: { paddingVertical: 10, paddingHorizontal: 10 } });

import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LEARNING_AREA_STYLES } from '@/components/curriculum/learningAreas';
import { Badge, Column, Row, Text } from '@/components/ui';
import type { LessonDetail } from '@/services/api/generated/types.gen';
import { formatFileSize } from '@/utils/files';
import { joinDetails } from '@/utils/text';

import { describeLesson } from './LessonRow';

export const LessonHeading = ({ lesson }: { lesson: LessonDetail }) => {
  const { t } = useTranslation(['content', 'common']);
  const { video, summary, publisherName } = lesson.content ?? {};
  const facts = [describeLesson(lesson), video && formatFileSize(video.sizeBytes), publisherName];

  return (
    <Column gap="xs">
      <Row gap="sm" wrap>
        <Badge
          {...LEARNING_AREA_STYLES[lesson.learningArea]}
          label={`${t(`common:learningAreas.${lesson.learningArea}`)} ${t(`common:levels.${lesson.level}`)}`}
        />
        {lesson.isFinished && <Badge tone="green" icon={CircleCheck} label={t('finished')} />}
      </Row>
      <Text role="heading" variant="title" style={styles.title}>
        {lesson.title}
      </Text>
      <Text variant="secondary">{joinDetails(...facts)}</Text>
      {!!summary && <Text>{summary}</Text>}
    </Column>
  );
};

const styles = StyleSheet.create({ title: { fontSize: 22, lineHeight: 33 } });

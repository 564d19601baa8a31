import { t } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Icon, ListRow } from '@/components/ui';
import type { LessonSummary } from '@/services/api/generated/types.gen';
import { joinDetails } from '@/utils/text';

import { LessonThumbnail } from './LessonThumbnail';

/** Such as "Video · 8 min" or "Past exam · 40 questions · 60 min". */
export const describeLesson = (
  lesson: Pick<LessonSummary, 'kind' | 'durationMin' | 'questionCount'>
) => {
  const { kind, durationMin, questionCount } = lesson;
  const durationKey = kind === 'article' ? 'content:readingMinutes' : 'content:minutes';
  return joinDetails(
    t(`content:kinds.${kind}`),
    kind === 'pastExam' && t('content:questionCount', { count: questionCount }),
    !!durationMin && t(durationKey, { count: durationMin })
  );
};

const LessonStatus = ({ lesson }: { lesson: LessonSummary }) => {
  const { t } = useTranslation('content');

  if (!lesson.isAvailable) return <Badge label={t('unavailable.badge')} />;
  if (lesson.isFinished) {
    return (
      <View accessible role="img" aria-label={t('finished')}>
        <Icon source={CircleCheck} color="green" />
      </View>
    );
  }
  const percent = Math.floor(lesson.progressFraction * 100);
  return percent > 0 && <Badge tone="blue" label={`${percent}%`} />;
};

interface LessonRowProps {
  lesson: LessonSummary;
  onPress?: () => void;
  /** Replaces the kind and duration. */
  subtitle?: string;
  /** Replaces the caller's progress. */
  trailing?: ReactNode;
  actions?: ReactNode;
}

/** A row for a `RowGroup` or a grouped list. */
export const LessonRow = ({ lesson, subtitle, trailing, ...props }: LessonRowProps) => {
  // Subscribes to the language, which `describeLesson` reads.
  useTranslation();

  return (
    <ListRow
      {...props}
      title={lesson.title}
      titleColor={lesson.isAvailable ? 'text' : 'mutedText'}
      subtitle={subtitle ?? describeLesson(lesson)}
      leading={<LessonThumbnail lesson={lesson} />}
      trailing={trailing === undefined ? <LessonStatus lesson={lesson} /> : trailing}
    />
  );
};

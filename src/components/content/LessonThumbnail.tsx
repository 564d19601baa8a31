import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';

import { LEARNING_AREA_STYLES } from '@/components/curriculum/learningAreas';
import { Gradient, Icon, RemoteImage, Text, type IconSource } from '@/components/ui';
import type { ContentKind, LessonSummary } from '@/services/api/generated/types.gen';
import { fixedColors, radii, spacing } from '@/theme';
import { formatDuration } from '@/utils/durations';

export const KIND_ICONS: Record<ContentKind, IconSource> = {
  video: Play,
  article: BookOpenText,
  pastExam: Timer,
};

const ASPECT_RATIO = 1.42;

interface LessonThumbnailProps {
  lesson: Pick<LessonSummary, 'kind' | 'learningArea' | 'thumbnailUrl' | 'videoSeconds'>;
  width?: number;
}

export const LessonThumbnail = ({ lesson, width = 84 }: LessonThumbnailProps) => {
  const { tone, icon: areaIcon } = LEARNING_AREA_STYLES[lesson.learningArea];
  const icon = lesson.kind === 'video' ? areaIcon : KIND_ICONS[lesson.kind];

  return (
    <Gradient
      aria-hidden
      tone={tone}
      style={[styles.frame, { width, height: width / ASPECT_RATIO }]}
    >
      <Icon source={icon} color="onGradient" size={Math.round(width * 0.3)} />
      {!!lesson.thumbnailUrl && (
        <RemoteImage url={lesson.thumbnailUrl} style={StyleSheet.absoluteFill} />
      )}
      {lesson.videoSeconds !== null && (
        <View style={styles.duration}>
          <Text variant="badge" color="onGradient" maxFontSizeMultiplier={1} style={styles.time}>
            {formatDuration(lesson.videoSeconds)}
          </Text>
        </View>
      )}
    </Gradient>
  );
};

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.input },
  duration: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.scrim,
  },
  time: { fontSize: 11, lineHeight: 16 },
});

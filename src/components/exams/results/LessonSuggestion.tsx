import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { useTranslation } from 'react-i18next';

import { Column, Icon, Text, Touchable } from '@/components/ui';
import type { LessonSummary } from '@/services/api/generated/types.gen';
import { openPath } from '@/store/pendingLink';
import { createStylesHook, radii, sizes, spacing } from '@/theme';

export const LessonSuggestion = ({ lesson }: { lesson: LessonSummary }) => {
  const { t } = useTranslation('exams');
  const styles = useStyles();
  const duration = lesson.durationMin ? ` (${t('minutes', { count: lesson.durationMin })})` : '';

  return (
    <Touchable onPress={() => openPath(`lessons/${lesson.id}`)} style={styles.suggestion}>
      <Icon source={lesson.kind === 'video' ? CirclePlay : BookOpen} color="cyan" />
      <Column fill>
        <Text variant="label" color="cyan">
          {t('result.revise', { title: lesson.title }) + duration}
        </Text>
      </Column>
      <Icon source={ChevronRight} color="cyan" size={18} />
    </Touchable>
  );
};

const useStyles = createStylesHook(palette => ({
  suggestion: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    borderRadius: radii.input,
    backgroundColor: palette.tones.cyan.tint,
  },
}));

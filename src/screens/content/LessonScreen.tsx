import { useTranslation } from 'react-i18next';

import { LessonView } from '@/components/content/LessonView';
import { QueryScreen } from '@/components/ui';
import { useLessonQuery } from '@/hooks/content/useLessonQuery';
import type { ScreenProps } from '@/routes';

export const LessonScreen = ({ route }: ScreenProps<'Lesson'>) => {
  const { t } = useTranslation('content');
  const { query, localUris } = useLessonQuery(route.params.itemId);

  return (
    <QueryScreen query={query} title={t('lesson')}>
      {lesson => <LessonView lesson={lesson} localUris={localUris} />}
    </QueryScreen>
  );
};

import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryScreen, Screen, type ScreenHeaderProps } from '@/components/ui';
import { useGradebookQuery } from '@/hooks/gradebook/useGradebookQueries';
import type { Gradebook } from '@/services/api/generated/types.gen';

interface GradebookQueryScreenProps extends ScreenHeaderProps {
  classId: string;
  /** Returns undefined when the screen's student or item is no longer in the gradebook. */
  children: (gradebook: Gradebook) => ReactElement | undefined;
}

/** A `QueryScreen` over a class's gradebook. */
export const GradebookQueryScreen = ({
  classId,
  children,
  ...header
}: GradebookQueryScreenProps) => {
  const { t } = useTranslation();

  return (
    <QueryScreen query={useGradebookQuery(classId)} {...header}>
      {gradebook =>
        children(gradebook) ?? (
          <Screen {...header}>
            <EmptyState
              icon={SearchX}
              tone="gray"
              title={t('notFound.title')}
              message={t('notFound.message')}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
};

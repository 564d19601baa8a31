import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { GradebookEmptyState, isGradebookEmpty } from '@/components/gradebook/GradebookEmptyState';
import { GradebookGrid } from '@/components/gradebook/GradebookGrid';
import { GradebookMenu } from '@/components/gradebook/GradebookMenu';
import { getPublicationStatus } from '@/components/gradebook/TeacherScoreSummary';
import { Button, QueryScreen, RefreshFailedBanner, Screen, ScrollContent } from '@/components/ui';
import { useGradebookQuery } from '@/hooks/gradebook/useGradebookQueries';
import type { ScreenProps } from '@/routes';
import type { Gradebook } from '@/services/api/generated/types.gen';
import { formatLevelAndRoom } from '@/utils/classNames';
import { joinDetails } from '@/utils/text';

export const GradebookScreen = ({ navigation, route }: ScreenProps<'Gradebook'>) => {
  const { t } = useTranslation('gradebook');
  const { classId } = route.params;
  const query = useGradebookQuery(classId);

  const renderFooter = (gradebook: Gradebook) => {
    const isPublished = getPublicationStatus(gradebook) === 'published';
    return (
      <>
        {gradebook.allowedActions.includes('editScores') && (
          <Button
            variant="secondary"
            icon={Plus}
            label={t('menu.addColumnShort')}
            accessibilityLabel={t('menu.addColumn')}
            onPress={() => navigation.navigate('ScoreColumnForm', { classId })}
          />
        )}
        <Button
          fill
          variant={isPublished ? 'outline' : 'gradient'}
          icon={isPublished ? undefined : Send}
          label={isPublished ? t('status.published') : t('publishing.action')}
          onPress={() => navigation.navigate('GradePublishing', { classId })}
        />
      </>
    );
  };

  return (
    <QueryScreen query={query} title={t('title')}>
      {gradebook => (
        <Screen
          title={t('title')}
          subtitle={joinDetails(
            gradebook.className,
            formatLevelAndRoom(gradebook),
            gradebook.termLabel
          )}
          actions={<GradebookMenu classId={classId} gradebook={gradebook} />}
          footer={!isGradebookEmpty(gradebook) && renderFooter(gradebook)}
        >
          {!!query.error && <RefreshFailedBanner isFullWidth query={query} />}
          {isGradebookEmpty(gradebook) ? (
            <ScrollContent onRefresh={query.refetch}>
              <GradebookEmptyState classId={classId} gradebook={gradebook} />
            </ScrollContent>
          ) : (
            <GradebookGrid classId={classId} gradebook={gradebook} onRefresh={query.refetch} />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
};

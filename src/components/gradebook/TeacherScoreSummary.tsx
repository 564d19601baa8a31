import { useNavigation } from '@react-navigation/native';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';

import { Badge, Button, QueryView, ScrollContent } from '@/components/ui';
import { useGradebookQuery } from '@/hooks/gradebook/useGradebookQueries';
import type { Gradebook } from '@/services/api/generated/types.gen';
import { formatScore } from '@/utils/grades';

import { GradebookEmptyState, isGradebookEmpty } from './GradebookEmptyState';
import { GradeDistributionCard } from './GradeDistributionCard';
import { ScoreHero } from './ScoreHero';
import { hasConcern, StudentConcernList } from './StudentConcernList';

export const getPublicationStatus = ({ publishedAt, rows }: Gradebook) => {
  if (!publishedAt) return 'draft';
  return rows.some(row => row.hasUnpublishedChanges) ? 'changed' : 'published';
};

export const TeacherScoreSummary = ({ classId }: { classId: string }) => {
  const { t } = useTranslation('gradebook');
  const navigation = useNavigation();
  const query = useGradebookQuery(classId);

  const renderSummary = (gradebook: Gradebook) => {
    if (isGradebookEmpty(gradebook)) {
      return <GradebookEmptyState classId={classId} gradebook={gradebook} />;
    }
    const { rows } = gradebook;
    const missingCount = rows.reduce((sum, row) => sum + row.missingCount, 0);
    return (
      <>
        <ScoreHero
          label={t('summary.average')}
          value={formatScore(gradebook.averageScore)}
          badge={<Badge tone="onGradient" label={t(`status.${getPublicationStatus(gradebook)}`)} />}
          details={[missingCount > 0 && t('missingCount', { count: missingCount })]}
        />
        <Button
          variant="solid"
          icon={Table}
          label={t('open')}
          onPress={() => navigation.navigate('Gradebook', { classId })}
        />
        {gradebook.isGraded && <GradeDistributionCard gradeCounts={gradebook.gradeCounts} />}
        <StudentConcernList
          title={t('summary.attention')}
          classId={classId}
          rows={rows.filter(hasConcern)}
        />
      </>
    );
  };

  return (
    <ScrollContent onRefresh={query.refetch}>
      <QueryView query={query}>{renderSummary}</QueryView>
    </ScrollContent>
  );
};

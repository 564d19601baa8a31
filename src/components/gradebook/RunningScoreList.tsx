import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';

import { Badge, Button, EmptyState, QueryView, RowGroup, ScrollContent } from '@/components/ui';
import { useRunningScoresQuery } from '@/hooks/gradebook/useGradebookQueries';
import type { GradebookItem, RunningScores } from '@/services/api/generated/types.gen';
import { openPath } from '@/store/pendingLink';
import { formatScore } from '@/utils/grades';

import { PartPointsCard } from './PartPointsCard';
import { ScoreHero } from './ScoreHero';
import { ScoreItemRow } from './ScoreItemRow';

/** Opens the assignment or exam behind `item`. */
export const openItemSource = ({ id, kind }: GradebookItem) =>
  openPath(kind === 'exam' ? `class-exams/${id}` : `assignments/${id}`);

export const RunningScoreList = ({ classId }: { classId: string }) => {
  const { t } = useTranslation('gradebook');
  const navigation = useNavigation();
  const query = useRunningScoresQuery(classId);

  const renderScores = ({ items, parts, total, missingCount, isPublished }: RunningScores) => {
    const cardAction = isPublished && {
      label: t('running.openCard'),
      icon: Award,
      onPress: () => navigation.navigate('ReportHome'),
    };
    if (items.length === 0) {
      return (
        <EmptyState
          icon={ChartColumn}
          accentIcons={[Award, ClipboardList]}
          title={isPublished ? t('status.published') : t('empty.noScores')}
          message={isPublished ? undefined : t('empty.studentMessage')}
          action={cardAction}
        />
      );
    }
    return (
      <>
        <ScoreHero
          label={t('running.total')}
          value={formatScore(total)}
          badge={
            missingCount > 0 && (
              <Badge tone="onGradient" label={t('missingCount', { count: missingCount })} />
            )
          }
          details={[t('running.hint')]}
        />
        {cardAction && <Button variant="outline" {...cardAction} />}
        <PartPointsCard parts={parts} />
        <RowGroup>
          {items.map(item => (
            <ScoreItemRow
              key={item.id}
              item={item}
              cell={item.cell}
              onPress={item.kind === 'column' ? undefined : () => openItemSource(item)}
            />
          ))}
        </RowGroup>
      </>
    );
  };

  return (
    <ScrollContent onRefresh={query.refetch}>
      <QueryView query={query}>{renderScores}</QueryView>
    </ScrollContent>
  );
};

import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { Badge, Banner, IconTile, ListRow, RowGroup, SectionHeader } from '@/components/ui';
import type { Gradebook } from '@/services/api/generated/types.gen';
import { isUnsettled } from '@/utils/grades';

import { ITEM_KIND_STYLES } from './gradebookStyles';
import { openItemSource } from './RunningScoreList';
import { StudentConcernList } from './StudentConcernList';

interface PublishingChecksProps {
  classId: string;
  gradebook: Gradebook;
}

/** What stops publishing, and what deserves a look before it, each with the way to fix it. */
export const PublishingChecks = ({ classId, gradebook }: PublishingChecksProps) => {
  const { t } = useTranslation(['gradebook', 'common']);
  const navigation = useNavigation();
  const { rows, blockingExam, emptyParts, weights } = gradebook;
  const unsettledRows = rows.filter(row => !row.isSettled);
  const unsettledItems = gradebook.items
    .map((item, index) => ({
      item,
      count: unsettledRows.filter(({ cells }) => cells[index] && isUnsettled(cells[index])).length,
    }))
    .filter(({ item, count }) => count > 0 && weights[item.part] > 0);
  const hasScaledTotals =
    emptyParts.length > 0 && rows.some(row => row.termScore === null && row.computedTotal !== null);
  const partNames = emptyParts.map(part => t(`common:gradeParts.${part}`)).join(', ');

  return (
    <>
      {unsettledRows.length > 0 && (
        <Banner
          tone="red"
          icon={CircleAlert}
          title={t('publishing.unsettled', { count: unsettledRows.length })}
          message={t('publishing.unsettledMessage')}
        />
      )}
      {blockingExam && (
        <Banner
          tone="red"
          icon={EyeOff}
          title={t('errors.gradebook_exam_unreleased', { title: blockingExam.title })}
          action={{ label: t('entry.openExam'), onPress: () => openItemSource(blockingExam) }}
        />
      )}
      {hasScaledTotals && (
        <Banner
          tone="amber"
          icon={Info}
          title={t('publishing.emptyParts', { parts: partNames })}
          message={t('publishing.emptyPartsMessage')}
        />
      )}
      {gradebook.credits === null && gradebook.hours === null && (
        <Banner
          tone="amber"
          icon={Info}
          title={t('publishing.noCredits')}
          message={t('publishing.noCreditsMessage')}
        />
      )}
      {unsettledItems.length > 0 && (
        <>
          <SectionHeader title={t('publishing.unsettledItems')} />
          <RowGroup>
            {unsettledItems.map(({ item, count }) => (
              <ListRow
                key={item.id}
                title={item.title}
                subtitle={t(`kinds.${item.kind}`)}
                leading={<IconTile {...ITEM_KIND_STYLES[item.kind]} size={40} />}
                trailing={<Badge tone="red" label={t('studentCount', { count })} />}
                onPress={() => navigation.navigate('ScoreEntry', { classId, itemId: item.id })}
              />
            ))}
          </RowGroup>
        </>
      )}
      <StudentConcernList
        title={t('publishing.unsettledStudents')}
        classId={classId}
        rows={unsettledRows}
      />
      <StudentConcernList
        title={t('publishing.suggestions')}
        classId={classId}
        rows={rows.filter(row => row.isSettled && row.suggestedFlag && !row.mark.flag)}
      />
    </>
  );
};

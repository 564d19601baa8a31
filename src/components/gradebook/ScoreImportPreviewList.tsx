import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { Banner, IconTile, ListRow, RowGroup, Text } from '@/components/ui';
import type { GradebookItem, ScoreImportPreview } from '@/services/api/generated/types.gen';
import { formatScore } from '@/utils/grades';

import { ValueChange } from './ValueChange';

const MAX_SHOWN_CHANGE_COUNT = 100;

interface ScoreImportPreviewListProps {
  preview: ScoreImportPreview;
  items: GradebookItem[];
}

export const ScoreImportPreviewList = ({ preview, items }: ScoreImportPreviewListProps) => {
  const { t } = useTranslation('gradebook');
  const { changes, problems, unchangedCount, ignoredHeaders } = preview;
  const hiddenCount = changes.length - MAX_SHOWN_CHANGE_COUNT;
  const ignoredNote = ignoredHeaders.length > 0 && (
    <Text variant="secondary">
      {t('importing.ignored', { headers: ignoredHeaders.join(', ') })}
    </Text>
  );

  if (problems.length > 0) {
    return (
      <>
        <Banner
          tone="red"
          icon={CircleAlert}
          title={t('importing.problemTitle')}
          message={t('importing.problemMessage')}
        />
        <RowGroup>
          {problems.map(({ kind, lineNumber, params }, index) => (
            <ListRow
              key={index}
              title={t(`importing.problems.${kind}`, { replace: params })}
              subtitle={lineNumber ? t('importing.line', { number: lineNumber }) : undefined}
              leading={<IconTile icon={CircleAlert} tone="red" size={32} />}
            />
          ))}
        </RowGroup>
        {ignoredNote}
      </>
    );
  }
  return (
    <>
      <Banner
        tone={changes.length > 0 ? 'green' : 'gray'}
        icon={CircleCheck}
        title={
          changes.length > 0
            ? t('importing.changes', { count: changes.length })
            : t('importing.noChanges')
        }
        message={unchangedCount > 0 ? t('importing.unchanged', { count: unchangedCount }) : ''}
      />
      {ignoredNote}
      {changes.length > 0 && (
        <RowGroup>
          {changes.slice(0, MAX_SHOWN_CHANGE_COUNT).map(change => (
            <ListRow
              key={`${change.itemId}:${change.studentId}`}
              title={change.studentName}
              subtitle={items.find(item => item.id === change.itemId)?.title ?? t('termScore')}
              trailing={
                <ValueChange
                  oldText={formatScore(change.seenCell?.score)}
                  newText={change.isExcused ? t('states.excused') : formatScore(change.score)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      {hiddenCount > 0 && (
        <Text variant="secondary" align="center">
          {t('importing.more', { count: hiddenCount })}
        </Text>
      )}
    </>
  );
};

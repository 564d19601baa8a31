import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  EmptyState,
  IconTile,
  ListRow,
  PaginatedList,
  Screen,
} from '@/components/ui';
import type {
  RosterPreview,
  RosterRowError,
  ImportedStudent,
} from '@/services/api/generated/types.gen';
import { zLevel } from '@/services/api/generated/zod.gen';
import { formatLevelAndRoom } from '@/utils/classNames';
import { joinDetails } from '@/utils/text';

import { CountSummary } from './CountSummary';
import { LabelTile } from './LabelTile';

type PreviewRow = RosterRowError | ImportedStudent;

// The preview is a mutation's result, so the list has nothing to load or refresh.
const LOADED_STATE = {
  dataUpdatedAt: 0,
  error: null,
  isPaused: false,
  isFetching: false,
  refetch: async () => undefined,
};

const compareByHomeroom = (first: ImportedStudent, second: ImportedStudent) =>
  zLevel.options.indexOf(first.level) - zLevel.options.indexOf(second.level) ||
  first.roomNumber - second.roomNumber;

const ErrorRow = ({ error }: { error: RosterRowError }) => {
  const { t } = useTranslation('schools');
  const location = joinDetails(error.sheetName, t('roster.line', { number: error.lineNumber }));

  return (
    <ListRow
      title={error.name ?? location}
      subtitle={joinDetails(error.name && location, t(`roster.rowErrors.${error.code}`))}
      leading={<IconTile icon={CircleAlert} tone="red" size={36} />}
    />
  );
};

interface RosterPreviewStepProps {
  preview: RosterPreview;
  isSaving: boolean;
  onSave: () => void;
  onRestart: () => void;
}

export const RosterPreviewStep = ({
  preview,
  isSaving,
  onSave,
  onRestart,
}: RosterPreviewStepProps) => {
  const { t } = useTranslation('schools');
  const { students, errors } = preview;
  const { items, newCodes, changedCodes } = useMemo(
    () => ({
      items: [...preview.errors, ...[...preview.students].sort(compareByHomeroom)],
      newCodes: new Set(preview.newStudentCodes),
      changedCodes: new Set(preview.changedStudentCodes),
    }),
    [preview]
  );
  const count = newCodes.size + changedCodes.size;

  const renderStudent = ({
    studentCode,
    namePrefix,
    firstName,
    lastName,
    rollNumber,
  }: ImportedStudent) => (
    <ListRow
      title={`${namePrefix} ${firstName} ${lastName}`.trim()}
      subtitle={studentCode}
      leading={<LabelTile label={String(rollNumber ?? '–')} tone="cyan" />}
      trailing={
        <>
          {newCodes.has(studentCode) && <Badge tone="green" label={t('roster.new')} />}
          {changedCodes.has(studentCode) && <Badge tone="blue" label={t('roster.changed')} />}
        </>
      }
    />
  );

  const footer = (
    <>
      <Button
        variant="secondary"
        label={t('roster.restart')}
        isDisabled={isSaving}
        onPress={onRestart}
      />
      <Button
        fill
        label={count > 0 ? t('roster.save', { count }) : t('roster.nothingToSave')}
        isDisabled={count === 0}
        isBusy={isSaving}
        onPress={onSave}
      />
    </>
  );

  return (
    <Screen title={t('roster.previewTitle')} subtitle={t('roster.notSavedYet')} footer={footer}>
      <PaginatedList<PreviewRow>
        query={{ ...LOADED_STATE, data: preview, items }}
        isGrouped
        getKey={row => ('code' in row ? `${row.sheetName}:${row.lineNumber}` : row.studentCode)}
        getSectionTitle={row => ('code' in row ? t('roster.skippedRows') : formatLevelAndRoom(row))}
        header={
          <CountSummary
            counts={[
              { label: t('roster.new'), count: newCodes.size, tone: 'green' },
              { label: t('roster.changed'), count: changedCodes.size, tone: 'blue' },
              { label: t('roster.unchanged'), count: students.length - count, tone: 'gray' },
              { label: t('roster.skipped'), count: errors.length, tone: 'red' },
            ]}
          />
        }
        emptyState={<EmptyState icon={SearchX} tone="gray" title={t('roster.noStudents')} />}
        renderItem={row => ('code' in row ? <ErrorRow error={row} /> : renderStudent(row))}
      />
    </Screen>
  );
};

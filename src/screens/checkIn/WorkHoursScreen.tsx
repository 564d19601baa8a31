import ClockAlert from 'lucide-react-native/icons/clock-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodNavigator } from '@/components/checkIn/PeriodNavigator';
import { buildDayGrid, PersonHoursCard } from '@/components/checkIn/PersonHoursCard';
import {
  ActionSheet,
  Button,
  ChipFilter,
  EmptyState,
  IconTile,
  ListRow,
  PaginatedList,
  RowGroup,
  Screen,
  SearchField,
  Tabs,
} from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useWorkHoursQuery } from '@/hooks/checkIn/useCheckInQueries';
import { useWorkHoursExport } from '@/hooks/checkIn/useWorkHoursExport';
import type { ScreenProps } from '@/routes';
import type { WorkHoursPeriod } from '@/services/api/generated/types.gen';

const PERIODS = ['week', 'month'] as const;
const MIN_SEARCHABLE_COUNT = 10;

export const WorkHoursScreen = ({ navigation }: ScreenProps<'WorkHours'>) => {
  const { t } = useTranslation(['checkIn', 'common']);
  const formatter = useDateFormatter();
  const [period, setPeriod] = useState<WorkHoursPeriod>('week');
  const [day, setDay] = useState<string>();
  const [isPresentOnly, setIsPresentOnly] = useState(false);
  const [search, setSearch] = useState('');
  const [isExportOpen, setIsExportOpen] = useState(false);
  const query = useWorkHoursQuery({ period, day });
  const exporter = useWorkHoursExport();
  const report = query.data;
  const grid = useMemo(
    () => buildDayGrid(formatter, report?.days ?? []),
    [formatter, report?.days]
  );
  const people = report?.people ?? [];
  const presentPeople = people.filter(row => row.checkedInAt);
  const items = (isPresentOnly ? presentPeople : people).filter(row =>
    row.person.displayName.toLowerCase().includes(search.trim().toLowerCase())
  );
  const emptyKey = isPresentOnly ? 'nobodyPresent' : 'empty';

  const exportReport = (format: 'pdf' | 'xlsx') => report && exporter.mutate({ report, format });

  const header = report && (
    <>
      <PeriodNavigator period={report} onChange={setDay} />
      {report.pendingCorrectionCount > 0 && (
        <RowGroup>
          <ListRow
            title={t('attendance.pendingCorrections', { count: report.pendingCorrectionCount })}
            leading={<IconTile icon={ClockAlert} tone="amber" size={36} />}
            onPress={() => navigation.navigate('Approvals', { kind: 'correction' })}
          />
        </RowGroup>
      )}
      <ChipFilter
        value={isPresentOnly}
        onChange={setIsPresentOnly}
        options={[
          { value: false, label: t('attendance.everyone', { total: people.length }) },
          { value: true, label: t('attendance.present', { total: presentPeople.length }) },
        ]}
      />
      {people.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField
          placeholder={t('common:searchPeople')}
          value={search}
          onChangeText={setSearch}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('attendance.title')}
      actions={
        <Button
          variant="outline"
          isCompact
          icon={Share}
          label={t('attendance.export')}
          isDisabled={people.length === 0}
          isBusy={exporter.isPending}
          onPress={() => setIsExportOpen(true)}
        />
      }
    >
      <Tabs
        variant="underlined"
        options={PERIODS.map(value => ({ value, label: t(`attendance.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <PaginatedList
        query={{ ...query, items }}
        header={header}
        getKey={row => row.person.id}
        emptyState={
          <EmptyState
            icon={Users}
            tone="cyan"
            title={search ? t('common:noResults') : t(`attendance.${emptyKey}.title`)}
            message={search ? undefined : t(`attendance.${emptyKey}.message`)}
          />
        }
        renderItem={row => (
          <PersonHoursCard
            hours={row}
            grid={grid}
            onPress={() =>
              navigation.navigate('CheckInHistory', {
                userId: row.person.id,
                displayName: row.person.displayName,
                day,
              })
            }
          />
        )}
      />
      <ActionSheet
        title={t('attendance.export')}
        isOpen={isExportOpen}
        onClose={() => setIsExportOpen(false)}
        actions={[
          { label: t('attendance.pdf'), icon: FileText, onPress: () => exportReport('pdf') },
          {
            label: t('attendance.xlsx'),
            icon: FileSpreadsheet,
            onPress: () => exportReport('xlsx'),
          },
        ]}
      />
    </Screen>
  );
};

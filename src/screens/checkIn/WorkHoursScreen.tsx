import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MonthHoursTable } from '@/components/checkIn/MonthHoursTable';
import { PeriodNavigator } from '@/components/checkIn/PeriodNavigator';
import { PersonHoursCard } from '@/components/checkIn/PersonHoursCard';
import { WorkHoursExportButton } from '@/components/checkIn/WorkHoursExportButton';
import {
  ChipFilter,
  Column,
  EmptyState,
  getShownData,
  IconButton,
  IconTile,
  ListRow,
  PaginatedList,
  RefreshFailedBanner,
  RowGroup,
  Screen,
  SearchField,
  Tabs,
} from '@/components/ui';
import { useWorkHoursQuery } from '@/hooks/checkIn/useCheckInQueries';
import type { ScreenProps } from '@/routes';
import type { Person, WorkHoursPeriod, WorkHoursReport } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme';
import { isMonth } from '@/utils/workHours';

const PERIODS = ['week', 'month'] as const;
const PRESENCE_FILTERS = ['everyone', 'present', 'absent'] as const;
const MIN_SEARCHABLE_COUNT = 10;

type PresenceFilter = (typeof PRESENCE_FILTERS)[number];

const isCurrentWeek = ({ days, today }: WorkHoursReport) => !isMonth(days) && days.includes(today);

const filterByPresence = ({ people, days, today }: WorkHoursReport, filter: PresenceFilter) => {
  const todayIndex = days.indexOf(today);
  if (filter === 'present') return people.filter(row => row.checkedInAt);
  if (filter === 'absent')
    return people.filter(row => !row.checkedInAt && !row.secondsByDay[todayIndex]);
  return people;
};

export const WorkHoursScreen = ({ navigation }: ScreenProps<'WorkHours'>) => {
  const { t } = useTranslation(['checkIn', 'common']);
  const [period, setPeriod] = useState<WorkHoursPeriod>('week');
  const [day, setDay] = useState<string>();
  const [chosenFilter, setChosenFilter] = useState<PresenceFilter>('everyone');
  // Null while the search field is closed.
  const [search, setSearch] = useState<string | null>(null);
  const query = useWorkHoursQuery({ period, day });
  const report = getShownData(query);
  const hasPresenceFilter = !!report?.people.length && isCurrentWeek(report);
  const filter = hasPresenceFilter ? chosenFilter : 'everyone';
  const searchText = search?.trim().toLowerCase() ?? '';
  const rows = (report ? filterByPresence(report, filter) : []).filter(row =>
    row.person.displayName.toLowerCase().includes(searchText)
  );

  const openHistory = ({ id, displayName }: Person, historyDay?: string) =>
    navigation.navigate('CheckInHistory', { userId: id, displayName, day: historyDay });

  const header = report && (
    <>
      <PeriodNavigator period={report} onChange={setDay} />
      {report.pendingCorrectionCount > 0 && !isMonth(report.days) && (
        <RowGroup>
          <ListRow
            title={t('attendance.pendingCorrections', { count: report.pendingCorrectionCount })}
            leading={<IconTile icon={ClockAlert} tone="amber" size={36} />}
            onPress={() => navigation.navigate('Approvals', { kind: 'correction' })}
          />
        </RowGroup>
      )}
      {hasPresenceFilter && (
        <ChipFilter
          value={filter}
          onChange={setChosenFilter}
          options={PRESENCE_FILTERS.map(value => ({
            value,
            label: t(`attendance.${value}`, { total: filterByPresence(report, value).length }),
          }))}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('attendance.title')}
      actions={
        <>
          {(search !== null || (report?.people.length ?? 0) >= MIN_SEARCHABLE_COUNT) && (
            <IconButton
              icon={search === null ? Search : X}
              label={t(search === null ? 'common:searchPeople' : 'common:close')}
              onPress={() => setSearch(search === null ? '' : null)}
            />
          )}
          <WorkHoursExportButton report={report} />
        </>
      }
    >
      <Tabs
        variant="underlined"
        options={PERIODS.map(value => ({ value, label: t(`attendance.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {search !== null && (
        <Column style={styles.search}>
          <SearchField
            autoFocus
            placeholder={t('common:searchPeople')}
            value={search}
            onChangeText={setSearch}
          />
        </Column>
      )}
      {report && isMonth(report.days) && rows.length > 0 ? (
        <>
          <Column style={styles.tableHeader}>
            {!!query.error && <RefreshFailedBanner query={query} />}
            {header}
          </Column>
          <MonthHoursTable
            report={report}
            rows={rows}
            onOpenDay={openHistory}
            onRefresh={query.refetch}
          />
        </>
      ) : (
        <PaginatedList
          query={{ ...query, items: rows }}
          header={header}
          getKey={row => row.person.id}
          emptyState={
            <EmptyState
              icon={Users}
              tone="cyan"
              title={t(searchText ? 'common:noResults' : `attendance.empty.${filter}.title`)}
              message={searchText ? undefined : t(`attendance.empty.${filter}.message`)}
            />
          }
          renderItem={row => (
            <PersonHoursCard
              hours={row}
              days={report?.days ?? []}
              onPress={() => openHistory(row.person, day)}
            />
          )}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: { paddingTop: spacing.gap, paddingHorizontal: spacing.gutter },
  tableHeader: { paddingVertical: spacing.sm, paddingHorizontal: spacing.gutter },
});

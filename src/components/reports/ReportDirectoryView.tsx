import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  ChipFilter,
  EmptyState,
  ListRow,
  PaginatedList,
  QueryView,
  RowSkeleton,
  Screen,
  SearchField,
  SectionHeader,
  Text,
} from '@/components/ui';
import { useSettledValue } from '@/hooks/app/useSettledValue';
import {
  useReportDirectoryQuery,
  useReportStudentListQuery,
} from '@/hooks/reports/useReportQueries';
import { useTermListQuery } from '@/hooks/schools/useSchoolQueries';
import { openPath } from '@/store/pendingLink';

import { describeStudent } from './describeStudent';
import { ReportDirectorySections } from './ReportDirectorySections';

/** A whole screen: the rooms, gradebooks and students that a teacher or admin can open. */
export const ReportDirectoryView = () => {
  const { t } = useTranslation(['reports', 'common']);
  const navigation = useNavigation();
  const [termId, setTermId] = useState<string>();
  const [search, setSearch] = useState('');
  const settledSearch = useSettledValue(search.trim());
  const terms = useTermListQuery().data ?? [];
  const directoryQuery = useReportDirectoryQuery(termId);
  const studentQuery = useReportStudentListQuery(settledSearch);
  const isSearching = !!search || !!settledSearch || studentQuery.isPlaceholderData;

  const header = (
    <>
      {terms.length > 1 && (
        <ChipFilter
          options={terms.map(term => ({ value: term.id, label: term.label }))}
          value={termId ?? terms[0]?.id}
          onChange={setTermId}
        />
      )}
      {studentQuery.data && (
        <QueryView query={directoryQuery} skeleton={<RowSkeleton />}>
          {directory => <ReportDirectorySections directory={directory} />}
        </QueryView>
      )}
      {(isSearching || studentQuery.items.length > 0) && (
        <>
          <SectionHeader title={t('directory.students')} />
          <SearchField
            placeholder={t('directory.search')}
            value={search}
            onChangeText={setSearch}
          />
        </>
      )}
    </>
  );
  const emptyState = isSearching ? (
    <Text color="mutedText" align="center">
      {t('common:noResults')}
    </Text>
  ) : (
    <EmptyState
      icon={Award}
      accentIcons={[Star, ChartColumn]}
      title={t('empty.staffTitle')}
      message={t('empty.staff')}
      action={{ label: t('empty.createClass'), icon: Plus, onPress: () => openPath('classes/new') }}
    />
  );

  return (
    <Screen title={t('staffTitle')}>
      <PaginatedList
        query={{
          ...studentQuery,
          refetch: () => Promise.all([studentQuery.refetch(), directoryQuery.refetch()]),
        }}
        isGrouped
        header={header}
        emptyState={emptyState}
        getKey={student => student.id}
        renderItem={student => (
          <ListRow
            title={student.displayName}
            subtitle={describeStudent(student)}
            leading={<Avatar person={student} size={40} />}
            onPress={() =>
              navigation.navigate('StudentReportCard', { studentId: student.id, termId })
            }
          />
        )}
      />
    </Screen>
  );
};

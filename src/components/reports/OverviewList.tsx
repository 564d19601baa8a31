import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScoreHero } from '@/components/gradebook/ScoreHero';
import { Badge, EmptyState, PaginatedList, Tabs, type QueryState } from '@/components/ui';
import { useMembership } from '@/hooks/app/useMembership';
import type {
  OverviewStudent,
  ReportClass,
  ReportOverview,
} from '@/services/api/generated/types.gen';
import { computeTruncatedMean, formatGpa, formatScore } from '@/utils/grades';

import { OverviewStudentRow } from './OverviewStudentRow';
import { ReportClassRow } from './ReportClassRow';

const TAB_NAMES = ['students', 'atRisk', 'subjects'] as const;
const EMPTY_STATES = {
  students: { name: 'noStudents', icon: UsersRound, tone: 'blue' },
  atRisk: { name: 'noRisks', icon: ShieldCheck, tone: 'green' },
  subjects: { name: 'noClasses', icon: BookOpen, tone: 'blue' },
} as const;

interface OverviewListProps {
  query: QueryState;
  termId: string;
  overviews: ReportOverview[];
}

/** The overview of a room or of a level. */
export const OverviewList = ({ query, termId, overviews }: OverviewListProps) => {
  const { t } = useTranslation(['reports', 'gradebook']);
  const navigation = useNavigation();
  const canOpenGradebooks = useMembership().hasPermission('manageAllClasses');
  const [tab, setTab] = useState<(typeof TAB_NAMES)[number]>('students');
  const students = overviews.flatMap(room => room.students);
  // An elective has students in several rooms.
  const classesById = new Map(overviews.flatMap(room => room.classes).map(row => [row.id, row]));
  const classes = [...classesById.values()];
  const atRisk = students.filter(({ risks }) => risks.length > 0);
  const items: (OverviewStudent | ReportClass)[] = { students, atRisk, subjects: classes }[tab];
  const gpas = students.flatMap(({ gpa }) => gpa?.value ?? []);
  const scores = students.flatMap(({ averageScore }) => averageScore ?? []);
  // A primary first term has scores and no grades.
  const isUngraded = gpas.length === 0 && scores.length > 0;
  const { name: emptyName, ...emptyStyle } = EMPTY_STATES[tab];

  const header = (
    <>
      <ScoreHero
        label={isUngraded ? t('averageScore') : t('overview.averageGpa')}
        value={
          isUngraded
            ? formatScore(computeTruncatedMean(scores, 1))
            : formatGpa(computeTruncatedMean(gpas, 2))
        }
        badge={
          atRisk.length > 0 && (
            <Badge
              tone="onGradient"
              icon={TriangleAlert}
              label={t('overview.atRisk', { count: atRisk.length })}
            />
          )
        }
        details={[
          t('overview.publishedCount', {
            publishedCount: classes.filter(({ isPublished }) => isPublished).length,
            classCount: classes.length,
          }),
        ]}
      />
      <Tabs
        variant="segmented"
        options={TAB_NAMES.map(value => ({ value, label: t(`overview.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </>
  );

  const renderItem = (item: OverviewStudent | ReportClass) =>
    'student' in item ? (
      <OverviewStudentRow
        row={item}
        isDetailed={tab === 'atRisk'}
        onPress={() =>
          navigation.navigate('StudentReportCard', {
            studentId: item.student.id,
            termId,
          })
        }
      />
    ) : (
      <ReportClassRow
        schoolClass={item}
        onPress={
          canOpenGradebooks
            ? () => navigation.navigate('Gradebook', { classId: item.id })
            : undefined
        }
      />
    );

  return (
    <PaginatedList
      query={{ ...query, items }}
      isGrouped
      header={header}
      getKey={item => ('student' in item ? item.student.id : item.id)}
      renderItem={renderItem}
      emptyState={
        <EmptyState
          {...emptyStyle}
          title={t(`overview.${emptyName}`)}
          message={t(`overview.${emptyName}Message`)}
        />
      }
    />
  );
};

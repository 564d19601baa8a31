import { useNavigation } from '@react-navigation/native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureRow } from '@/components/exams/FigureRow';
import {
  Badge,
  Banner,
  Card,
  Column,
  EmptyState,
  PaginatedList,
  Row,
  Sheet,
  Text,
} from '@/components/ui';
import { useExamProgressQuery } from '@/hooks/exams/useExamQueries';
import { useScheduleText } from '@/hooks/exams/useScheduleText';
import type { ClassExamDetail } from '@/services/api/generated/types.gen';
import { joinDetails } from '@/utils/text';

import { TakerControls } from './TakerControls';
import { TakerRow } from './TakerRow';

const PHASE_TONES = { scheduled: 'blue', open: 'green', closed: 'gray' } as const;
const STATUS_FIGURES = [
  { status: 'notStarted', tone: 'gray' },
  { status: 'absent', tone: 'amber' },
  { status: 'inProgress', tone: 'blue' },
  { status: 'finished', tone: 'green' },
] as const;

/** Who has started, how far they are and who has finished. It refreshes by itself. */
export const TakersTab = ({ exam }: { exam: ClassExamDetail }) => {
  const { t } = useTranslation(['exams', 'common']);
  const navigation = useNavigation();
  const { windowText, releaseText } = useScheduleText(exam);
  const query = useExamProgressQuery(exam.id);
  const [selectedId, setSelectedId] = useState<string>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { takers = [], questionCount = 0 } = query.data ?? {};
  const selected = takers.find(taker => taker.student.id === selectedId);
  const lateTakers = takers.filter(taker => taker.lateAnswers?.status === 'pending');
  const hiddenIfZeroStatus = exam.phase === 'closed' ? 'notStarted' : 'absent';
  const figures = STATUS_FIGURES.flatMap(({ status, tone }) => {
    const value = takers.filter(taker => taker.status === status).length;
    if (status === hiddenIfZeroStatus && value === 0) return [];
    return { tone, value, label: t(`teacher.statuses.${status}`) };
  });

  const openTaker = (studentId: string | undefined) => {
    setSelectedId(studentId);
    setIsSheetOpen(true);
  };

  const openResult = (attemptId: string) => {
    setIsSheetOpen(false);
    navigation.navigate('ExamResult', { attemptId });
  };

  const header = (
    <Column>
      <Card>
        <Column gap="none">
          <Row align="flex-start">
            <Column fill>
              <Text variant="strong">{windowText}</Text>
            </Column>
            <Badge tone={PHASE_TONES[exam.phase]} label={t(`schedule.phases.${exam.phase}`)} />
          </Row>
          <Text variant="secondary">
            {joinDetails(
              t('questionCount', { count: exam.questionCount }),
              t('minutes', { count: exam.durationMinutes }),
              exam.gradePart && t(`common:gradeParts.${exam.gradePart}`)
            )}
          </Text>
          <Text variant="secondary">{releaseText}</Text>
        </Column>
        {takers.length > 0 && <FigureRow figures={figures} />}
      </Card>
      {lateTakers.length > 0 && (
        <Banner
          tone="amber"
          icon={ClockAlert}
          title={t('late.pendingCount', { count: lateTakers.length })}
          action={{ label: t('late.review'), onPress: () => openTaker(lateTakers[0]?.student.id) }}
        />
      )}
    </Column>
  );

  return (
    <>
      <PaginatedList
        isGrouped
        query={{ ...query, items: takers }}
        header={header}
        getKey={taker => taker.student.id}
        renderItem={taker => (
          <TakerRow
            taker={taker}
            questionCount={questionCount}
            onPress={() => openTaker(taker.student.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon={Users}
            title={t('teacher.noStudentsTitle')}
            message={t('teacher.noStudentsMessage')}
          />
        }
      />
      <Sheet
        title={selected?.student.displayName ?? ''}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        {selected && (
          <TakerControls
            exam={exam}
            taker={selected}
            questionCount={questionCount}
            onOpenResult={openResult}
          />
        )}
      </Sheet>
    </>
  );
};

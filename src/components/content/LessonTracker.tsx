import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Badge,
  Card,
  ChipFilter,
  ListRow,
  ProgressBar,
  Row,
  RowGroup,
  Text,
} from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type { StudentLessonProgress } from '@/services/api/generated/types.gen';
import { joinDetails } from '@/utils/text';

const STAGES = ['finished', 'started', 'notStarted'] as const;
type Stage = (typeof STAGES)[number];

const getStage = ({ finishedAt, fraction }: StudentLessonProgress): Stage => {
  if (finishedAt) return 'finished';
  return fraction > 0 ? 'started' : 'notStarted';
};

const StudentRow = ({ progress }: { progress: StudentLessonProgress }) => {
  const { t } = useTranslation(['content', 'common']);
  const { formatDayAndTime } = useDateFormatter();
  const { student, fraction, finishedAt } = progress;
  const badges = {
    finished: <Badge tone="green" icon={Check} label={t('tracker.finished')} />,
    started: <Badge tone="blue" label={`${Math.max(1, Math.floor(fraction * 100))}%`} />,
    notStarted: <Badge label={t('tracker.notStarted')} />,
  };
  const facts = [
    student.rollNumber !== null && t('common:rollNumber', { number: student.rollNumber }),
    finishedAt && formatDayAndTime(finishedAt),
  ];

  return (
    <ListRow
      title={student.displayName}
      subtitle={joinDetails(...facts)}
      leading={<Avatar person={student} />}
      trailing={badges[getStage(progress)]}
    />
  );
};

/** Who in a class has finished a lesson. */
export const LessonTracker = ({ students }: { students: StudentLessonProgress[] }) => {
  const { t } = useTranslation(['content', 'common']);
  const [stage, setStage] = useState<Stage | null>(null);
  const listStudents = (selected: Stage | null) =>
    students.filter(progress => !selected || getStage(progress) === selected);
  const finishedCount = listStudents('finished').length;
  const summary = t('tracker.summary', { finished: finishedCount, total: students.length });
  const shownStudents = listStudents(stage);

  return (
    <>
      <Card>
        <Row justify="space-between">
          <Text variant="header">{summary}</Text>
          <Text variant="header" color="green">
            {`${Math.floor((finishedCount / students.length) * 100) || 0}%`}
          </Text>
        </Row>
        <ProgressBar
          label={summary}
          height={10}
          segments={[
            { fraction: finishedCount / students.length, tone: 'green' },
            { fraction: listStudents('started').length / students.length, tone: 'blue' },
          ]}
        />
      </Card>
      <ChipFilter
        options={[null, ...STAGES].map(value => ({
          value,
          label: `${value ? t(`tracker.${value}`) : t('common:all')} ${listStudents(value).length}`,
        }))}
        value={stage}
        onChange={setStage}
      />
      {shownStudents.length === 0 ? (
        <Text color="mutedText" align="center">
          {t('tracker.nobody')}
        </Text>
      ) : (
        <RowGroup>
          {shownStudents.map(progress => (
            <StudentRow key={progress.student.id} progress={progress} />
          ))}
        </RowGroup>
      )}
    </>
  );
};

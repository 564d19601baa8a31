import Check from 'lucide-react-native/icons/check';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LessonRow } from '@/components/content/LessonRow';
import {
  Avatar,
  Badge,
  Button,
  Column,
  ListRow,
  QueryView,
  RowGroup,
  Sheet,
} from '@/components/ui';
import { useWholeRosterQuery } from '@/hooks/classes/useClassQueries';
import type { AssignmentDetail } from '@/services/api/generated/types.gen';
import { openPath } from '@/store/pendingLink';
import { spacing } from '@/theme';

interface FinishedStudentsButtonProps {
  classId: string;
  title: string;
  finishedIds: string[];
  studentCount: number;
}

const FinishedStudentsButton = ({
  classId,
  title,
  finishedIds,
  studentCount,
}: FinishedStudentsButtonProps) => {
  const { t } = useTranslation('assignments');
  const rosterQuery = useWholeRosterQuery(classId);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        variant="link"
        isCompact
        icon={Users}
        style={styles.finishedButton}
        label={t('finishedCount', { doneCount: finishedIds.length, studentCount })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <QueryView query={rosterQuery}>
          {students => (
            <Column gap="none">
              {students.map(student => (
                <ListRow
                  key={student.id}
                  title={student.displayName}
                  leading={<Avatar person={student} size={36} />}
                  trailing={
                    finishedIds.includes(student.id) ? (
                      <Badge tone="green" icon={Check} label={t('status.finished')} />
                    ) : (
                      <Badge label={t('status.notFinished')} />
                    )
                  }
                />
              ))}
            </Column>
          )}
        </QueryView>
      </Sheet>
    </>
  );
};

export const AttachedLessons = ({
  assignment: { classId, lessons, progress },
}: {
  assignment: AssignmentDetail;
}) => (
  <RowGroup>
    {lessons.map(({ lesson, finishedStudentIds }) => (
      <Column key={lesson.id} gap="none">
        <LessonRow
          lesson={lesson}
          onPress={() => openPath(`lessons/${lesson.id}`)}
          trailing={progress ? null : undefined}
        />
        {progress && finishedStudentIds && (
          <FinishedStudentsButton
            classId={classId}
            title={lesson.title}
            finishedIds={finishedStudentIds}
            studentCount={progress.studentCount}
          />
        )}
      </Column>
    ))}
  </RowGroup>
);

const styles = StyleSheet.create({
  finishedButton: { alignSelf: 'flex-end', marginTop: -spacing.sm, marginBottom: spacing.xs },
});

import { useTranslation } from 'react-i18next';

import { SubmissionCard } from '@/components/assignments/SubmissionCard';
import { SubmissionForm } from '@/components/assignments/SubmissionForm';
import { SubmissionTracker } from '@/components/assignments/SubmissionTracker';
import { Badge, Card, QueryView, Row, Screen, ScrollContent, Text } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useAssignmentQuery } from '@/hooks/assignments/useAssignmentQueries';
import type { ScreenProps } from '@/routes';

export const AssignmentScreen = ({ route }: ScreenProps<'Assignment'>) => {
  const { t } = useTranslation('assignments');
  const { formatDayAndTime } = useDateFormatter();
  const query = useAssignmentQuery(route.params.assignmentId);

  return (
    <Screen title={query.data?.title} subtitle={query.data?.className}>
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query}>
          {assignment => (
            <>
              <Card>
                <Row gap="sm" wrap>
                  <Badge
                    tone="amber"
                    label={t('due', { time: formatDayAndTime(assignment.dueAt) })}
                  />
                  <Badge tone="blue" label={t('points', { count: assignment.maxScore })} />
                </Row>
                {!!assignment.brief && <Text variant="reading">{assignment.brief}</Text>}
              </Card>
              {assignment.ownSubmission && (
                <SubmissionCard
                  title={t('yourWork')}
                  submission={assignment.ownSubmission}
                  maxScore={assignment.maxScore}
                />
              )}
              {assignment.allowedActions.includes('submit') && (
                <SubmissionForm assignmentId={assignment.id} />
              )}
              {assignment.allowedActions.includes('grade') && (
                <SubmissionTracker assignment={assignment} />
              )}
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
};

import Lock from 'lucide-react-native/icons/lock';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';

import { CommentComposer } from '@/components/classes/CommentComposer';
import { CommentRow } from '@/components/classes/CommentRow';
import { Banner, EmptyState, PaginatedList, Screen } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useSocketEvent } from '@/hooks/app/useSocketEvent';
import {
  useAssignmentQuery,
  usePrivateCommentsQuery,
} from '@/hooks/assignments/useAssignmentQueries';
import type { ScreenProps } from '@/routes';
import { deletePrivateCommentMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { createPrivateComment } from '@/services/api/generated/sdk.gen';

export const PrivateCommentsScreen = ({ route }: ScreenProps<'PrivateComments'>) => {
  const { t } = useTranslation('assignments');
  const { orgId, userId } = useMembership();
  const { assignmentId, studentId } = route.params;
  const assignment = useAssignmentQuery(assignmentId).data;
  const query = usePrivateCommentsQuery(assignmentId, studentId);
  const role = userId === studentId ? 'student' : 'teacher';
  const path = { orgId, assignmentId, studentId };
  const deletion = useApiMutation(deletePrivateCommentMutation());

  useSocketEvent('connect', () => void query.refetch());
  useSocketEvent('assignment:commentsChanged', thread => {
    if (thread.assignmentId === assignmentId && thread.studentId === studentId)
      void query.refetch();
  });

  return (
    <Screen
      title={t('questions.title')}
      subtitle={assignment?.title}
      footer={
        assignment?.allowedActions.includes('ask') && (
          <CommentComposer
            placeholder={t(`questions.placeholder.${role}`)}
            sendComment={body => createPrivateComment({ path, body, throwOnError: true })}
          />
        )
      }
    >
      <PaginatedList
        query={query}
        isGrouped
        getKey={comment => comment.id}
        header={<Banner tone="purple" icon={Lock} title={t(`questions.audience.${role}`)} />}
        emptyState={
          <EmptyState
            icon={MessageCircleQuestionMark}
            accentIcons={[PencilLine, Lock]}
            tone="purple"
            title={t('questions.empty')}
          />
        }
        renderItem={comment => (
          <CommentRow
            comment={comment}
            onDelete={() => deletion.mutate({ path: { ...path, commentId: comment.id } })}
          />
        )}
      />
    </Screen>
  );
};

import { useTranslation } from 'react-i18next';

import { FileList } from '@/components/files/FileList';
import { Card, Column, Row, Text } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type { SubmissionDetail } from '@/services/api/generated/types.gen';

import { SubmissionBadge } from './SubmissionBadge';

interface SubmissionCardProps {
  title: string;
  submission: SubmissionDetail;
  maxScore: number;
}

export const SubmissionCard = ({ title, submission, maxScore }: SubmissionCardProps) => {
  const { t } = useTranslation('assignments');
  const { formatDayAndTime } = useDateFormatter();

  return (
    <Card>
      <Row>
        <Column fill gap="none">
          <Text variant="strong">{title}</Text>
          <Text variant="secondary">
            {t('sentAt', { time: formatDayAndTime(submission.submittedAt) })}
          </Text>
        </Column>
        <SubmissionBadge submission={submission} maxScore={maxScore} />
      </Row>
      {!!submission.text && <Text variant="reading">{submission.text}</Text>}
      <FileList files={submission.files} />
      {!!submission.comment && <Text color="green">{submission.comment}</Text>}
    </Card>
  );
};

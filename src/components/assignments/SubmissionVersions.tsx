import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { AttachedMaterials } from '@/components/classes/AttachedMaterials';
import { Badge, Banner, Card, Row, SectionHeader, Text } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type {
  StudentSubmission,
  SubmissionVersionDetail,
} from '@/services/api/generated/types.gen';

/** The version that is graded: the newest one that the student has not withdrawn. */
export const getCurrentVersion = ({ versions }: StudentSubmission) =>
  versions.find(version => !version.isWithdrawn);

export const EarlierVersions = ({ versions }: { versions: SubmissionVersionDetail[] }) => {
  const { t } = useTranslation('assignments');
  const { formatDayAndTime } = useDateFormatter();
  if (versions.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('earlierVersions')} />
      {versions.map(({ id, text, files, submittedAt, isWithdrawn, returnComment }) => (
        <Card key={id}>
          <Row justify="space-between">
            <Text variant="secondary">{t('sentAt', { time: formatDayAndTime(submittedAt) })}</Text>
            {isWithdrawn && <Badge label={t('status.withdrawn')} />}
          </Row>
          {!!text && <Text selectable>{text}</Text>}
          <AttachedMaterials files={files} links={[]} />
          {!!returnComment && (
            <Banner
              tone="amber"
              icon={Undo2}
              title={t('status.returned')}
              message={returnComment}
            />
          )}
        </Card>
      ))}
    </>
  );
};

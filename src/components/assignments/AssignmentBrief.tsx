import Award from 'lucide-react-native/icons/award';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';

import { LinkedText } from '@/components/chat/LinkedText';
import { AttachedMaterials } from '@/components/classes/AttachedMaterials';
import { LEARNING_AREA_STYLES } from '@/components/curriculum/learningAreas';
import { Badge, Card, Column, IconTile, Row, Text } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type { AssignmentDetail } from '@/services/api/generated/types.gen';

import { AttachedLessons } from './AttachedLessons';

export const AssignmentBrief = ({ assignment }: { assignment: AssignmentDetail }) => {
  const { t } = useTranslation(['assignments', 'classes']);
  const { formatDayAndTime } = useDateFormatter();
  const { title, unit, brief, files, links, maxScore, ownSubmission } = assignment;
  const time = formatDayAndTime(ownSubmission?.dueAt ?? assignment.dueAt);

  return (
    <>
      <Card>
        <Row>
          <IconTile icon={PencilLine} tone={LEARNING_AREA_STYLES[assignment.learningArea].tone} />
          <Column fill gap="none">
            <Text role="heading" variant="header">
              {title}
            </Text>
            {!!unit && <Text variant="secondary">{unit}</Text>}
          </Column>
        </Row>
        <Row gap="sm" wrap>
          <Badge
            tone={ownSubmission?.status === 'missing' ? 'red' : 'blue'}
            icon={CalendarClock}
            label={
              ownSubmission?.isExtended
                ? t('extension.until', { time })
                : t('classes:work.due', { time })
            }
          />
          <Badge icon={Award} label={t('points', { count: maxScore })} />
        </Row>
        {!!brief && <LinkedText selectable text={brief} />}
        <AttachedMaterials files={files} links={links} />
      </Card>
      {assignment.lessons.length > 0 && <AttachedLessons assignment={assignment} />}
    </>
  );
};

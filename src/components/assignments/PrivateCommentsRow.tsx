import { useNavigation } from '@react-navigation/native';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, RowGroup } from '@/components/ui';

interface PrivateCommentsRowProps {
  assignmentId: string;
  studentId: string;
  subtitle: string;
}

export const PrivateCommentsRow = ({
  assignmentId,
  studentId,
  subtitle,
}: PrivateCommentsRowProps) => {
  const { t } = useTranslation('assignments');
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ListRow
        title={t('questions.title')}
        subtitle={subtitle}
        leading={<IconTile icon={MessageCircleQuestionMark} tone="purple" />}
        onPress={() => navigation.navigate('PrivateComments', { assignmentId, studentId })}
      />
    </RowGroup>
  );
};

import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import Table from 'lucide-react-native/icons/table';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import type { Gradebook } from '@/services/api/generated/types.gen';

export const isGradebookEmpty = ({ items, rows }: Gradebook) =>
  rows.length === 0 ||
  (items.length === 0 && rows.every(({ mark }) => mark.score === null && !mark.flag));

interface GradebookEmptyStateProps {
  classId: string;
  gradebook: Gradebook;
}

export const GradebookEmptyState = ({ classId, gradebook }: GradebookEmptyStateProps) => {
  const { t } = useTranslation(['gradebook', 'classes']);
  const navigation = useNavigation();
  const canEdit = gradebook.allowedActions.includes('editScores');

  if (gradebook.rows.length === 0) {
    return (
      <EmptyState
        icon={Users}
        title={t('empty.noStudents')}
        message={t('empty.noStudentsMessage')}
        action={
          canEdit && {
            label: t('classes:people.addRole.student'),
            icon: Plus,
            onPress: () => navigation.navigate('AddClassMembers', { classId, role: 'student' }),
          }
        }
      />
    );
  }
  return (
    <EmptyState
      icon={Table}
      accentIcons={[PencilLine, ChartColumn]}
      title={t('empty.noScores')}
      message={t('empty.noScoresMessage')}
      action={
        canEdit && {
          label: t('menu.addColumn'),
          icon: Plus,
          onPress: () => navigation.navigate('ScoreColumnForm', { classId }),
        }
      }
      secondaryAction={
        canEdit && {
          label: t('menu.termScores'),
          onPress: () => navigation.navigate('ScoreEntry', { classId }),
        }
      }
    />
  );
};

import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';

import { EmptyState, type ButtonProps } from '@/components/ui';
import { useMembership } from '@/hooks/app/useMembership';
import { useClassListQuery } from '@/hooks/classes/useClassQueries';

/** Starting a term archives every class, so an empty list links to the archived ones. */
export const EmptyClassList = ({ createAction }: { createAction: ButtonProps | false }) => {
  const { t } = useTranslation(['classes', 'schools']);
  const navigation = useNavigation();
  const hasArchivedClasses = useClassListQuery({ archived: true }).items.length > 0;
  const { organisation, hasPermission } = useMembership();
  const readerMessage = organisation.role === 'student' ? t('empty.student') : t('empty.otherRole');
  const archiveAction = {
    label: t('empty.openArchive'),
    icon: Archive,
    onPress: () => navigation.navigate('ArchivedClasses'),
  };
  const importAction = hasPermission('manageAllClasses') && {
    label: t('schools:roster.title'),
    onPress: () => navigation.navigate('RosterImport'),
  };

  return (
    <EmptyState
      icon={GraduationCap}
      accentIcons={[PencilLine, BookOpen]}
      title={hasArchivedClasses ? t('empty.allArchived') : t('empty.title')}
      message={createAction ? t('empty.teacher') : readerMessage}
      action={createAction}
      secondaryAction={hasArchivedClasses ? archiveAction : importAction}
    />
  );
};

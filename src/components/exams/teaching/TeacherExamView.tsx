import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, Screen, Tabs } from '@/components/ui';
import { useClassExamActions } from '@/hooks/exams/useClassExamActions';
import type { ClassExamDetail } from '@/services/api/generated/types.gen';
import { formatClassName } from '@/utils/classNames';

import { ItemAnalysisTab } from './ItemAnalysisTab';
import { StatisticsTab } from './StatisticsTab';
import { TakersTab } from './TakersTab';

const TAB_NAMES = ['students', 'results', 'questions'] as const;

export const TeacherExamView = ({ exam }: { exam: ClassExamDetail }) => {
  const { t } = useTranslation(['exams', 'common']);
  const actions = useClassExamActions(exam);
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('students');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const canEdit = exam.allowedActions.includes('edit');

  return (
    <Screen
      title={exam.title}
      subtitle={formatClassName(exam)}
      actions={
        <IconButton
          icon={EllipsisVertical}
          label={t('common:more')}
          onPress={() => setIsMenuOpen(true)}
        />
      }
    >
      <Tabs
        variant="underlined"
        options={TAB_NAMES.map(value => ({ value, label: t(`teacher.tabs.${value}`) }))}
        value={tabName}
        onChange={setTabName}
      />
      {tabName === 'students' && <TakersTab exam={exam} />}
      {tabName === 'results' && <StatisticsTab exam={exam} />}
      {tabName === 'questions' && <ItemAnalysisTab exam={exam} />}
      <ActionSheet
        title={exam.title}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          canEdit && { label: t('form.editHeading'), icon: Pencil, onPress: actions.openSettings },
          exam.allowedActions.includes('release') && {
            label: t('teacher.release'),
            icon: Megaphone,
            onPress: actions.confirmRelease,
          },
          { label: t('teacher.export'), icon: FileSpreadsheet, onPress: actions.exportResults },
          canEdit && {
            label: t('teacher.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: actions.confirmDelete,
          },
        ]}
      />
    </Screen>
  );
};

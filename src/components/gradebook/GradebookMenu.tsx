import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import History from 'lucide-react-native/icons/history';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Scale from 'lucide-react-native/icons/scale';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ActionSheet, IconButton } from '@/components/ui';
import { useGradebookExports } from '@/hooks/gradebook/useGradebookExports';
import type { Gradebook } from '@/services/api/generated/types.gen';
import { usePalette } from '@/theme';

export const GradebookMenu = ({
  classId,
  gradebook,
}: {
  classId: string;
  gradebook: Gradebook;
}) => {
  const { t } = useTranslation(['gradebook', 'common']);
  const navigation = useNavigation();
  const { primary } = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  const { exportWorkbook, exportPdf, isExporting } = useGradebookExports(classId, gradebook);
  const canEdit = gradebook.allowedActions.includes('editScores');
  const hasStudents = gradebook.rows.length > 0;

  return (
    <>
      {isExporting && <ActivityIndicator aria-label={t('menu.preparing')} color={primary} />}
      <IconButton
        icon={EllipsisVertical}
        label={t('common:more')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={t('title')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          canEdit && {
            label: t('menu.weights'),
            description: Object.values(gradebook.weights).join(' : '),
            icon: Scale,
            onPress: () => navigation.navigate('GradeWeights', { classId }),
          },
          canEdit &&
            hasStudents && {
              label: t('menu.termScores'),
              description: t('menu.termScoresHint'),
              icon: PencilLine,
              onPress: () => navigation.navigate('ScoreEntry', { classId }),
            },
          canEdit &&
            hasStudents && {
              label: t('menu.import'),
              description: t('menu.importHint'),
              icon: Upload,
              onPress: () => navigation.navigate('ScoreImport', { classId }),
            },
          { label: t('menu.exportWorkbook'), icon: FileSpreadsheet, onPress: exportWorkbook },
          { label: t('menu.exportPdf'), icon: FileText, onPress: exportPdf },
          {
            label: t('menu.corrections'),
            icon: History,
            onPress: () => navigation.navigate('GradeCorrections', { classId }),
          },
        ]}
      />
    </>
  );
};

import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Button } from '@/components/ui';
import { useWorkHoursExport } from '@/hooks/checkIn/useWorkHoursExport';
import type { WorkHoursReport } from '@/services/api/generated/types.gen';

export const WorkHoursExportButton = ({ report }: { report: WorkHoursReport | undefined }) => {
  const { t } = useTranslation('checkIn');
  const [isOpen, setIsOpen] = useState(false);
  const exporter = useWorkHoursExport();
  const exportReport = (format: 'pdf' | 'xlsx') => report && exporter.mutate({ report, format });

  return (
    <>
      <Button
        variant="outline"
        isCompact
        icon={Share}
        label={t('attendance.export')}
        isDisabled={!report?.people.length}
        isBusy={exporter.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={t('attendance.export')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          { label: t('attendance.pdf'), icon: FileText, onPress: () => exportReport('pdf') },
          {
            label: t('attendance.xlsx'),
            icon: FileSpreadsheet,
            onPress: () => exportReport('xlsx'),
          },
        ]}
      />
    </>
  );
};

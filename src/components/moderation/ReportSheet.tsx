import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceRow, Column, Sheet, Text } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import type { ModerationReason, ModerationReportCreate } from '@/services/api/generated/types.gen';
import { zModerationReason } from '@/services/api/generated/zod.gen';
import { showToast } from '@/store/feedback';

interface ReportSheetProps {
  isOpen: boolean;
  onClose: () => void;
  sendReport: (body: ModerationReportCreate) => Promise<unknown>;
}

export const ReportSheet = ({ isOpen, onClose, sendReport }: ReportSheetProps) => {
  const { t } = useTranslation('chat');
  const [reason, setReason] = useState<ModerationReason>();
  const report = useApiMutation({
    mutationFn: sendReport,
    invalidatesQueries: false,
    onSuccess: () => {
      onClose();
      setReason(undefined);
      showToast({ kind: 'success', message: t('report.sent') });
    },
  });

  return (
    <Sheet title={t('report.title')} isOpen={isOpen} onClose={onClose}>
      <Text variant="secondary">{t('report.explanation')}</Text>
      <Column gap="none">
        {zModerationReason.options.map(option => (
          <ChoiceRow
            key={option}
            role="radio"
            title={t(`report.reasons.${option}`)}
            isChecked={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </Column>
      <Button
        label={t('report.send')}
        isDisabled={!reason}
        isBusy={report.isPending}
        onPress={() => reason && report.mutate({ reason })}
      />
    </Sheet>
  );
};

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceRow, Column, Sheet, Text, TextField } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { reportLessonMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { ContentReportReason } from '@/services/api/generated/types.gen';
import { zContentReportReason } from '@/services/api/generated/zod.gen';
import { showToast } from '@/store/feedback';

const MAX_NOTE_LENGTH = 2000;

interface ReportLessonSheetProps {
  itemId: string;
  isOpen: boolean;
  onClose: () => void;
}

export const ReportLessonSheet = ({ itemId, ...sheetProps }: ReportLessonSheetProps) => {
  const { t } = useTranslation('content');
  const { orgId } = useMembership();
  const [reason, setReason] = useState<ContentReportReason>('incorrect');
  const [note, setNote] = useState('');
  const report = useApiMutation({
    ...reportLessonMutation(),
    invalidatesQueries: false,
    onSuccess: () => {
      sheetProps.onClose();
      setNote('');
      showToast({ kind: 'success', message: t('report.sent') });
    },
  });

  return (
    <Sheet title={t('report.title')} {...sheetProps}>
      <Text variant="secondary">{t('report.message')}</Text>
      <Column gap="none">
        {zContentReportReason.options.map(option => (
          <ChoiceRow
            key={option}
            role="radio"
            title={t(`report.reasons.${option}`)}
            isChecked={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </Column>
      <TextField
        label={t('report.note')}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        defaultValue={note}
        onChangeText={setNote}
      />
      <Button
        label={t('report.send')}
        isBusy={report.isPending}
        onPress={() => report.mutate({ path: { orgId, itemId }, body: { reason, note } })}
      />
    </Sheet>
  );
};

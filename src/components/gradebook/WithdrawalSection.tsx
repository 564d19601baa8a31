import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  IconTile,
  ListRow,
  RowGroup,
  SectionHeader,
  TextPromptSheet,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { withdrawGradebookMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { Gradebook, Person } from '@/services/api/generated/types.gen';
import { zGradebookWithdrawal } from '@/services/api/generated/zod.gen';
import { showToast } from '@/store/feedback';

/** Takes published results off report cards: the whole class's, or a former student's. */
export const WithdrawalSection = ({
  classId,
  gradebook,
}: {
  classId: string;
  gradebook: Gradebook;
}) => {
  const { t } = useTranslation('gradebook');
  const path = { orgId: useMembership().orgId, classId };
  const [isOpen, setIsOpen] = useState(false);
  const [student, setStudent] = useState<Person>();
  const withdrawal = useApiMutation({
    ...withdrawGradebookMutation(),
    onSuccess: () => {
      setIsOpen(false);
      showToast({ kind: 'success', message: t('withdrawal.done') });
    },
  });

  const openPrompt = (chosenStudent?: Person) => {
    setStudent(chosenStudent);
    setIsOpen(true);
  };

  return (
    <>
      {!!gradebook.publishedAt && (
        <RowGroup>
          <ListRow
            title={t('withdrawal.action')}
            subtitle={t('withdrawal.hint')}
            leading={<IconTile icon={Undo2} tone="red" />}
            onPress={() => openPrompt()}
          />
        </RowGroup>
      )}
      {gradebook.formerStudents.length > 0 && (
        <>
          <SectionHeader title={t('withdrawal.formerStudents')} />
          <RowGroup>
            {gradebook.formerStudents.map(person => (
              <ListRow
                key={person.id}
                title={person.displayName}
                subtitle={t('withdrawal.formerStudentHint')}
                leading={<Avatar person={person} size={40} />}
                actions={
                  <Button
                    variant="outline"
                    isCompact
                    label={t('withdrawal.confirm')}
                    accessibilityLabel={t('withdrawal.titleFor', { name: person.displayName })}
                    onPress={() => openPrompt(person)}
                  />
                }
              />
            ))}
          </RowGroup>
        </>
      )}
      <TextPromptSheet
        title={
          student ? t('withdrawal.titleFor', { name: student.displayName }) : t('withdrawal.action')
        }
        label={t('withdrawal.reason')}
        confirmLabel={t('withdrawal.confirm')}
        schema={zGradebookWithdrawal.shape.reason}
        isOpen={isOpen}
        isBusy={withdrawal.isPending}
        onClose={() => setIsOpen(false)}
        onSubmit={reason => withdrawal.mutate({ path, body: { reason, studentId: student?.id } })}
      />
    </>
  );
};

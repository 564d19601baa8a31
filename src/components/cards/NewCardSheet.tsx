import { useQueryClient } from '@tanstack/react-query';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceRow, Column, FormTextField, IconTile, Sheet } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useClientId } from '@/hooks/forms/useClientId';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import {
  listCardsOptions,
  saveCardMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { zCardKind, zCardSave } from '@/services/api/generated/zod.gen';
import { fromTrimmedText } from '@/utils/validation';

import { CARD_STYLES } from './cardStyles';

const formSchema = zCardSave.extend({ title: fromTrimmedText(zCardSave.shape.title) });

interface NewCardSheetProps {
  onCreated: (cardId: string) => void;
  onClose: () => void;
}

/** Mount it for one card at a time. */
export const NewCardSheet = ({ onCreated, onClose }: NewCardSheetProps) => {
  const { t } = useTranslation('cards');
  const { orgId } = useMembership();
  const queryClient = useQueryClient();
  const cardId = useClientId();
  const { form, showRefusal } = useValidatedForm(formSchema, { kind: 'checklist', title: '' });
  const { field: kind } = useController({ control: form.control, name: 'kind' });
  const create = useApiMutation({
    ...saveCardMutation(),
    showRefusal,
    onSuccess: card => {
      queryClient.setQueryData(listCardsOptions({ path: { orgId } }).queryKey, (cards = []) => [
        ...cards.filter(other => other.id !== cardId),
        card,
      ]);
      onCreated(cardId);
    },
  });

  return (
    <Sheet
      title={t('create')}
      isOpen
      hasUnsavedChanges={!!form.formState.dirtyFields.title}
      onClose={onClose}
    >
      <Column gap="none">
        {zCardKind.options.map(value => (
          <ChoiceRow
            key={value}
            role="radio"
            title={t(`kinds.${value}`)}
            subtitle={t(`descriptions.${value}`)}
            leading={<IconTile {...CARD_STYLES[value]} />}
            isChecked={value === kind.value}
            onPress={() => kind.onChange(value)}
          />
        ))}
      </Column>
      <FormTextField control={form.control} name="title" label={t('cardTitle')} />
      <Button
        label={t('confirmCreate')}
        isBusy={create.isPending}
        onPress={form.handleSubmit(body => create.mutate({ path: { orgId, cardId }, body }))}
      />
    </Sheet>
  );
};

import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import {
  deleteCardItemMutation,
  listCardsOptions,
  reorderCardItemsMutation,
  saveCardItemMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { CardDetail, CardItem, CardItemSave } from '@/services/api/generated/types.gen';
import { showToast } from '@/store/feedback';
import { playLightHaptic } from '@/utils/haptics';

/** Ticks and drags show at once, are sent in order, and are undone when the server refuses. */
export const useCardMutations = (card: CardDetail, onItemSaved: () => void) => {
  const { t } = useTranslation(['cards', 'common']);
  const queryClient = useQueryClient();
  const path = { orgId: useMembership().orgId, cardId: card.id };
  const { queryKey } = listCardsOptions({ path: { orgId: path.orgId } });
  const mutationKey = ['card', card.id];

  const storeCard = (newCard: CardDetail) => {
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, cards =>
      cards?.map(other => (other.id === newCard.id ? newCard : other))
    );
  };

  const queueOptions = {
    mutationKey,
    scope: { id: card.id },
    invalidatesQueries: false,
    onSettled: (savedCard: CardDetail | undefined) => {
      // An earlier response lacks the changes that are still queued.
      if (queryClient.isMutating({ mutationKey }) > 1) return;
      if (savedCard) storeCard(savedCard);
      void queryClient.invalidateQueries();
    },
  };
  const save = useApiMutation({
    ...saveCardItemMutation(),
    ...queueOptions,
    onSuccess: onItemSaved,
  });
  const tick = useApiMutation({ ...saveCardItemMutation(), ...queueOptions });
  const reorder = useApiMutation({ ...reorderCardItemsMutation(), ...queueOptions });
  const deletion = useApiMutation({ ...deleteCardItemMutation(), ...queueOptions });

  const saveItem = (itemId: string, body: CardItemSave) =>
    save.mutate({ path: { ...path, itemId }, body });

  const toggleItem = (item: CardItem) => {
    const body = { ...item, done: !item.done };
    playLightHaptic();
    storeCard({ ...card, items: card.items.map(other => (other.id === item.id ? body : other)) });
    tick.mutate({ path: { ...path, itemId: item.id }, body }, { onError: () => storeCard(card) });
  };

  const reorderItems = (reorderedItems: CardItem[]) => {
    const itemIds = reorderedItems.map(item => item.id);
    const remaining = [...reorderedItems];
    const items = card.items.map(item => (itemIds.includes(item.id) && remaining.shift()) || item);
    storeCard({ ...card, items });
    reorder.mutate({ path, body: { itemIds } }, { onError: () => storeCard(card) });
  };

  /** The server appends the item, unless it sorts it into a timetable by its time. */
  const restoreItem = (item: CardItem) => {
    saveItem(item.id, item);
    if (card.kind === 'timetable') return;
    reorder.mutate({ path, body: { itemIds: card.items.map(({ id }) => id) } });
  };

  const deleteItem = (item: CardItem) => {
    const action = { label: t('common:undo'), onPress: () => restoreItem(item) };
    deletion.mutate(
      { path: { ...path, itemId: item.id } },
      { onSuccess: () => showToast({ message: t('itemDeleted'), action }) }
    );
  };

  return { saveItem, toggleItem, reorderItems, deleteItem, isSaving: save.isPending };
};

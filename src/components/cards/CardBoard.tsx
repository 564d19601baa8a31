import { randomUUID } from 'expo-crypto';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  FloatingButton,
  Screen,
  ScrollContent,
  SectionHeader,
  SortableList,
  Text,
} from '@/components/ui';
import { useCardMutations } from '@/hooks/cards/useCardMutations';
import { useWeekdays } from '@/hooks/cards/useWeekdays';
import type { CardDetail, CardItemSave } from '@/services/api/generated/types.gen';

import { CardItemRow } from './CardItemRow';
import { CardItemSheet } from './CardItemSheet';
import { CARD_STYLES } from './cardStyles';
import { CardSummary } from './CardSummary';
import { TimetableWeek } from './TimetableWeek';

const DEFAULT_ENTRY_TIME = '08:30';

export const CardBoard = ({ card, menu }: { card: CardDetail; menu: ReactNode }) => {
  const { t } = useTranslation('cards');
  const { weekdays, currentWeekday } = useWeekdays();
  const [weekday, setWeekday] = useState(currentWeekday);
  const [editedItem, setEditedItem] = useState<(CardItemSave & { id: string }) | null>(null);
  const closeEditor = () => setEditedItem(null);
  const mutations = useCardMutations(card, closeEditor);
  const isTimetable = card.kind === 'timetable';
  const isEmpty = card.items.length === 0;
  const shownItems = card.items.filter(item => !isTimetable || item.weekday === weekday);
  const savedItem = card.items.find(item => item.id === editedItem?.id);
  const addAction = {
    label: t('addItem'),
    icon: Plus,
    onPress: () =>
      setEditedItem({
        id: randomUUID(),
        text: '',
        ...(isTimetable && { weekday, at: DEFAULT_ENTRY_TIME }),
      }),
  };

  const overview = isTimetable ? (
    <>
      <TimetableWeek card={card} selectedWeekday={weekday} onSelect={setWeekday} />
      <SectionHeader title={weekdays[weekday - 1]?.name ?? ''} />
      <Text variant="secondary">{t(shownItems.length > 0 ? 'swapHint' : 'emptyDay')}</Text>
    </>
  ) : (
    <CardSummary card={card} />
  );

  return (
    <Screen
      title={isTimetable || isEmpty ? card.title : t(`kinds.${card.kind}`)}
      actions={menu}
      floatingAction={!isEmpty && <FloatingButton {...addAction} />}
    >
      <ScrollContent>
        {isEmpty ? (
          <EmptyState
            {...CARD_STYLES[card.kind]}
            title={t('emptyCard')}
            message={t(`descriptions.${card.kind}`)}
            action={addAction}
          />
        ) : (
          overview
        )}
        {shownItems.length > 0 && (
          <SortableList
            key={weekday}
            items={shownItems}
            getKey={item => item.id}
            getLabel={item => item.text}
            onReorder={mutations.reorderItems}
            renderItem={(item, dragHandle) => (
              <CardItemRow
                item={item}
                dragHandle={dragHandle}
                onToggle={() => mutations.toggleItem(item)}
                onEdit={() => setEditedItem(item)}
              />
            )}
          />
        )}
      </ScrollContent>
      {editedItem && (
        <CardItemSheet
          key={editedItem.id}
          kind={card.kind}
          item={editedItem}
          isBusy={mutations.isSaving}
          onClose={closeEditor}
          onSave={item => {
            setWeekday(item.weekday ?? weekday);
            mutations.saveItem(editedItem.id, item);
          }}
          onDelete={
            savedItem &&
            (() => {
              closeEditor();
              mutations.deleteItem(savedItem);
            })
          }
        />
      )}
    </Screen>
  );
};

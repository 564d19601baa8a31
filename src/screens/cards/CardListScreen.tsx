import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSummary } from '@/components/cards/CardSummary';
import { NewCardSheet } from '@/components/cards/NewCardSheet';
import { EmptyState, FloatingButton, PaginatedList, Screen } from '@/components/ui';
import { useCardListQuery } from '@/hooks/cards/useCardListQuery';
import type { ScreenProps } from '@/routes';

export const CardListScreen = ({ navigation }: ScreenProps<'CardList'>) => {
  const { t } = useTranslation('cards');
  const query = useCardListQuery();
  const [isCreating, setIsCreating] = useState(false);
  const cards = query.data ?? [];
  const createAction = { label: t('create'), icon: Plus, onPress: () => setIsCreating(true) };

  const openCard = (cardId: string) => {
    setIsCreating(false);
    navigation.navigate('Card', { cardId });
  };

  return (
    <Screen
      title={t('title')}
      floatingAction={cards.length > 0 && <FloatingButton {...createAction} />}
    >
      <PaginatedList
        query={{ ...query, items: cards }}
        getKey={card => card.id}
        renderItem={card => <CardSummary card={card} onPress={() => openCard(card.id)} />}
        emptyState={
          <EmptyState
            icon={SquareKanban}
            accentIcons={[CalendarDays, ListChecks]}
            tone="indigo"
            title={t('empty.title')}
            message={t('empty.message')}
            action={createAction}
          />
        }
      />
      {isCreating && <NewCardSheet onCreated={openCard} onClose={() => setIsCreating(false)} />}
    </Screen>
  );
};

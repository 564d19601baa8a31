import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardBoard } from '@/components/cards/CardBoard';
import { EmptyState, QueryScreen, RecordMenu, Screen, TextPromptSheet } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useCardListQuery } from '@/hooks/cards/useCardListQuery';
import type { ScreenProps } from '@/routes';
import {
  deleteCardMutation,
  saveCardMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { CardDetail } from '@/services/api/generated/types.gen';
import { zCardSave } from '@/services/api/generated/zod.gen';

const CardMenu = ({ card, onDeleted }: { card: CardDetail; onDeleted: () => void }) => {
  const { t } = useTranslation('cards');
  const path = { orgId: useMembership().orgId, cardId: card.id };
  const [isRenaming, setIsRenaming] = useState(false);
  const rename = useApiMutation({ ...saveCardMutation(), onSuccess: () => setIsRenaming(false) });
  const deletion = useApiMutation({ ...deleteCardMutation(), onSuccess: () => onDeleted() });

  return (
    <>
      <RecordMenu
        title={card.title}
        deleteConfirmation={{ title: t('delete.title'), message: t('delete.message') }}
        onEdit={() => setIsRenaming(true)}
        onDelete={() => deletion.mutate({ path })}
      />
      <TextPromptSheet
        title={t('rename')}
        label={t('cardTitle')}
        schema={zCardSave.shape.title}
        defaultText={card.title}
        isOpen={isRenaming}
        isBusy={rename.isPending}
        onClose={() => setIsRenaming(false)}
        onSubmit={title => rename.mutate({ path, body: { kind: card.kind, title } })}
      />
    </>
  );
};

export const CardScreen = ({ navigation, route }: ScreenProps<'Card'>) => {
  const { t } = useTranslation();

  return (
    <QueryScreen query={useCardListQuery()}>
      {cards => {
        const card = cards.find(({ id }) => id === route.params.cardId);
        return card ? (
          <CardBoard card={card} menu={<CardMenu card={card} onDeleted={navigation.goBack} />} />
        ) : (
          <Screen>
            <EmptyState
              icon={SearchX}
              tone="gray"
              title={t('notFound.title')}
              message={t('notFound.message')}
            />
          </Screen>
        );
      }}
    </QueryScreen>
  );
};

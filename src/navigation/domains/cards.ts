import type { DomainNavigation } from '@/navigation/definitions';
import type { CardRouteParams } from '@/routes/cards';
import { CardListScreen } from '@/screens/cards/CardListScreen';
import { CardScreen } from '@/screens/cards/CardScreen';

export const cardNavigation: DomainNavigation<CardRouteParams> = {
  screens: {
    CardList: { getComponent: () => CardListScreen, path: 'cards' },
    Card: { getComponent: () => CardScreen, path: 'cards/:cardId' },
  },
};

export type CardRouteParams = {
  CardList: undefined;
  Card: { cardId: string };
};

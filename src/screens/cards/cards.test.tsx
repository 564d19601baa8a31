import { pressButton } from '@test/actions';
import { buildId } from '@test/fixtures/organisations';
import { renderScreen } from '@test/renderScreen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { CardDetail } from '@/services/api/generated/types.gen';

import { CardListScreen } from './CardListScreen';
import { CardScreen } from './CardScreen';

const card: CardDetail = {
  id: buildId(60),
  kind: 'checklist',
  title: 'Monday',
  nextItemId: null,
  items: ['Invoices', 'Payroll'].map((text, position) => ({
    id: buildId(61 + position),
    text,
    position,
    done: false,
    at: null,
    weekday: null,
  })),
};

const renderCard = (routes = {}) =>
  renderScreen(CardScreen, {
    params: { cardId: card.id },
    routes: { 'GET /cards': [card], ...routes },
  });

test('the list shows each card’s progress', async () => {
  await renderScreen(CardListScreen, { routes: { 'GET /cards': [card] } });

  expect(await screen.findByText('Checklist · 0 of 2 done')).toBeOnTheScreen();
});

test('the list calls a past follow-up overdue', async () => {
  const items = [{ ...card.items[0], at: '2020-01-10' }];
  const followUp = { ...card, kind: 'followup', items, nextItemId: items[0].id };
  await renderScreen(CardListScreen, { routes: { 'GET /cards': [followUp] } });

  expect(await screen.findByText('Overdue: Invoices')).toBeOnTheScreen();
});

test('a tick shows at once, and is undone when it cannot be saved', async () => {
  let failRequest;
  await renderCard({
    'PUT /cards/:cardId/items/:itemId': () => new Promise((_, reject) => (failRequest = reject)),
  });

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Invoices' }));
  await screen.findByRole('checkbox', { name: 'Invoices', checked: true });
  await waitFor(() => failRequest(new Error('timeout')));

  expect(
    await screen.findByRole('checkbox', { name: 'Invoices', checked: false })
  ).toBeOnTheScreen();
});

test('an accessibility action reorders an item', async () => {
  const { calls } = await renderCard({ 'PUT /cards/:cardId/order': card });

  fireEvent(await screen.findByLabelText('Reorder Invoices'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });

  const expectedCall = {
    route: 'PUT /cards/:cardId/order',
    body: { itemIds: [buildId(62), buildId(61)] },
  };
  await waitFor(() => expect(calls).toContainEqual(expectedCall));
});

test('undoing a deletion puts the item back at its position', async () => {
  const { calls } = await renderCard({
    'DELETE /cards/:cardId/items/:itemId': { ...card, items: card.items.slice(1) },
    'PUT /cards/:cardId/items/:itemId': card,
    'PUT /cards/:cardId/order': card,
  });
  fireEvent.press(await screen.findByText('Invoices'));
  await pressButton('Delete');

  await pressButton('Undo');

  await waitFor(() =>
    expect(calls.filter(call => call.route.startsWith('PUT'))).toMatchObject([
      { body: { text: 'Invoices' } },
      { body: { itemIds: [buildId(61), buildId(62)] } },
    ])
  );
});

test('closing an item with typed text asks first', async () => {
  await renderCard();
  await pressButton('Add item');
  fireEvent.changeText(await screen.findByLabelText('Item'), 'Stationery');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

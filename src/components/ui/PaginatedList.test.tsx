import { renderScreen } from '@test/renderScreen';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { usePagedQuery } from '@/hooks/api/useApiQuery';

import { PaginatedList } from './PaginatedList';
import { Text } from './Text';

const PAGE_SIZE = 40;
const ROW_HEIGHT = 70;
const WINDOW = { width: 390, height: 844 };

const buildRow = (number: number) => ({ id: `row-${number}`, title: `Row ${number}` });
const firstPage = {
  items: Array.from({ length: PAGE_SIZE }, (_, index) => buildRow(index)),
  nextCursor: 'second',
};
const secondPage = { items: [buildRow(PAGE_SIZE)], nextCursor: null };

const renderList = async (fetchSecondPage: jest.Mock, hasStableItems = true) => {
  const fetchFirstPage = jest.fn(async () => firstPage);
  const List = () => {
    const query = usePagedQuery({
      queryKey: ['rows'],
      queryFn: ({ pageParam }) => (pageParam === 'second' ? fetchSecondPage() : fetchFirstPage()),
    });
    return (
      <PaginatedList
        query={hasStableItems ? query : { ...query, items: [...query.items] }}
        getKey={row => row.id}
        renderItem={row => <Text>{row.title}</Text>}
        emptyState={<Text>Empty</Text>}
      />
    );
  };
  const { queryClient } = await renderScreen(List);
  await screen.findByText('Row 0');
  return { queryClient, fetchFirstPage };
};

const scrollToEnd = () =>
  act(async () =>
    fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
      nativeEvent: {
        contentOffset: { x: 0, y: PAGE_SIZE * ROW_HEIGHT - WINDOW.height },
        contentSize: { ...WINDOW, height: PAGE_SIZE * ROW_HEIGHT },
        layoutMeasurement: WINDOW,
      },
    })
  );

const waitForRenders = () => act(() => new Promise(resolve => setTimeout(resolve, 200)));

test('the next page loads when the end is reached during a refetch', async () => {
  const { queryClient, fetchFirstPage } = await renderList(jest.fn(async () => secondPage));
  let finishRefetch;
  fetchFirstPage.mockReturnValueOnce(new Promise(resolve => (finishRefetch = resolve)));
  void queryClient.invalidateQueries();
  await waitForRenders();
  await scrollToEnd();

  await act(async () => finishRefetch(firstPage));

  expect(await screen.findByText('Row 40')).toBeOnTheScreen();
});

test('a failed next page is not requested again by itself', async () => {
  const fetchSecondPage = jest.fn().mockRejectedValue(new Error('timeout'));
  // FlashList repeats `onEndReached` for each new `data` array, as from a screen that filters rows.
  await renderList(fetchSecondPage, false);

  await scrollToEnd();
  await waitForRenders();
  await waitForRenders();

  expect(fetchSecondPage).toHaveBeenCalledTimes(1);
});

test('Retry below the last row loads a failed next page', async () => {
  await renderList(jest.fn(async () => secondPage).mockRejectedValueOnce(new Error('timeout')));
  await scrollToEnd();
  await screen.findByText('Couldn’t load more');

  fireEvent.press(screen.getAllByRole('button', { name: 'Retry' }).at(-1));

  expect(await screen.findByText('Row 40')).toBeOnTheScreen();
});

test('a row that moved to a later page is listed once, with its newer content', async () => {
  const movedRow = { ...buildRow(PAGE_SIZE - 1), title: 'Moved row' };
  await renderList(jest.fn(async () => ({ items: [movedRow], nextCursor: null })));

  await scrollToEnd();

  await screen.findByText('Moved row');
  expect(screen.UNSAFE_getByType(PaginatedList).props.query.items).toHaveLength(PAGE_SIZE);
});

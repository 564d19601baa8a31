import { buildMessage, group } from '@test/fixtures/chat';
import { renderScreen } from '@test/renderScreen';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { create } from 'zustand';

import { MessageList } from './MessageList';

test('older messages load when the start is reached during a refetch', async () => {
  const items = [buildMessage(1)];
  const fetchNextPage = jest.fn();
  const useQueryState = create(() => ({ isFetching: true }));
  await renderScreen(() => (
    <MessageList
      conversation={group}
      query={{ ...useQueryState(), items, hasNextPage: true, fetchNextPage }}
    />
  ));
  const size = { width: 390, height: 844 };
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
    nativeEvent: { contentOffset: { x: 0, y: 0 }, contentSize: size, layoutMeasurement: size },
  });

  await act(async () => useQueryState.setState({ isFetching: false }));

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

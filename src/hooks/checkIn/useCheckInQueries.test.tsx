import { checkInWeek } from '@test/fixtures/checkIn';
import { renderScreen } from '@test/renderScreen';
import { act } from '@testing-library/react-native';

import { useCheckInWeekQuery } from './useCheckInQueries';

afterEach(() => jest.useRealTimers());

test.each([
  ['the current week', undefined, 2],
  ['an earlier week', '2027-01-04', 1],
])('%s (day=%s) is fetched %i times in a minute', async (_name, day, expectedCount) => {
  jest.useFakeTimers();
  const WeekObserver = () => {
    useCheckInWeekQuery({ day });
    return null;
  };
  const { calls } = await renderScreen(WeekObserver, {
    routes: { 'GET /check-in/week': checkInWeek },
  });

  await act(() => jest.advanceTimersByTimeAsync(61_000));

  expect(calls).toHaveLength(expectedCount);
});

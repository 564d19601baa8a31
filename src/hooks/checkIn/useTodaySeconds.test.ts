import { checkedInState, checkedOutState } from '@test/fixtures/checkIn';
import { act, renderHook } from '@testing-library/react-native';

import { initialiseI18n } from '@/i18n';
import type { CheckInState } from '@/services/api/generated/types.gen';
import { formatHours } from '@/utils/workHours';

import { useTodaySeconds } from './useTodaySeconds';

// Both fixtures hold 2:00 h. The organisation's zone is Asia/Bangkok.
const FETCHED_AT = Date.parse('2027-01-12T23:30:00+07:00');

/** Mounts the hook at `FETCHED_AT`, and reads it after its first tick from `bangkokTime`. */
const getHoursAt = (state: CheckInState, bangkokTime: string) => {
  jest.useFakeTimers({ now: FETCHED_AT });
  const { result } = renderHook(() => useTodaySeconds(state, FETCHED_AT));
  jest.setSystemTime(Date.parse(`${bangkokTime}+07:00`));
  act(() => jest.runOnlyPendingTimers());
  return formatHours(result.current);
};

beforeAll(() => initialiseI18n('en'));
afterEach(() => jest.useRealTimers());

test('an open session adds the time since the fetch', () => {
  expect(getHoursAt(checkedInState, '2027-01-12T23:50')).toBe('2:20');
});

test('an open session restarts at the organisation’s midnight', () => {
  expect(getHoursAt(checkedInState, '2027-01-13T00:45')).toBe('0:45');
});

test('the hours of an ended session are dropped at midnight', () => {
  expect(getHoursAt(checkedOutState, '2027-01-13T00:45')).toBe('0:00');
});

test('a cached session that has timed out adds nothing', () => {
  expect(getHoursAt(checkedInState, '2027-01-15T09:00')).toBe('0:00');
});

test('a session in another organisation adds nothing', () => {
  const openSession = { ...checkedInState.openSession, otherOrganisationName: 'Work' };

  expect(getHoursAt({ ...checkedInState, openSession }, '2027-01-12T23:50')).toBe('2:00');
});

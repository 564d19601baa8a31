import { anchorClock, getRemainingSeconds, restoreClock, resumeClock } from './examClock';

const MINUTE_MS = 60_000;
const DEADLINE_MS = 30 * MINUTE_MS;

const shiftWallClock = (minutes: number) => jest.setSystemTime(Date.now() + minutes * MINUTE_MS);

/** A clock at minute 10 of 30, with a checkpoint at that moment. */
const createClockAtMinute10 = () => {
  const clock = anchorClock(0);
  jest.advanceTimersByTime(10 * MINUTE_MS);
  return resumeClock(clock);
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([-60, 60])('moving the device clock by %i minutes leaves 20:00', minutes => {
  const clock = createClockAtMinute10();

  shiftWallClock(minutes);

  expect(getRemainingSeconds(clock, DEADLINE_MS)).toBe(20 * 60);
});

test.each([resumeClock, restoreClock])('%p gains no time from a clock set back', reanchor => {
  const clock = createClockAtMinute10();

  shiftWallClock(-60);

  expect(getRemainingSeconds(reanchor(clock), DEADLINE_MS)).toBe(20 * 60);
});

test.each([resumeClock, restoreClock])('%p counts the time that the device slept', reanchor => {
  const clock = createClockAtMinute10();

  shiftWallClock(5);

  expect(getRemainingSeconds(reanchor(clock), DEADLINE_MS)).toBe(15 * 60);
});

/** The server's time, with the device's two clocks at that moment. All are in milliseconds. */
export interface ExamClock {
  serverMs: number;
  wallMs: number;
  monotonicMs: number;
}

export const anchorClock = (serverMs: number): ExamClock => ({
  serverMs,
  wallMs: Date.now(),
  monotonicMs: performance.now(),
});

/** Runs on the monotonic clock, so a change of the device's time has no effect. */
export const getServerTime = (clock: ExamClock) =>
  clock.serverMs + performance.now() - clock.monotonicMs;

/** The monotonic clock stops while the device sleeps. The wall clock may only add to it. */
export const resumeClock = (clock: ExamClock) =>
  anchorClock(Math.max(getServerTime(clock), clock.serverMs + Date.now() - clock.wallMs));

/** `resumeClock` for a clock from an earlier run, whose monotonic origin was different. */
export const restoreClock = (clock: ExamClock) =>
  resumeClock({ ...clock, monotonicMs: performance.now() });

export const getRemainingSeconds = (clock: ExamClock, deadlineMs: number) =>
  Math.max(0, Math.ceil((deadlineMs - getServerTime(clock)) / 1000));

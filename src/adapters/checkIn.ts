export type CheckInAdapters = Record<never, never>;

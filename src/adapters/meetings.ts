export type MeetingAdapters = Record<never, never>;

export type MeetingRouteParams = Record<never, never>;

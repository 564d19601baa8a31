export type CheckInRouteParams = Record<never, never>;

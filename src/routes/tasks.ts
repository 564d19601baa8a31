export type TaskRouteParams = Record<never, never>;

export type ChatRouteParams = Record<never, never>;

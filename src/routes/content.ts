export type ContentRouteParams = Record<never, never>;

export type DiscoverRouteParams = Record<never, never>;

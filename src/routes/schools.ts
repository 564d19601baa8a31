export type SchoolRouteParams = Record<never, never>;

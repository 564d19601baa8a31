export type FormRouteParams = Record<never, never>;

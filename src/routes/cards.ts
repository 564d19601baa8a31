export type CardRouteParams = Record<never, never>;

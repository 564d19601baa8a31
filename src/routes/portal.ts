export type PortalRouteParams = Record<never, never>;

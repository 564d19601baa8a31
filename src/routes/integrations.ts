export type IntegrationRouteParams = Record<never, never>;

export type NotificationRouteParams = Record<never, never>;

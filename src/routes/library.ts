export type LibraryRouteParams = Record<never, never>;

export type GradebookRouteParams = Record<never, never>;

export type ReportRouteParams = Record<never, never>;

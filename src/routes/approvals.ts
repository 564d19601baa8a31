export type ApprovalRouteParams = Record<never, never>;

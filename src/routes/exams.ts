export type ExamRouteParams = Record<never, never>;

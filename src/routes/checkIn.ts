export type CheckInRouteParams = {
  CheckIn: undefined;
  /** Without parameters, the user's own current week. */
  CheckInHistory: { userId: string; displayName: string; day?: string } | undefined;
  CheckInSession: { sessionId: string };
  CheckInZone: undefined;
  WorkHours: undefined;
};

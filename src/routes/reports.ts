import type { Level } from '@/services/api/generated/types.gen';

export type ReportRouteParams = {
  ReportHome: { termId?: string } | undefined;
  StudentReportCard: { studentId: string; termId?: string };
  RoomOverview: { termId: string; homeroomId: string };
  LevelOverview: { termId: string; level: Level };
  HomeroomAssessments: { termId: string; homeroomId: string };
  StudentAssessment: { termId: string; homeroomId: string; studentId: string };
  RoomAssessment: { termId: string; homeroomId: string };
};

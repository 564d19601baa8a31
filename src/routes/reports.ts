import type { Level, TermSummary } from '@/services/api/generated/types.gen';

export type ReportRouteParams = {
  ReportHome: { termId?: string } | undefined;
  StudentReportCard: { studentId: string; termId?: string };
  RoomOverview: { termId: string; homeroomId: string };
  LevelOverview: { term: TermSummary; level: Level; homeroomIds: string[] };
  HomeroomAssessments: { termId: string; homeroomId: string };
  StudentAssessment: { termId: string; homeroomId: string; studentId: string };
  RoomAssessment: { termId: string; homeroomId: string };
};

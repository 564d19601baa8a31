import { MODAL_OPTIONS, type DomainNavigation } from '@/navigation/definitions';
import type { ReportRouteParams } from '@/routes/reports';
import { HomeroomAssessmentsScreen } from '@/screens/reports/HomeroomAssessmentsScreen';
import { LevelOverviewScreen } from '@/screens/reports/LevelOverviewScreen';
import { ReportHomeScreen } from '@/screens/reports/ReportHomeScreen';
import { RoomAssessmentScreen } from '@/screens/reports/RoomAssessmentScreen';
import { RoomOverviewScreen } from '@/screens/reports/RoomOverviewScreen';
import { StudentAssessmentScreen } from '@/screens/reports/StudentAssessmentScreen';
import { StudentReportCardScreen } from '@/screens/reports/StudentReportCardScreen';

export const reportNavigation: DomainNavigation<ReportRouteParams> = {
  screens: {
    ReportHome: { getComponent: () => ReportHomeScreen, path: 'report-card' },
    StudentReportCard: {
      getComponent: () => StudentReportCardScreen,
      path: 'report-cards/:studentId',
    },
    RoomOverview: { getComponent: () => RoomOverviewScreen },
    LevelOverview: { getComponent: () => LevelOverviewScreen },
    HomeroomAssessments: { getComponent: () => HomeroomAssessmentsScreen },
    StudentAssessment: { getComponent: () => StudentAssessmentScreen },
    RoomAssessment: { getComponent: () => RoomAssessmentScreen, options: MODAL_OPTIONS },
  },
};

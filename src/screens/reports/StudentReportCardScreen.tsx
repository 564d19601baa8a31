import { ReportCardView } from '@/components/reports/ReportCardView';
import type { ScreenProps } from '@/routes';

export const StudentReportCardScreen = ({ route }: ScreenProps<'StudentReportCard'>) => (
  <ReportCardView {...route.params} />
);

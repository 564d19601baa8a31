import type { DomainNavigation } from '@/navigation/definitions';
import type { ReportRouteParams } from '@/routes/reports';

export const reportNavigation: DomainNavigation<ReportRouteParams> = { screens: {} };

import type { DomainNavigation } from '@/navigation/definitions';
import type { ApprovalRouteParams } from '@/routes/approvals';

export const approvalNavigation: DomainNavigation<ApprovalRouteParams> = { screens: {} };

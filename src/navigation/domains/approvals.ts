import type { DomainNavigation } from '@/navigation/definitions';
import type { ApprovalRouteParams } from '@/routes/approvals';
import { ApprovalsScreen } from '@/screens/approvals/ApprovalsScreen';

export const approvalNavigation: DomainNavigation<ApprovalRouteParams> = {
  screens: { Approvals: { getComponent: () => ApprovalsScreen, path: 'approvals' } },
};

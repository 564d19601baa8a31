import type { ApprovalKind } from '@/services/api/generated/types.gen';

export type ApprovalRouteParams = {
  Approvals: { kind: ApprovalKind } | undefined;
};

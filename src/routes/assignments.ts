import type { TrackingFilter } from '@/services/api/generated/types.gen';

export type AssignmentRouteParams = {
  /** `assignmentId` edits that assignment. `sourceAssignmentId` starts a new one from it. */
  AssignmentForm: { classId: string; assignmentId?: string; sourceAssignmentId?: string };
  ReuseAssignment: { classId: string };
  Assignment: { assignmentId: string };
  /** `filter` chooses the students that "Save and next" goes through, from `studentId` on. */
  Grading: { assignmentId: string; studentId?: string; filter?: TrackingFilter };
  PrivateComments: { assignmentId: string; studentId: string };
  ToDo: undefined;
};

export type AssignmentRouteParams = {
  AssignmentForm: { classId: string };
  Assignment: { assignmentId: string };
  Grading: { assignmentId: string; studentId: string };
};

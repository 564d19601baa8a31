export type GradebookRouteParams = {
  Gradebook: { classId: string };
  /** Without `itemId`, the screen edits term scores. */
  ScoreEntry: { classId: string; itemId?: string; focusedStudent?: string };
  ScoreColumnForm: { classId: string; columnId?: string };
  GradeWeights: { classId: string };
  StudentResult: { classId: string; studentId: string };
  /** `target` is an item's id, or `termScore`. */
  ScoreImport: { classId: string; target?: string };
  GradePublishing: { classId: string };
  GradeCorrections: { classId: string };
};

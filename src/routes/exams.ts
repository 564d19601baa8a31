export type ExamRouteParams = {
  ClassExam: { classExamId: string };
  ClassExamCreate: { classId: string };
  ClassExamEdit: { classExamId: string };
  ExamSitting: { attemptId: string };
  ExamResult: { attemptId: string };
  /** `position` is zero-based, among the questions that `isWrongOnly` leaves. */
  ExamReview: { attemptId: string; position: number; isWrongOnly: boolean };
  ExamPaperEditor: { paperId: string; isNew?: boolean };
  PastExamQuestions: { itemId: string };
  ExamQuestionForm: { draftId: string; questionId: string };
  ExamQuestionImport: { draftId: string };
  ExamPaperPreview: { draftId: string };
};

import { AttemptSyncHost } from '@/components/exams/sitting/AttemptSyncHost';
import { MODAL_OPTIONS, type DomainNavigation } from '@/navigation/definitions';
import type { ExamRouteParams } from '@/routes/exams';
import { ClassExamCreateScreen } from '@/screens/exams/ClassExamCreateScreen';
import { ClassExamEditScreen } from '@/screens/exams/ClassExamEditScreen';
import { ClassExamScreen } from '@/screens/exams/ClassExamScreen';
import { ExamPaperEditorScreen } from '@/screens/exams/ExamPaperEditorScreen';
import { ExamPaperPreviewScreen } from '@/screens/exams/ExamPaperPreviewScreen';
import { ExamQuestionFormScreen } from '@/screens/exams/ExamQuestionFormScreen';
import { ExamQuestionImportScreen } from '@/screens/exams/ExamQuestionImportScreen';
import { ExamResultScreen } from '@/screens/exams/ExamResultScreen';
import { ExamReviewScreen } from '@/screens/exams/ExamReviewScreen';
import { ExamSittingScreen } from '@/screens/exams/ExamSittingScreen';
import { PastExamQuestionsScreen } from '@/screens/exams/PastExamQuestionsScreen';

// Each keystroke in the question form changes the draft that these screens list.
const DRAFT_LIST_OPTIONS = { freezeOnBlur: true };

export const examNavigation: DomainNavigation<ExamRouteParams> = {
  screens: {
    ClassExam: { getComponent: () => ClassExamScreen, path: 'class-exams/:classExamId' },
    ClassExamCreate: {
      getComponent: () => ClassExamCreateScreen,
      path: 'classes/:classId/exams/new',
      options: MODAL_OPTIONS,
    },
    ClassExamEdit: { getComponent: () => ClassExamEditScreen, options: MODAL_OPTIONS },
    ExamSitting: {
      getComponent: () => ExamSittingScreen,
      path: 'exam-attempts/:attemptId',
      options: { ...MODAL_OPTIONS, gestureEnabled: false },
    },
    ExamResult: { getComponent: () => ExamResultScreen, path: 'exam-attempts/:attemptId/result' },
    ExamReview: { getComponent: () => ExamReviewScreen },
    ExamPaperEditor: { getComponent: () => ExamPaperEditorScreen, options: DRAFT_LIST_OPTIONS },
    PastExamQuestions: {
      getComponent: () => PastExamQuestionsScreen,
      path: 'past-exams/:itemId/questions',
      options: DRAFT_LIST_OPTIONS,
    },
    ExamQuestionForm: { getComponent: () => ExamQuestionFormScreen },
    ExamQuestionImport: {
      getComponent: () => ExamQuestionImportScreen,
      options: { ...MODAL_OPTIONS, ...DRAFT_LIST_OPTIONS },
    },
    ExamPaperPreview: { getComponent: () => ExamPaperPreviewScreen, options: MODAL_OPTIONS },
  },
  Overlay: AttemptSyncHost,
};

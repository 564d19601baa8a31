import type {
  ContentKind,
  LearningArea,
  Level,
  StudyList,
} from '@/services/api/generated/types.gen';

export type ContentRouteParams = {
  LessonCatalogue: undefined;
  LessonBrowse: { learningArea: LearningArea; level: Level | null };
  MyLessons: { studyList?: StudyList } | undefined;
  LessonSuggestions: undefined;
  LessonDownloads: undefined;
  Lesson: { itemId: string };
  AssignLessons: { classId: string } | { itemId: string };
  LessonAssignment: { lessonAssignmentId: string };
  ContentWorkspace: undefined;
  /** `newKind` is set until the server has the item. */
  ContentItemEditor: { itemId: string; newKind?: ContentKind };
  ContentUnitOrder: { itemId: string };
  ContentReports: undefined;
};

import { LessonSync } from '@/components/content/LessonSync';
import { MODAL_OPTIONS, type DomainNavigation } from '@/navigation/definitions';
import type { ContentRouteParams } from '@/routes/content';
import { AssignLessonsScreen } from '@/screens/content/AssignLessonsScreen';
import { ContentItemEditorScreen } from '@/screens/content/ContentItemEditorScreen';
import { ContentReportsScreen } from '@/screens/content/ContentReportsScreen';
import { ContentUnitOrderScreen } from '@/screens/content/ContentUnitOrderScreen';
import { ContentWorkspaceScreen } from '@/screens/content/ContentWorkspaceScreen';
import { LessonAssignmentScreen } from '@/screens/content/LessonAssignmentScreen';
import { LessonBrowseScreen } from '@/screens/content/LessonBrowseScreen';
import { LessonCatalogueScreen } from '@/screens/content/LessonCatalogueScreen';
import { LessonDownloadsScreen } from '@/screens/content/LessonDownloadsScreen';
import { LessonScreen } from '@/screens/content/LessonScreen';
import { LessonSuggestionsScreen } from '@/screens/content/LessonSuggestionsScreen';
import { MyLessonsScreen } from '@/screens/content/MyLessonsScreen';

export const contentNavigation: DomainNavigation<ContentRouteParams> = {
  screens: {
    LessonCatalogue: { getComponent: () => LessonCatalogueScreen, path: 'lessons' },
    LessonBrowse: { getComponent: () => LessonBrowseScreen },
    MyLessons: { getComponent: () => MyLessonsScreen, path: 'my-lessons' },
    LessonSuggestions: { getComponent: () => LessonSuggestionsScreen, path: 'lesson-suggestions' },
    LessonDownloads: { getComponent: () => LessonDownloadsScreen, path: 'lesson-downloads' },
    Lesson: { getComponent: () => LessonScreen, path: 'lessons/:itemId' },
    AssignLessons: {
      getComponent: () => AssignLessonsScreen,
      path: 'classes/:classId/lessons/assign',
      options: MODAL_OPTIONS,
    },
    LessonAssignment: {
      getComponent: () => LessonAssignmentScreen,
      path: 'lesson-assignments/:lessonAssignmentId',
    },
    ContentWorkspace: { getComponent: () => ContentWorkspaceScreen, path: 'content-workspace' },
    ContentItemEditor: {
      getComponent: () => ContentItemEditorScreen,
      path: 'content-items/:itemId',
      options: MODAL_OPTIONS,
    },
    ContentUnitOrder: { getComponent: () => ContentUnitOrderScreen },
    ContentReports: { getComponent: () => ContentReportsScreen, path: 'content-workspace/reports' },
  },
  Overlay: LessonSync,
};

import { MODAL_OPTIONS, type DomainNavigation } from '@/navigation/definitions';
import type { AssignmentRouteParams } from '@/routes/assignments';
import { AssignmentFormScreen } from '@/screens/assignments/AssignmentFormScreen';
import { AssignmentScreen } from '@/screens/assignments/AssignmentScreen';
import { GradingScreen } from '@/screens/assignments/GradingScreen';
import { PrivateCommentsScreen } from '@/screens/assignments/PrivateCommentsScreen';
import { ReuseAssignmentScreen } from '@/screens/assignments/ReuseAssignmentScreen';
import { ToDoScreen } from '@/screens/assignments/ToDoScreen';

export const assignmentNavigation: DomainNavigation<AssignmentRouteParams> = {
  screens: {
    AssignmentForm: {
      getComponent: () => AssignmentFormScreen,
      path: 'classes/:classId/assignments/new',
      options: MODAL_OPTIONS,
    },
    ReuseAssignment: { getComponent: () => ReuseAssignmentScreen, options: MODAL_OPTIONS },
    Assignment: { getComponent: () => AssignmentScreen, path: 'assignments/:assignmentId' },
    Grading: {
      getComponent: () => GradingScreen,
      path: 'assignments/:assignmentId/grades/:studentId',
      options: MODAL_OPTIONS,
    },
    PrivateComments: {
      getComponent: () => PrivateCommentsScreen,
      path: 'assignments/:assignmentId/comments/:studentId',
    },
    ToDo: { getComponent: () => ToDoScreen, path: 'to-do' },
  },
};

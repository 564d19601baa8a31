import { MODAL_OPTIONS, type DomainNavigation } from '@/navigation/definitions';
import type { AssignmentRouteParams } from '@/routes/assignments';
import { AssignmentFormScreen } from '@/screens/assignments/AssignmentFormScreen';
import { AssignmentScreen } from '@/screens/assignments/AssignmentScreen';
import { GradingScreen } from '@/screens/assignments/GradingScreen';

export const assignmentNavigation: DomainNavigation<AssignmentRouteParams> = {
  screens: {
    AssignmentForm: { getComponent: () => AssignmentFormScreen, options: MODAL_OPTIONS },
    Assignment: { getComponent: () => AssignmentScreen, path: 'assignments/:assignmentId' },
    Grading: { getComponent: () => GradingScreen, options: MODAL_OPTIONS },
  },
};

import SquareCheckBig from 'lucide-react-native/icons/square-check-big';

import { MODAL_OPTIONS, type DomainNavigation } from '@/navigation/definitions';
import type { TaskRouteParams } from '@/routes/tasks';
import { TaskFormScreen } from '@/screens/tasks/TaskFormScreen';
import { TaskListScreen } from '@/screens/tasks/TaskListScreen';
import { TaskScreen } from '@/screens/tasks/TaskScreen';
import { TaskSubmissionScreen } from '@/screens/tasks/TaskSubmissionScreen';

export const taskNavigation: DomainNavigation<TaskRouteParams> = {
  screens: {
    Tasks: { getComponent: () => TaskListScreen, path: 'tasks' },
    TaskForm: { getComponent: () => TaskFormScreen, path: 'tasks/new', options: MODAL_OPTIONS },
    Task: { getComponent: () => TaskScreen, path: 'tasks/:taskId' },
    TaskSubmission: { getComponent: () => TaskSubmissionScreen, options: MODAL_OPTIONS },
  },
  tabs: {
    TaskList: {
      getComponent: () => TaskListScreen,
      path: 'tasks',
      icon: SquareCheckBig,
      orgType: 'work',
    },
  },
};

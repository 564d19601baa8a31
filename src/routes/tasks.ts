import type { TaskDetail } from '@/services/api/generated/types.gen';

export type TaskRouteParams = {
  /** The task list of a school, which has no Tasks tab. */
  Tasks: undefined;
  Task: { taskId: string };
  TaskForm: { task: TaskDetail } | undefined;
  TaskSubmission: { taskId: string; title: string };
};

import type { TaskPriority, TaskStatus } from '@/services/api/generated/types.gen';
import type { Tone } from '@/theme';

export const PRIORITY_TONES: Record<TaskPriority, Tone> = {
  low: 'gray',
  medium: 'blue',
  high: 'amber',
  urgent: 'red',
};

export const STATUS_TONES: Record<TaskStatus, Tone> = {
  todo: 'gray',
  inProgress: 'blue',
  submitted: 'purple',
  approved: 'green',
  returned: 'amber',
};

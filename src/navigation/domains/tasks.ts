import type { DomainNavigation } from '@/navigation/definitions';
import type { TaskRouteParams } from '@/routes/tasks';

export const taskNavigation: DomainNavigation<TaskRouteParams> = { screens: {} };

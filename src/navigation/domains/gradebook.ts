import type { DomainNavigation } from '@/navigation/definitions';
import type { GradebookRouteParams } from '@/routes/gradebook';

export const gradebookNavigation: DomainNavigation<GradebookRouteParams> = { screens: {} };

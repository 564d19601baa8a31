import type { DomainNavigation } from '@/navigation/definitions';
import type { SchoolRouteParams } from '@/routes/schools';

export const schoolNavigation: DomainNavigation<SchoolRouteParams> = { screens: {} };

import type { DomainNavigation } from '@/navigation/definitions';
import type { ContentRouteParams } from '@/routes/content';

export const contentNavigation: DomainNavigation<ContentRouteParams> = { screens: {} };

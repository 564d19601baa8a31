import type { DomainNavigation } from '@/navigation/definitions';
import type { DiscoverRouteParams } from '@/routes/discover';

export const discoverNavigation: DomainNavigation<DiscoverRouteParams> = { screens: {} };

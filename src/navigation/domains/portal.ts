import type { DomainNavigation } from '@/navigation/definitions';
import type { PortalRouteParams } from '@/routes/portal';

export const portalNavigation: DomainNavigation<PortalRouteParams> = { screens: {} };

import type { DomainNavigation } from '@/navigation/definitions';
import type { IntegrationRouteParams } from '@/routes/integrations';

export const integrationNavigation: DomainNavigation<IntegrationRouteParams> = { screens: {} };

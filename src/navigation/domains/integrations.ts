import type { DomainNavigation } from '@/navigation/definitions';
import type { IntegrationRouteParams } from '@/routes/integrations';
import { IntegrationsScreen } from '@/screens/integrations/IntegrationsScreen';

export const integrationNavigation: DomainNavigation<IntegrationRouteParams> = {
  screens: { Integrations: { getComponent: () => IntegrationsScreen, path: 'integrations' } },
};

import { MODAL_OPTIONS, type DomainNavigation } from '@/navigation/definitions';
import type { OrganisationRouteParams } from '@/routes/organisations';
import { JoinersScreen } from '@/screens/organisations/JoinersScreen';
import { JoinOrCreateScreen } from '@/screens/organisations/JoinOrCreateScreen';

export const organisationNavigation: DomainNavigation<OrganisationRouteParams> = {
  screens: {
    FirstOrganisation: { getComponent: () => JoinOrCreateScreen, stages: ['noOrganisation'] },
    AddOrganisation: {
      getComponent: () => JoinOrCreateScreen,
      path: 'organisations/new',
      stages: ['waiting', 'active'],
      options: MODAL_OPTIONS,
    },
    Joiners: { getComponent: () => JoinersScreen, path: 'joiners' },
  },
};

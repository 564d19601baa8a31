import { MODAL_OPTIONS, type DomainNavigation } from '@/navigation/definitions';
import type { OrganisationRouteParams } from '@/routes/organisations';
import { AcceptInvitationScreen } from '@/screens/organisations/AcceptInvitationScreen';
import { JoinersScreen } from '@/screens/organisations/JoinersScreen';
import { JoinOrCreateScreen } from '@/screens/organisations/JoinOrCreateScreen';
import { OrganisationFormScreen } from '@/screens/organisations/OrganisationFormScreen';
import { OrganisationSettingsScreen } from '@/screens/organisations/OrganisationSettingsScreen';
import { PeopleScreen } from '@/screens/organisations/PeopleScreen';
import { PersonDetailScreen } from '@/screens/organisations/PersonDetailScreen';
import { StaffInvitationsScreen } from '@/screens/organisations/StaffInvitationsScreen';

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
    People: { getComponent: () => PeopleScreen, path: 'people' },
    PersonDetail: { getComponent: () => PersonDetailScreen, path: 'people/:userId' },
    StaffInvitations: { getComponent: () => StaffInvitationsScreen, path: 'invitations' },
    AcceptInvitation: {
      getComponent: () => AcceptInvitationScreen,
      path: 'invitation',
      stages: ['noOrganisation', 'waiting', 'active'],
    },
    OrganisationSettings: {
      getComponent: () => OrganisationSettingsScreen,
      path: 'organisation-settings',
    },
    OrganisationForm: { getComponent: () => OrganisationFormScreen, options: MODAL_OPTIONS },
  },
};

export type OrganisationRouteParams = {
  FirstOrganisation: undefined;
  AddOrganisation: undefined;
  Joiners: undefined;
  People: undefined;
  PersonDetail: { userId: string };
  StaffInvitations: undefined;
  AcceptInvitation: { token: string } | undefined;
  OrganisationSettings: undefined;
  OrganisationForm: undefined;
};

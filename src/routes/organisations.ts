export type OrganisationRouteParams = {
  FirstOrganisation: undefined;
  AddOrganisation: undefined;
  Joiners: undefined;
};

export type IntegrationRouteParams = {
  Integrations: undefined;
};

export type AccountRouteParams = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string } | undefined;
  ResetPassword: { token: string } | undefined;
};

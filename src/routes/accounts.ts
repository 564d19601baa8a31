export type AccountRouteParams = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string } | undefined;
  ResetPassword: { token: string } | undefined;
  ActivateSchoolLogin: { schoolCode: string; studentCode: string };
  EditName: { displayName: string };
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

import User from 'lucide-react-native/icons/user';

import { MODAL_OPTIONS, type DomainNavigation } from '@/navigation/definitions';
import type { AccountRouteParams } from '@/routes/accounts';
import { ActivateSchoolLoginScreen } from '@/screens/accounts/ActivateSchoolLoginScreen';
import { ChangePasswordScreen } from '@/screens/accounts/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/screens/accounts/DeleteAccountScreen';
import { EditNameScreen } from '@/screens/accounts/EditNameScreen';
import { ForgotPasswordScreen } from '@/screens/accounts/ForgotPasswordScreen';
import { ProfileScreen } from '@/screens/accounts/ProfileScreen';
import { ResetPasswordScreen } from '@/screens/accounts/ResetPasswordScreen';
import { SignInScreen } from '@/screens/accounts/SignInScreen';
import { SignUpScreen } from '@/screens/accounts/SignUpScreen';

export const accountNavigation: DomainNavigation<AccountRouteParams> = {
  screens: {
    SignIn: { getComponent: () => SignInScreen, stages: ['signedOut'] },
    SignUp: { getComponent: () => SignUpScreen, path: 'sign-up', stages: ['signedOut'] },
    ForgotPassword: { getComponent: () => ForgotPasswordScreen, stages: ['signedOut'] },
    ResetPassword: {
      getComponent: () => ResetPasswordScreen,
      path: 'reset-password',
      stages: ['signedOut', 'noOrganisation', 'waiting', 'active'],
    },
    ActivateSchoolLogin: { getComponent: () => ActivateSchoolLoginScreen, stages: ['signedOut'] },
    EditName: {
      getComponent: () => EditNameScreen,
      stages: ['waiting', 'active'],
      options: MODAL_OPTIONS,
    },
    ChangePassword: {
      getComponent: () => ChangePasswordScreen,
      stages: ['waiting', 'active'],
      options: MODAL_OPTIONS,
    },
    DeleteAccount: {
      getComponent: () => DeleteAccountScreen,
      stages: ['noOrganisation', 'waiting', 'active'],
      options: MODAL_OPTIONS,
    },
  },
  tabs: {
    Profile: {
      getComponent: () => ProfileScreen,
      path: 'profile',
      icon: User,
      stages: ['waiting', 'active'],
    },
  },
};

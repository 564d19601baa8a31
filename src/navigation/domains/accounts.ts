import User from 'lucide-react-native/icons/user';

import type { DomainNavigation } from '@/navigation/definitions';
import type { AccountRouteParams } from '@/routes/accounts';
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

export const accounts = {
  appName: 'Rabiang',
  tagline: 'Learn and work from home, in one app',
  name: 'Full name',
  email: 'E-mail',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: 'At least 8 characters',
  signIn: {
    action: 'Sign in',
    forgotPassword: 'Forgot password',
    noAccount: 'New here?',
  },
  signUp: {
    action: 'Sign up',
    title: 'Create your account',
    subtitle: 'One account for your school and your work',
    submit: 'Create account',
  },
  forgot: {
    title: 'Forgot password',
    subtitle: 'We’ll e-mail you a link to choose a new one',
    action: 'Send link',
    sentTitle: 'Check your inbox',
    sentMessage:
      'If this address has an account, the link is on its way. Open it on this phone within 1 hour.',
  },
  reset: {
    title: 'Choose a new password',
    subtitle: 'Your other devices will be signed out',
    action: 'Save and sign in',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your saved information and downloads will be removed from this phone.',
    unsentWork: 'You have work that hasn’t been sent yet. Signing out deletes it from this phone.',
  },
  profile: {
    switchOrganisation: 'Switch organisation',
    language: 'Language',
    theme: 'Appearance',
    themes: {
      system: 'Same as phone',
      light: 'Light',
      dark: 'Dark',
    },
  },
  errors: {
    email_taken: 'This e-mail already has an account. Sign in instead.',
    wrong_credentials: 'Those sign-in details don’t match',
    reset_link_invalid: 'This link has expired or was already used. Ask for a new one.',
  },
};

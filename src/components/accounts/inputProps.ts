import IdCard from 'lucide-react-native/icons/id-card';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';

export const EMAIL_INPUT_PROPS = {
  icon: Mail,
  keyboardType: 'email-address',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const PASSWORD_INPUT_PROPS = {
  icon: Lock,
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const NEW_PASSWORD_INPUT_PROPS = {
  ...PASSWORD_INPUT_PROPS,
  autoComplete: 'new-password',
} as const;

export const CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

export const STUDENT_CODE_INPUT_PROPS = { icon: IdCard, keyboardType: 'number-pad' } as const;

/** For a field whose return key focuses the next one. The keyboard stays open. */
export const NEXT_KEY_PROPS = { returnKeyType: 'next', submitBehavior: 'submit' } as const;

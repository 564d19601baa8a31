import { t } from 'i18next';
import { Platform } from 'react-native';

import type { FormTemplateField } from '@/services/api/generated/types.gen';

// The iOS number pads have no minus sign.
export const NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Returns undefined for a question without limits. */
export const describeLimits = ({ minimum = null, maximum = null }: FormTemplateField) => {
  if (minimum !== null && maximum !== null) return t('forms:limits.both', { minimum, maximum });
  if (minimum !== null) return t('forms:limits.minimum', { minimum });
  return maximum === null ? undefined : t('forms:limits.maximum', { maximum });
};

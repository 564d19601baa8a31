import { createContext, useContext } from 'react';

import { textVariants, type ColorName } from '@/theme';

export interface RichTextAppearance {
  fontSize: number;
  color: ColorName;
  /** The measured width of the view. Infinity before its first layout. */
  maxWidth: number;
  localImageUris?: Record<string, string>;
  isInteractive: boolean;
}

export const RichTextContext = createContext<RichTextAppearance>({
  fontSize: textVariants.reading.fontSize,
  color: 'text',
  maxWidth: Infinity,
  isInteractive: true,
});

export const useRichTextAppearance = () => useContext(RichTextContext);

import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  getColor,
  MAX_FONT_SCALE,
  textVariants,
  usePalette,
  type ColorName,
  type TextVariant,
} from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export const Text = ({ variant = 'body', color, align, style, ...props }: TextProps) => {
  const palette = usePalette();
  const colorName = color ?? (variant === 'secondary' ? 'mutedText' : 'text');

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textVariants[variant],
        { color: getColor(palette, colorName), textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
};

import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkPalette, fixedColors, lightPalette, type Palette, type Tone } from './tokens';

/** A screen that is always dark provides `darkPalette` here. */
export const PaletteContext = createContext(lightPalette);

export const usePalette = () => useContext(PaletteContext);

export type ColorName = Tone | 'text' | 'mutedText' | 'primary' | 'onPrimary' | 'onGradient';

export const getColor = (palette: Palette, name: ColorName): string => {
  switch (name) {
    case 'onGradient':
      return fixedColors.onGradient;
    case 'text':
    case 'mutedText':
    case 'primary':
    case 'onPrimary':
      return palette[name];
    default:
      return palette.tones[name].foreground;
  }
};

/** Builds a style sheet once for each palette, and returns a hook for the current one. */
export const createStylesHook = <Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles
) => {
  const lightStyles = StyleSheet.create(buildStyles(lightPalette));
  const darkStyles = StyleSheet.create(buildStyles(darkPalette));
  return function useStyles() {
    return usePalette().isDark ? darkStyles : lightStyles;
  };
};

export type Tone =
  'blue' | 'green' | 'pink' | 'purple' | 'amber' | 'red' | 'indigo' | 'cyan' | 'gray';

export type GradientColors = readonly [string, string, ...string[]];

export interface Palette {
  isDark: boolean;
  background: string;
  surface: string;
  border: string;
  text: string;
  mutedText: string;
  inputBorder: string;
  primary: string;
  onPrimary: string;
  tones: Record<Tone, { foreground: string; tint: string }>;
}

export const lightPalette: Palette = {
  isDark: false,
  background: '#f0f1f5',
  surface: '#ffffff',
  border: '#e3e6ec',
  text: '#111827',
  mutedText: '#5b6472',
  inputBorder: '#7c8594',
  primary: '#0b6f8a',
  onPrimary: '#ffffff',
  tones: {
    blue: { foreground: '#1d5fd0', tint: '#e3edff' },
    green: { foreground: '#047857', tint: '#d9f7e8' },
    pink: { foreground: '#b0246e', tint: '#fde6f1' },
    purple: { foreground: '#7a35c4', tint: '#f2e7fd' },
    amber: { foreground: '#92400e', tint: '#fef0cd' },
    red: { foreground: '#b91c1c', tint: '#fee5e5' },
    indigo: { foreground: '#4a48d4', tint: '#e9e9fe' },
    cyan: { foreground: '#0b6f8a', tint: '#dff6fc' },
    gray: { foreground: '#4b5563', tint: '#e9ebf0' },
  },
};

export const darkPalette: Palette = {
  isDark: true,
  background: '#0f172a',
  surface: '#1e293b',
  border: '#2f3d54',
  text: '#f1f5f9',
  mutedText: '#9aa9bf',
  inputBorder: '#7686a0',
  primary: '#3ccdec',
  onPrimary: '#0f172a',
  tones: {
    blue: { foreground: '#8fb8ff', tint: '#1c3361' },
    green: { foreground: '#5fe0ac', tint: '#123f37' },
    pink: { foreground: '#fb9fcd', tint: '#4a2140' },
    purple: { foreground: '#d2aaff', tint: '#3a285e' },
    amber: { foreground: '#fbc866', tint: '#45351a' },
    red: { foreground: '#ff9c9c', tint: '#4c2129' },
    indigo: { foreground: '#b0b0ff', tint: '#2c2d63' },
    cyan: { foreground: '#5fd8f2', tint: '#123c4d' },
    gray: { foreground: '#cbd5e1', tint: '#2c3a50' },
  },
};

/** Colours that are the same in light and dark. */
export const fixedColors = {
  onGradient: '#ffffff',
  gradientOverlay: 'rgba(255, 255, 255, 0.16)',
  gradientOrnament: 'rgba(255, 255, 255, 0.09)',
  scrim: 'rgba(2, 6, 23, 0.6)',
  mediaBackground: '#000000',
  warningFill: '#eb9f1f',
  dangerFill: '#dc2626',
} as const;

/** Each gradient carries white text. `cyan` is the brand's. */
export const gradients: Record<Tone, GradientColors> = {
  cyan: ['#11759c', '#126dcc', '#4a5fe7'],
  blue: ['#1d5fd0', '#4a48d4'],
  green: ['#047857', '#0b7f86'],
  pink: ['#b0246e', '#7a35c4'],
  purple: ['#7a35c4', '#b0246e'],
  amber: ['#92400e', '#b45309'],
  red: ['#b91c1c', '#b0246e'],
  indigo: ['#4a48d4', '#7a35c4'],
  gray: ['#374151', '#4b5563'],
};

export const spacing = { xs: 4, sm: 8, gap: 12, gutter: 16, lg: 24, xl: 32 } as const;
export const radii = { input: 12, button: 14, card: 16, sheet: 20, pill: 999 } as const;
export const sizes = { touchTarget: 44, control: 52, contentMaxWidth: 720 } as const;
export const shadows = {
  card: '0 1px 2px rgba(15, 23, 42, 0.05)',
  raised: '0 6px 18px rgba(15, 23, 42, 0.12)',
  accent: '0 6px 18px rgba(18, 109, 204, 0.35)',
} as const;

export const MAX_FONT_SCALE = 1.5;

export const fonts = {
  regular: 'Anuphan_400Regular',
  semibold: 'Anuphan_600SemiBold',
  bold: 'Anuphan_700Bold',
  reading: 'Sarabun_400Regular',
  readingItalic: 'Sarabun_400Regular_Italic',
  readingBold: 'Sarabun_700Bold',
} as const;

/** Line heights leave room for Thai marks, which stack above and below the letters. */
export const textVariants = {
  display: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 54 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 38 },
  header: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 27 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 21 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 20 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 20 },
  reading: { fontFamily: fonts.reading, fontSize: 18, lineHeight: 30 },
} as const;

export type TextVariant = keyof typeof textVariants;

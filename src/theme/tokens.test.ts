import { darkPalette, fixedColors, gradients, lightPalette } from './tokens';

const getLuminance = hex => {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hex.slice(index, index + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (first, second) => {
  const [darker, lighter] = [first, second].map(getLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
};

const listTextPairs = palette => {
  const tones = Object.values(palette.tones);
  const foregrounds = [palette.text, palette.mutedText, palette.primary];
  return [
    ...[...foregrounds, ...tones.map(tone => tone.foreground)].flatMap(foreground => [
      [foreground, palette.background],
      [foreground, palette.surface],
    ]),
    ...tones.map(tone => [tone.foreground, tone.tint]),
    ...tones.map(tone => [palette.text, tone.tint]),
    [palette.onPrimary, palette.primary],
  ];
};

const whiteTextPairs = [...Object.values(gradients).flat(), fixedColors.dangerFill].map(color => [
  fixedColors.onGradient,
  color,
]);

test.each([...listTextPairs(lightPalette), ...listTextPairs(darkPalette), ...whiteTextPairs])(
  'text %s on %s has a contrast of at least 4.5',
  (foreground, background) => {
    expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(4.5);
  }
);

test.each([lightPalette, darkPalette])('input border $inputBorder has a contrast of 3', palette => {
  expect(getContrast(palette.inputBorder, palette.surface)).toBeGreaterThanOrEqual(3);
});

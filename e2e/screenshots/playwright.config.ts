import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const LOCALES = { th: 'th-TH', en: 'en-GB' };
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screenshots.ts',
  outputDir: '../../test-results',
  projects: Object.entries(LOCALES).flatMap(([language, locale]) =>
    (['light', 'dark'] as const).flatMap(colorScheme =>
      VIEWPORTS.map(viewport => ({
        name: `${language}-${colorScheme}-${viewport.width}`,
        use: { locale, colorScheme, viewport, isSeeded: true },
      }))
    )
  ),
});

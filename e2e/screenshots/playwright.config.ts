import { defineConfig } from '@playwright/test';

import type { ScreenshotOptions } from './fixtures';
import baseConfig from '../../playwright.config';

const LOCALES = { th: 'th-TH', en: 'en-GB' };
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];

const standardProjects = Object.entries(LOCALES).flatMap(([language, locale]) =>
  (['light', 'dark'] as const).flatMap(colorScheme =>
    VIEWPORTS.map(viewport => ({
      name: `${language}-${colorScheme}-${viewport.width}`,
      use: { locale, colorScheme, viewport },
    }))
  )
);

export default defineConfig<ScreenshotOptions, { isSeeded: boolean }>({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screenshots.ts',
  outputDir: '../../test-results',
  use: { ...baseConfig.use, isSeeded: true },
  projects: [
    ...standardProjects,
    {
      name: 'th-dark-360-large-text',
      use: { locale: LOCALES.th, colorScheme: 'dark', viewport: VIEWPORTS[1], fontScale: 1.3 },
    },
  ],
});

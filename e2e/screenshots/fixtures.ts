import { basename, resolve } from 'node:path';

import type { Page } from '@playwright/test';

import * as en from '@/i18n/en';
import * as th from '@/i18n/th';

import type { Member } from '../support/api';
import { expect, test as base } from '../support/fixtures';

const DEMO_PASSWORD = 'rabiang-demo';
const OUTPUT_DIRECTORY = resolve(__dirname, '../../screenshots');
const SETTLE_DELAY_MS = 500;

/** A browser has no system font scale, so this enlarges each text element as a phone would. */
const scaleText = (fontScale: number) => {
  // react-native-web leaves `maxFontSizeMultiplier` out of the DOM, so it is read from React's tree.
  const getMaxScale = (element: HTMLElement) => {
    let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    return fiber?.memoizedProps.maxFontSizeMultiplier ?? Infinity;
  };
  const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')];
  elements.forEach(({ style, dataset }) => {
    if (dataset.unscaledSize) Object.assign(style, JSON.parse(dataset.unscaledSize));
  });
  const sizes = elements.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  sizes.forEach(({ element, fontSize, lineHeight }) => {
    const { style, dataset } = element;
    const scale = Math.min(fontScale, getMaxScale(element));
    dataset.unscaledSize = JSON.stringify({
      fontSize: style.fontSize,
      lineHeight: style.lineHeight,
    });
    style.fontSize = `calc(${fontSize} * ${scale})`;
    style.lineHeight = `calc(${lineHeight} * ${scale})`;
  });
};

/** A lazy image would be captured blank. A broken one is captured as it is. */
const decodeImages = async () => {
  const images = [...document.images];
  images.forEach(image => (image.loading = 'eager'));
  await Promise.allSettled(images.map(image => image.decode()));
};

export interface ScreenshotOptions {
  fontScale: number;
}

interface ScreenshotFixtures extends ScreenshotOptions {
  /** The app's text in this project's language, for locators. */
  text: typeof en;
  /** `login` is the local part of a demo e-mail address, such as `teacher`. */
  signInDemo: (login: string) => Promise<Member>;
  /** Writes screenshots/<project>/<domain>-<name>.png, by default once nothing is loading. */
  capture: (page: Page, name: string, options?: { isLoading: boolean }) => Promise<void>;
}

export const test = base.extend<ScreenshotFixtures>({
  fontScale: [1, { option: true }],

  text: ({ locale }, provide) => provide(locale === 'th-TH' ? th : en),

  signInDemo: ({ api }, provide) =>
    provide(login => api.signIn(`${login}@example.com`, DEMO_PASSWORD)),

  capture: ({ text, fontScale }, provide, { project, file }) =>
    provide(async (page, name, options) => {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      if (!options?.isLoading) {
        await expect(
          page.getByRole('progressbar', { name: text.common.loading, exact: true })
        ).toHaveCount(0);
      }
      await page.evaluate(decodeImages);
      if (fontScale !== 1) {
        await page.evaluate(scaleText, fontScale);
        await page.waitForTimeout(SETTLE_DELAY_MS);
      }
      const domain = basename(file, '.screenshots.ts');
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${project.name}/${domain}-${name}.png` });
    }),
});
